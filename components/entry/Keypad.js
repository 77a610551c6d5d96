import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { MIN_TARGET_SIZE, radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { BACKSPACE_KEY, DECIMAL_KEY } from '../../utils/temperatureInput';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', BACKSPACE_KEY],
];
const KEY_LABELS = { [DECIMAL_KEY]: 'Decimal point', [BACKSPACE_KEY]: 'Delete digit' };

/** Calls `onKeyPress(key)` with a key that applyKey accepts. It belongs in a Screen's footer. */
const Keypad = ({ onKeyPress }) => {
  const { colors } = useAppTheme();
  const { haptics } = useDeviceServices();
  const isShortWindow = useIsShortWindow();
  const gap = isShortWindow ? spacing.xs : spacing.sm;
  const height = isShortWindow ? MIN_TARGET_SIZE : 58;

  const handlePress = (key) => {
    haptics.playKeyPress();
    onKeyPress(key);
  };

  return (
    <View role="group" aria-label="Keypad" style={{ gap }}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={[styles.row, { gap }]}>
          {keys.map((key) => (
            <Tappable
              key={key}
              aria-label={KEY_LABELS[key] ?? key}
              hitSlop={gap / 2}
              onPress={() => handlePress(key)}
              style={[styles.key, { height, backgroundColor: colors.fill }]}
            >
              {key === BACKSPACE_KEY ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <AppText variant="title" weight="regular" maxFontSizeMultiplier={1.3}>
                  {key}
                </AppText>
              )}
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});

export default memo(Keypad);
