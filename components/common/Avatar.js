import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import AppText from './AppText';
import getInitials from './getInitials';

const Avatar = ({ name, size = 40, variant = 'tint', style }) => {
  const { colors } = useAppTheme();
  const [backgroundColor, color] = {
    tint: [colors.primaryTint, colors.primary],
    solid: [colors.primary, colors.onPrimary],
    onHero: [colors.onHero, colors.heroStart],
  }[variant];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      <AppText
        allowFontScaling={false}
        weight="bold"
        color={color}
        style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
      >
        {getInitials(name ?? '')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});

export default Avatar;
