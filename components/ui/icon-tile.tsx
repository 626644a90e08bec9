import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-scaled-window-width';

import { Icon, type IconName } from './icon';
import type { Tone } from './tone';

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
};

/** Decorative. Renders nothing when large text needs the whole row. */
export function IconTile({ icon, tone }: IconTileProps) {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return null;

  return (
    <View className="h-11 w-11 items-center justify-center rounded-input bg-raised">
      <Icon name={icon} tone={tone} />
    </View>
  );
}
