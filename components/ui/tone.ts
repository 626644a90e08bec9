import type { ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme';

const TONE_TOKENS = {
  default: 'text',
  muted: 'textMuted',
  primary: 'primaryText',
  success: 'success',
  warning: 'warning',
  error: 'error',
  download: 'download',
  upload: 'upload',
  onPrimary: 'onPrimary',
  onSelected: 'onSelected',
  qrForeground: 'qrForeground',
  qrCaption: 'qrCaption',
} satisfies Record<string, ColorToken>;

/** The foreground color of a text, icon or indicator. */
export type Tone = keyof typeof TONE_TOKENS;

export function useToneColor(tone: Tone): string {
  return useThemeColors()[TONE_TOKENS[tone]];
}
