import { useColorScheme } from 'react-native';

import { COLORS, type ThemeColors, type ThemeName } from '@/constants/theme';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Returns the current theme's colors, for props that accept no class, such as an SVG fill. */
export function useThemeColors(): ThemeColors {
  return COLORS[useThemeName()];
}
