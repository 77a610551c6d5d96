import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import getPercentage from './getPercentage';
import getProgressProps from './getProgressProps';

/** `dangerValue` is the part of `value` that is drawn in red. */
const ProgressBar = ({
  value,
  total,
  dangerValue = 0,
  tone = 'success',
  height = 8,
  label,
  style,
}) => {
  const { colors } = useAppTheme();
  const barColor = tone === 'primary' ? colors.primary : colors.successBar;

  return (
    <View
      {...getProgressProps({ label, value, total })}
      style={[styles.track, { height, backgroundColor: colors.border }, style]}
    >
      <View
        style={{
          width: `${getPercentage(value - dangerValue, total)}%`,
          backgroundColor: barColor,
        }}
      />
      <View
        style={{
          width: `${getPercentage(dangerValue, total)}%`,
          backgroundColor: colors.dangerSolid,
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.round, overflow: 'hidden' },
});

export default ProgressBar;
