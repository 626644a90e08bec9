import { Pressable, View } from 'react-native';

import { joinClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import type { Tone } from './tone';

const VARIANTS = {
  primary: { enabledClass: 'bg-primary', disabledClass: 'bg-disabled', tone: 'onPrimary' },
  danger: { enabledClass: 'bg-danger', disabledClass: 'bg-disabled', tone: 'onPrimary' },
  outline: { enabledClass: 'border border-disabled', disabledClass: 'border border-border', tone: 'default' },
  text: { enabledClass: '', disabledClass: '', tone: 'primary' },
} satisfies Record<string, { enabledClass: string; disabledClass: string; tone: Tone }>;

export type ButtonAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
};

type ButtonProps = ButtonAction & {
  variant?: keyof typeof VARIANTS;
  /** Draws the button 40 dp high inside its 48 dp touch target. */
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  /** Layout classes for the touch target, such as `grow` or `self-start`. */
  className?: string;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact = false,
  disabled = false,
  loading = false,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const { enabledClass, disabledClass, tone } = VARIANTS[variant];
  const contentTone = disabled ? 'muted' : tone;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={joinClassNames(
        'min-h-touch min-w-touch max-w-full justify-center active:opacity-70',
        className,
      )}
    >
      <View
        className={joinClassNames(
          'flex-row items-center justify-center rounded-button py-2',
          compact ? 'min-h-10 gap-1.5 px-3' : 'min-h-control gap-2 px-4',
          disabled ? disabledClass : enabledClass,
        )}
      >
        {loading && <Spinner tone={contentTone} />}
        {!loading && icon && <Icon name={icon} size={20} tone={contentTone} />}
        <Text variant={compact ? 'bodyStrong' : 'label'} tone={contentTone} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
