import type { MD3Theme } from 'react-native-paper';
import { configureFonts } from 'react-native-paper';

import { COLORS, FONT_FAMILIES, type ThemeColors, type ThemeName } from './theme';

/** 60% opacity, as the alpha channel of a hex color. */
const BACKDROP_ALPHA = '99';

/** Every role is listed, because importing Paper's own MD3 themes as a base bundles the whole library. */
function createPaperColors(colors: ThemeColors): MD3Theme['colors'] {
  const { background, primary, onPrimary, raised, text, textMuted, selected, onSelected } = colors;
  return {
    primary,
    onPrimary,
    primaryContainer: primary,
    onPrimaryContainer: onPrimary,
    inversePrimary: primary,
    secondary: selected,
    onSecondary: onSelected,
    secondaryContainer: selected,
    onSecondaryContainer: onSelected,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: raised,
    onTertiaryContainer: text,
    background,
    onBackground: text,
    surface: background,
    onSurface: text,
    surfaceVariant: raised,
    onSurfaceVariant: textMuted,
    surfaceDisabled: colors.disabled,
    onSurfaceDisabled: textMuted,
    inverseSurface: selected,
    inverseOnSurface: onSelected,
    error: colors.error,
    onError: onPrimary,
    errorContainer: colors.danger,
    onErrorContainer: onPrimary,
    outline: colors.border,
    outlineVariant: colors.border,
    shadow: colors.scrim,
    scrim: colors.scrim,
    backdrop: `${colors.scrim}${BACKDROP_ALPHA}`,
    elevation: {
      level0: 'transparent',
      level1: background,
      level2: background,
      level3: background,
      level4: background,
      level5: background,
    },
  };
}

/** PaperProvider fills in the fields that are left out. */
function createPaperTheme(themeName: ThemeName): Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> {
  return {
    dark: themeName === 'dark',
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: createPaperColors(COLORS[themeName]),
  };
}

export const PAPER_THEMES = { dark: createPaperTheme('dark'), light: createPaperTheme('light') };
