import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import type { Tone } from './tone';

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
};

export function IconTile({ icon, tone }: IconTileProps) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-input bg-raised">
      <Icon name={icon} tone={tone} />
    </View>
  );
}
