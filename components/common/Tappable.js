import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../theme/tokens';

/** The base of every control: a role, pressed feedback and the minimum target size. */
const Tappable = ({ role = 'button', isDisabled = false, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={isDisabled}
    {...pressableProps}
    style={({ pressed }) => [
      styles.target,
      isDisabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

export default Tappable;
