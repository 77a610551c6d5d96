import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import Tappable from './Tappable';

const Card = ({ tone, onPress, style, ...containerProps }) => {
  const { colors, tones } = useAppTheme();
  const cardStyle = [
    styles.card,
    tone
      ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].tint }
      : { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];

  return onPress ? (
    <Tappable {...containerProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...containerProps} style={cardStyle} />
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderWidth: 1, borderRadius: radius.card },
});

export default Card;
