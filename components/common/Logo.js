import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import BrandGradient from './BrandGradient';
import Icon from './Icon';

const Logo = ({ size = 48 }) => (
  <View style={styles.logo}>
    <BrandGradient style={[styles.mark, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Icon name="thermometer" size={size * 0.6} tone="onHero" />
    </BrandGradient>
    <AppText variant="title">Thermoroll</AppText>
  </View>
);

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mark: { alignItems: 'center', justifyContent: 'center' },
});

export default Logo;
