import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import AppText from './AppText';
import Tappable from './Tappable';
import useScaledWindowWidth from './useScaledWindowWidth';

// Below this width, segments are sized by their labels and wrap.
const MIN_EQUAL_SEGMENTS_WIDTH = 360;

const SegmentedControl = ({ label, options, value, onChange, style }) => {
  const { colors, shadows } = useAppTheme();
  const hasEqualSegments = useScaledWindowWidth() >= MIN_EQUAL_SEGMENTS_WIDTH;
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
            style={[styles.target, hasEqualSegments && styles.equalTarget]}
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
  equalTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
});

export default SegmentedControl;
