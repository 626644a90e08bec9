import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLORS, FONT_FAMILIES, type ThemeName } from './theme';

/** 60% opacity, as the alpha channel of a hex color. */
const BACKDROP_ALPHA = '99';

function createPaperTheme(baseTheme: MD3Theme, themeName: ThemeName): MD3Theme {
  const colors = COLORS[themeName];
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      secondaryContainer: colors.selected,
      onSecondaryContainer: colors.onSelected,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.textMuted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: `${colors.scrim}${BACKDROP_ALPHA}`,
      elevation: { ...baseTheme.colors.elevation, level3: colors.background },
    },
  };
}

export const PAPER_THEMES = {
  dark: createPaperTheme(MD3DarkTheme, 'dark'),
  light: createPaperTheme(MD3LightTheme, 'light'),
};
