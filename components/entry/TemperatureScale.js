import { StyleSheet, View } from 'react-native';

import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '../../data/limits';
import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { LOW_TEMPERATURE_C } from '../../utils/temperature';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const MARKER_SIZE = 18;

const getOffset = (valueC) =>
  `${((valueC - MIN_TEMPERATURE_C) / (MAX_TEMPERATURE_C - MIN_TEMPERATURE_C)) * 100}%`;

/** Shows where `valueC`, which may be null, lies in the valid range. Decorative. */
const TemperatureScale = ({ valueC, feverThresholdC }) => {
  const { colors } = useAppTheme();
  const segments = [
    { flex: LOW_TEMPERATURE_C - MIN_TEMPERATURE_C, backgroundColor: colors.border },
    { flex: feverThresholdC - LOW_TEMPERATURE_C, backgroundColor: colors.successBar },
    { flex: MAX_TEMPERATURE_C - feverThresholdC, backgroundColor: colors.dangerMuted },
  ];

  const renderLabel = (text, style) => (
    <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.2} style={style}>
      {text}
    </AppText>
  );

  return (
    <View aria-hidden>
      <View style={styles.markerTrack}>
        {valueC !== null && (
          <View style={[styles.marker, { left: getOffset(valueC) }]}>
            <Icon name="caret-down" size={MARKER_SIZE} />
          </View>
        )}
      </View>
      <View style={styles.bar}>
        {segments.map((segmentStyle, index) => (
          <View key={index} style={[styles.segment, segmentStyle]} />
        ))}
      </View>
      <View style={styles.labels}>
        {renderLabel('Low', { width: getOffset(feverThresholdC) })}
        {renderLabel(`Fever from ${feverThresholdC.toFixed(1)}`, styles.thresholdLabel)}
        {renderLabel(MAX_TEMPERATURE_C.toFixed(1))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  markerTrack: { height: MARKER_SIZE - 2 },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 8, borderRadius: radius.round },
  labels: { flexDirection: 'row', marginTop: spacing.xs },
  thresholdLabel: { flex: 1 },
});

export default TemperatureScale;
