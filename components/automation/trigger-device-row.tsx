import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

type TriggerDeviceRowProps = {
  name: string;
  isChosen: boolean;
  isUnpaired: boolean;
  onToggle: () => void;
};

export function TriggerDeviceRow({ name, isChosen, isUnpaired, onToggle }: TriggerDeviceRowProps) {
  function toggleDevice() {
    playSelectionHaptic();
    onToggle();
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={isUnpaired ? `${name}, no longer paired` : name}
      aria-checked={isChosen}
      onPress={toggleDevice}
      className="min-h-touch flex-row items-center gap-3 py-1 active:opacity-70"
    >
      <View className="w-11 items-center">
        <Icon
          name={isChosen ? 'checkbox' : 'square-outline'}
          size={24}
          tone={isChosen ? 'primary' : 'muted'}
        />
      </View>
      <View className="flex-1">
        <Text variant={isChosen ? 'bodyStrong' : 'body'}>{name}</Text>
        {isUnpaired && (
          <Text variant="caption" tone="warning">
            No longer paired. Pair it again or untick it.
          </Text>
        )}
      </View>
    </Pressable>
  );
}
