import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import AppText from './AppText';
import Tappable from './Tappable';

const SegmentedControl = ({ label, options, value, onChange, style }) => {
  const { colors, shadows } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.surface, boxShadow: shadows.raised };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="small"
                align="center"
                tone={isSelected ? 'primary' : 'default'}
                weight={isSelected ? 'bold' : 'regular'}
              >
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.card },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: 46, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.field,
  },
});

export default SegmentedControl;
