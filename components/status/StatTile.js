import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { formatNumber } from '../../utils/text';
import AppText from '../common/AppText';
import getSelectionProps from '../common/getSelectionProps';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

const StatTile = ({ count, label, icon, tone, isSelected, onPress, role = 'button', style }) => {
  const { tones } = useAppTheme();
  const { text, tint } = tones[tone];
  const countText = Number.isFinite(count) ? formatNumber(count) : null;
  const Container = onPress ? Tappable : View;

  return (
    <Container
      {...(onPress
        ? { onPress, ...getSelectionProps(role, isSelected) }
        : { accessible: true, role: 'group' })}
      aria-label={`${label}: ${countText ?? 'unknown'}`}
      style={[styles.tile, { backgroundColor: tint, borderColor: isSelected ? text : tint }, style]}
    >
      <View style={styles.countLine}>
        <AppText
          variant="title"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.count}
        >
          {countText ?? '–'}
        </AppText>
        {/* A count with a thousands separator needs the full width of the tile. */}
        {!(count >= 1000) && <Icon name={icon} color={text} />}
      </View>
      <AppText variant="label" color={text}>
        {label}
      </AppText>
    </Container>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  countLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  count: { flexShrink: 1 },
});

export default StatTile;
