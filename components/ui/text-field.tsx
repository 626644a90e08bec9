import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';

import { joinClassNames } from './class-names';
import { Text } from './text';

type TextFieldProps = Omit<TextInputProps, 'className' | 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  /** When false, only TalkBack gets `label`: for a field that its card already names. */
  showLabel?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** A unit, inside the field. */
  suffix?: string;
  /** Controls inside the field, after the text. */
  trailing?: ReactNode;
};

export function TextField({
  label,
  showLabel = true,
  hint,
  error,
  suffix,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary-text' : 'border-border';
  const message = error || hint;

  return (
    <View className="gap-1.5">
      {showLabel && <Text variant="bodyStrong">{label}</Text>}
      <View
        className={joinClassNames(
          'flex-row flex-wrap items-center justify-end rounded-input border',
          error ? 'border-error' : validBorderClass,
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primaryText}
          selectionHandleColor={colors.primaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-[50px] w-28 grow px-3.5 py-2 font-regular text-body text-text outline-none"
          {...inputProps}
        />
        {suffix ? (
          <Text tone="muted" className="py-2 pr-3.5">
            {suffix}
          </Text>
        ) : null}
        {trailing ? <View className="flex-row items-center pr-0.5">{trailing}</View> : null}
      </View>
      {message ? (
        <Text aria-live="polite" variant="caption" tone={error ? 'error' : 'muted'}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}
