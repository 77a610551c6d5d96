import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { BACKSPACE_KEY, DECIMAL_KEY } from '../../utils/temperatureInput';
import KeypadKey from './KeypadKey';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', BACKSPACE_KEY],
];

/** Calls `onKeyPress(key)` with a key that applyKey accepts. It belongs in a Screen's footer. */
const Keypad = ({ onKeyPress }) => {
  const { haptics } = useDeviceServices();
  const isShortWindow = useIsShortWindow();
  // The gaps are the keys' padding, so that a touch between two keys still registers.
  const padding = (isShortWindow ? spacing.xs : spacing.sm) / 2;
  const height = isShortWindow ? MIN_TARGET_SIZE : 58;

  const handlePress = (key) => {
    haptics.playKeyPress();
    onKeyPress(key);
  };

  return (
    <View role="group" aria-label="Keypad" style={{ margin: -padding }}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <KeypadKey
              key={key}
              value={key}
              height={height}
              padding={padding}
              onPress={() => handlePress(key)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

export default memo(Keypad);
