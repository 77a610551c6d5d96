import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';

const AuthBackdrop = () => {
  const { colors } = useAppTheme();

  return (
    <>
      <View style={[styles.circle, styles.top, { backgroundColor: colors.primary }]} />
      <View style={[styles.circle, styles.bottom, { backgroundColor: colors.warningTint }]} />
    </>
  );
};

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: radius.round },
  top: { top: -110, right: -110, width: 320, height: 320, opacity: 0.07 },
  bottom: { bottom: -110, left: -70, width: 220, height: 220 },
});

export default AuthBackdrop;
