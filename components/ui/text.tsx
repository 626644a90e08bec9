import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { preventUnitWrapping } from '@/utils/format';

import { joinClassNames } from './class-names';
import type { Tone } from './tone';

const VARIANT_CLASSES = {
  hero: 'font-bold text-hero',
  display: 'font-semibold text-display',
  headline: 'font-semibold text-headline',
  title: 'font-semibold text-title',
  subtitle: 'font-semibold text-subtitle',
  label: 'font-semibold text-label',
  body: 'font-regular text-body',
  bodyStrong: 'font-semibold text-body',
  caption: 'font-regular text-caption',
  captionStrong: 'font-semibold text-caption',
};

const TONE_CLASSES: Record<Tone, string> = {
  default: 'text-text',
  muted: 'text-text-muted',
  primary: 'text-primary-text',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
  download: 'text-download',
  upload: 'text-upload',
  onPrimary: 'text-on-primary',
  onSelected: 'text-on-selected',
  qrForeground: 'text-qr-foreground',
  qrCaption: 'text-qr-caption',
};

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

type TextProps = Omit<NativeTextProps, 'style'> & {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  /** Gives all digits one width, so that a changing number does not shift. */
  tabular?: boolean;
  'aria-live'?: 'polite';
};

export function Text({
  variant = 'body',
  tone = 'default',
  tabular,
  className,
  'aria-live': ariaLive,
  children,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      className={joinClassNames(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      style={tabular ? TABULAR_FIGURES : undefined}
      // React Native translates `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={ariaLive}
      {...textProps}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? preventUnitWrapping(child) : child))}
    </NativeText>
  );
}
