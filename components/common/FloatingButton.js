import { StyleSheet } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import Button from './Button';

const FloatingButton = (buttonProps) => {
  const { shadows } = useAppTheme();

  return (
    <Button
      {...buttonProps}
      maxFontSizeMultiplier={1.5}
      style={[styles.button, { boxShadow: shadows.floating }]}
    />
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: radius.hero },
});

export default FloatingButton;
