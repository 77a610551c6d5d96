import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import useAppTheme from '../../theme/useAppTheme';
import AppText from '../common/AppText';
import getPercentage from './getPercentage';
import getProgressProps from './getProgressProps';

const SIZE = 84;
const STROKE_WIDTH = 9;

const ProgressRing = ({ value, total, label }) => {
  const { colors } = useAppTheme();
  const percentage = getPercentage(value, total);
  const center = SIZE / 2;
  const ringRadius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circleProps = {
    cx: center,
    cy: center,
    r: ringRadius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  // Rounding never displays 100% while `value` is below `total`.
  const displayedPercentage = value < total ? Math.min(99, Math.round(percentage)) : percentage;

  return (
    <View {...getProgressProps({ label, value, total })} style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circleProps} stroke={colors.heroTrack} />
          {percentage > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.onHero}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percentage) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="heading" tone="onHero" isTabular allowFontScaling={false}>
        {`${displayedPercentage}%`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default ProgressRing;
