import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { BACKSPACE_KEY, DECIMAL_KEY } from '../../utils/temperatureInput';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const KEY_LABELS = { [DECIMAL_KEY]: 'Decimal point', [BACKSPACE_KEY]: 'Delete digit' };

/**
 * Calls `onPress()` on touch down, so that overlapping touches register in order. Pressable cannot:
 * React Native has one responder, and Android sends every pointer to the first pointer's target.
 */
const KeypadKey = ({ value, height, padding, onPress }) => {
  const { colors } = useAppTheme();
  const [isPressed, setIsPressed] = useState(false);

  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .withTestId(`key-${value}`)
        .runOnJS(true)
        .onBegin(() => {
          setIsPressed(true);
          onPress();
        })
        .onFinalize(() => setIsPressed(false)),
    [value, onPress],
  );

  // TalkBack and hardware keyboards click without a pointer. The gesture handles any other click.
  const handleClick = ({ nativeEvent }) => {
    if (!('pointerType' in nativeEvent)) onPress();
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        focusable
        role="button"
        aria-label={KEY_LABELS[value] ?? value}
        onAccessibilityTap={onPress}
        onClick={handleClick}
        style={[styles.target, { padding }]}
      >
        <View
          style={[styles.face, { height, backgroundColor: isPressed ? colors.tonal : colors.fill }]}
        >
          {value === BACKSPACE_KEY ? (
            <Icon name="backspace-outline" size={26} />
          ) : (
            <AppText variant="title" weight="regular" maxFontSizeMultiplier={1.3}>
              {value}
            </AppText>
          )}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1 },
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});

export default KeypadKey;
