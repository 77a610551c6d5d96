import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { isInputComplete, parseInput } from '../../utils/temperatureInput';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

const TONES = { fever: 'danger', outOfRange: 'danger', low: 'warning' };
const PLACEHOLDER = '__._';

const getPlaceholder = (input) => {
  if (isInputComplete(input)) return '';
  return parseInput(input) === null ? PLACEHOLDER.slice(input.length) : '_';
};

/**
 * The keypad's `input`, coloured by its `classification`. With `onStep(tenthCount)` it has steppers.
 */
const TemperatureDisplay = ({ input, classification, onStep }) => {
  const { colors } = useAppTheme();
  const { haptics } = useDeviceServices();
  const variant = useIsShortWindow() ? 'display' : 'displayLarge';

  const renderStepper = (icon, label, tenthCount) => {
    const handlePress = () => {
      haptics.playKeyPress();
      onStep(tenthCount);
    };
    return onStep && <IconButton isTonal icon={icon} label={label} onPress={handlePress} />;
  };

  return (
    <View style={styles.display}>
      {renderStepper('remove', 'Decrease by 0.1', -1)}
      <View
        accessible
        role="img"
        aria-label={`Temperature: ${input ? `${parseInput(input) ?? input} °C` : 'empty'}`}
        style={styles.value}
      >
        <AppText variant={variant} tone={TONES[classification]} isTabular allowFontScaling={false}>
          {input}
          <AppText
            color={colors.fieldBorder}
            weight="regular"
            allowFontScaling={false}
            style={styles.placeholder}
          >
            {getPlaceholder(input)}
          </AppText>
        </AppText>
        <AppText variant="title" weight="medium" tone="secondary" allowFontScaling={false}>
          °C
        </AppText>
      </View>
      {renderStepper('add', 'Increase by 0.1', 1)}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: { letterSpacing: 3 },
  display: { flexDirection: 'row', alignItems: 'center' },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

export default TemperatureDisplay;
