import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../common/AppText';

const LABEL_HEIGHT = 20;

const PlotLabel = ({ style, ...textProps }) => (
  <AppText
    variant="caption"
    maxFontSizeMultiplier={1.2}
    style={[styles.label, style]}
    {...textProps}
  />
);

/** The temperature axis and the name of the threshold line, positioned over the plot. */
const PlotLabels = ({ ticks, feverThresholdC, scale }) => (
  <>
    {ticks.map((tick) => (
      <PlotLabel
        key={tick}
        tone="secondary"
        isTabular
        style={{ top: scale.getY(tick) - LABEL_HEIGHT / 2 }}
      >
        {tick}°
      </PlotLabel>
    ))}
    <PlotLabel
      tone="danger"
      weight="medium"
      style={{
        top: scale.getY(feverThresholdC) - LABEL_HEIGHT,
        left: scale.getX(0) + spacing.xs,
      }}
    >
      Fever {feverThresholdC.toFixed(1)}
    </PlotLabel>
  </>
);

const styles = StyleSheet.create({
  label: { position: 'absolute', left: 0, minHeight: LABEL_HEIGHT, paddingTop: 2 },
});

export default PlotLabels;
