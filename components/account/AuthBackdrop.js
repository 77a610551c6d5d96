import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';

const AuthBackdrop = () => {
  const { colors } = useAppTheme();

  return (
    <>
      <View style={[styles.circle, styles.top, { backgroundColor: colors.primary }]} />
      <View style={[styles.circle, styles.bottom, { backgroundColor: colors.warning }]} />
    </>
  );
};

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: radius.round },
  top: { top: '-13%', right: '-28%', height: '38%', aspectRatio: 1, opacity: 0.07 },
  bottom: { bottom: '-15%', left: '-18%', height: '26%', aspectRatio: 1, opacity: 0.06 },
});

export default AuthBackdrop;
