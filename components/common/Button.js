import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';
import useIsTextEnlarged from './useIsTextEnlarged';

const getVariantColors = (colors) => ({
  primary: [colors.primary, colors.onPrimary],
  tonal: [colors.tonal, colors.primary],
  danger: [colors.dangerSolid, colors.onSolid],
  dangerTonal: [colors.dangerTint, colors.danger],
  text: ['transparent', colors.primary],
  dangerText: ['transparent', colors.danger],
  onHero: [colors.onHero, colors.heroStart],
});

const Button = ({
  label,
  variant = 'primary',
  icon,
  isSmall,
  isBusy = false,
  isDisabled,
  maxFontSizeMultiplier,
  style,
  ...tappableProps
}) => {
  const { colors } = useAppTheme();
  const isTextEnlarged = useIsTextEnlarged();
  const [backgroundColor, color] = getVariantColors(colors)[variant];
  const isTextOnly = backgroundColor === 'transparent';

  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      {...tappableProps}
      style={[
        styles.button,
        isSmall ? styles.small : styles.regular,
        isTextOnly && styles.textOnly,
        isBusy && styles.busy,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && !isTextEnlarged && (
        <Icon name={icon} size={isSmall ? 18 : 20} color={color} />
      )}
      <AppText
        variant={isSmall ? 'small' : 'body'}
        weight={isTextOnly ? 'medium' : 'bold'}
        align="center"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.gutter },
  small: { paddingHorizontal: 14 },
  textOnly: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0 },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1 },
});

export default Button;
