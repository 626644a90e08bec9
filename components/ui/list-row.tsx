import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tone';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  onPress?: () => void;
  /** A decorative icon at the end of the row. A pressable row without an accessory defaults to a chevron. */
  trailingIcon?: IconName;
  /** A control beside the row, with its own touch target and TalkBack focus. */
  accessory?: ReactNode;
  accessibilityHint?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  onPress,
  trailingIcon,
  accessory,
  accessibilityHint,
}: ListRowProps) {
  const endIcon = trailingIcon ?? (onPress && !accessory ? 'chevron-forward' : undefined);
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {endIcon && <Icon name={endIcon} size={20} tone="muted" />}
    </>
  );

  return (
    <View className="flex-row items-center gap-3">
      {onPress ? (
        <Pressable
          role="button"
          accessibilityHint={accessibilityHint}
          onPress={() => onPress()}
          className="min-h-touch flex-1 flex-row items-center gap-3 active:opacity-70"
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className="min-h-touch flex-1 flex-row items-center gap-3">
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}
