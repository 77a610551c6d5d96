import { DefaultTheme } from '@react-navigation/native';

import { darkColors, lightColors } from './colors';
import createPaperTheme from './createPaperTheme';

const shadows = {
  raised: '0 1px 3px rgba(17, 24, 39, 0.16)',
  floating: '0 6px 16px rgba(91, 33, 182, 0.35)',
};

const createTheme = (colors, isDark) => ({
  isDark,
  colors,
  shadows,
  tones: {
    primary: { text: colors.primary, tint: colors.primaryTint },
    success: { text: colors.success, tint: colors.successTint },
    warning: { text: colors.warning, tint: colors.warningTint },
    danger: { text: colors.danger, tint: colors.dangerTint },
    neutral: { text: colors.text, tint: colors.fill },
  },
  textColors: {
    default: colors.text,
    neutral: colors.text,
    secondary: colors.textSecondary,
    onFill: colors.textOnFill,
    onHero: colors.onHero,
    primary: colors.primary,
    success: colors.success,
    warning: colors.warning,
    danger: colors.danger,
  },
  paperTheme: createPaperTheme(colors, isDark),
  navigationTheme: {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerSolid,
    },
  },
});

export const lightTheme = createTheme(lightColors, false);

export const darkTheme = createTheme(darkColors, true);
