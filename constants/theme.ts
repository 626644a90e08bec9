/** The design tokens. NativeWind, Paper and React Navigation all derive their themes from this file. */

const SHARED_COLORS = {
  primary: '#612BD3',
  onPrimary: '#FFFFFF',
  primaryGradientStart: '#8A5CFA',
  primaryGradientEnd: '#5420C6',
  danger: '#D92D2D',
  scrim: '#000000',
  // A QR code is black on white in both themes.
  qrBackground: '#FFFFFF',
  qrForeground: '#000000',
  qrCaption: '#625F69',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#1A1919',
  card: '#0E0E0E',
  raised: '#242323',
  border: '#2C2B2B',
  disabled: '#3C3C3C',
  text: '#FFFFFF',
  textMuted: '#A3A3A3',
  selected: '#FFFFFF',
  onSelected: '#0E0E0E',
  primaryText: '#A98BFF',
  success: '#00EB75',
  warning: '#FFB547',
  error: '#FF5C5C',
  download: '#618DFF',
  upload: '#FC69FF',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorToken = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#F4F3F6',
  card: '#FFFFFF',
  raised: '#E9E7EE',
  border: '#DDDAE3',
  disabled: '#CBC8D2',
  text: '#141216',
  textMuted: '#625F69',
  selected: '#141216',
  onSelected: '#FFFFFF',
  primaryText: '#612BD3',
  success: '#007A3D',
  warning: '#8F5600',
  error: '#C62222',
  download: '#2B59D9',
  upload: '#B01CB4',
};

export const COLORS = { dark: DARK_COLORS, light: LIGHT_COLORS };

export type ThemeName = keyof typeof COLORS;

/** One family per weight: Android selects a font file by family name and would synthesize a `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans-Regular',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export const TYPE_SCALE = {
  hero: { fontSize: 44, lineHeight: 54 },
  display: { fontSize: 28, lineHeight: 36 },
  headline: { fontSize: 24, lineHeight: 34 },
  title: { fontSize: 20, lineHeight: 28 },
  subtitle: { fontSize: 18, lineHeight: 26 },
  label: { fontSize: 15, lineHeight: 22 },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
};

export const RADII = { button: 8, input: 10, card: 12, sheet: 24 };

export const SIZES = { touch: 48, control: 52, header: 60 };
