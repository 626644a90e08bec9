import type { Theme } from '@react-navigation/native';

import { COLORS, FONT_FAMILIES, type ThemeName } from './theme';

function createNavigationTheme(themeName: ThemeName): Theme {
  const colors = COLORS[themeName];
  return {
    dark: themeName === 'dark',
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}

export const NAVIGATION_THEMES = {
  dark: createNavigationTheme('dark'),
  light: createNavigationTheme('light'),
};
