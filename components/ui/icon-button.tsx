import { Pressable, View } from 'react-native';

import { joinClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import type { Tone } from './tone';

const VARIANTS = {
  plain: { backgroundClass: '', tone: 'muted' },
  primary: { backgroundClass: 'bg-primary', tone: 'onPrimary' },
  danger: { backgroundClass: 'bg-danger', tone: 'onPrimary' },
} satisfies Record<string, { backgroundClass: string; tone: Tone }>;

type IconButtonProps = {
  icon: IconName;
  /** Read by TalkBack. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  size,
  disabled = false,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClassNames('h-touch w-touch items-center justify-center active:opacity-60', className)}
    >
      <View
        className={joinClassNames(
          'h-11 w-11 items-center justify-center rounded-input',
          VARIANTS[variant].backgroundClass,
          disabled && 'opacity-40',
        )}
      >
        <Icon name={icon} size={size} tone={tone ?? VARIANTS[variant].tone} />
      </View>
    </Pressable>
  );
}
