import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

/** Maps every Material colour role to a token of `colors`. */
const createPaperTheme = (colors, isDark) => {
  const accentRoles = ['Primary', 'Secondary', 'Tertiary'].flatMap((role) => [
    [role.toLowerCase(), colors.primary],
    [`on${role}`, colors.onPrimary],
    [`${role.toLowerCase()}Container`, colors.tonal],
    [`on${role}Container`, colors.primary],
  ]);
  const elevationLevels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.surface]);

  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: {
      ...Object.fromEntries(accentRoles),
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.textOnFill,
      surfaceDisabled: colors.fill,
      onSurfaceDisabled: colors.fieldBorder,
      error: colors.danger,
      onError: colors.surface,
      errorContainer: colors.dangerTint,
      onErrorContainer: colors.danger,
      outline: colors.fieldBorder,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.tonal,
      shadow: colors.shadow,
      scrim: colors.shadow,
      backdrop: colors.scrim,
      elevation: { level0: 'transparent', ...Object.fromEntries(elevationLevels) },
    },
  };
};

export default createPaperTheme;
