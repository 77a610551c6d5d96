import { Pressable, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { formatWeekdayInitial } from '../../utils/dateFormat';
import { parseDate } from '../../utils/dates';
import AppText from '../common/AppText';

export const MAX_BAR_HEIGHT = 66;
const MIN_BAR_HEIGHT = 3;

/** One day of FeverChartCard. Screen readers adjust the whole chart instead of pressing a bar. */
const FeverBar = ({ date, count, maxCount, isHighlighted, isSelected, isDense, onPress }) => {
  const { colors } = useAppTheme();
  const feverColor = isHighlighted ? colors.dangerSolid : colors.dangerMuted;
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxCount);

  const renderLabel = (text, tone) => (
    <AppText
      variant="caption"
      tone={tone}
      weight={tone === 'secondary' ? 'regular' : 'bold'}
      allowFontScaling={false}
      style={styles.label}
    >
      {text}
    </AppText>
  );
  const dateTone = isSelected ? 'primary' : 'secondary';

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={`fever-bar-${date}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.column,
        isDense && styles.denseColumn,
        (isSelected || pressed) && { backgroundColor: colors.primaryTint },
      ]}
    >
      {count > 0 && (!isDense || isSelected) && renderLabel(count, 'default')}
      <View
        style={[styles.bar, { height, backgroundColor: count > 0 ? feverColor : colors.border }]}
      />
      {!isDense && renderLabel(formatWeekdayInitial(date), dateTone)}
      {!isDense && renderLabel(parseDate(date).date(), dateTone)}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 3,
    paddingBottom: 2,
    borderRadius: 6,
  },
  denseColumn: { paddingHorizontal: 1 },
  bar: { alignSelf: 'stretch', marginBottom: spacing.xs, borderRadius: 4 },
  // Wider than the column, so that a three-digit count stays on one line.
  label: { width: 32, textAlign: 'center', fontSize: 11, lineHeight: 14 },
});

export default FeverBar;
