import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import BrandGradient from './BrandGradient';

const HeroCard = ({ children, style }) => {
  const { colors } = useAppTheme();

  return (
    <BrandGradient style={[styles.card, style]}>
      <View style={[styles.circle, { backgroundColor: colors.heroOverlay }]} />
      {children}
    </BrandGradient>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, gap: spacing.xs, borderRadius: radius.hero, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -80,
    right: -60,
    width: 210,
    height: 210,
    borderRadius: radius.round,
  },
});

export default HeroCard;
