import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

type CheckboxRowProps = {
  title: string;
  subtitle: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

export function CheckboxRow({ title, subtitle, checked, onChange }: CheckboxRowProps) {
  function toggleChecked() {
    playSelectionHaptic();
    onChange(!checked);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={`${title}, ${subtitle}`}
      aria-checked={checked}
      onPress={toggleChecked}
      className="min-h-touch flex-row items-center gap-3 active:opacity-70"
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} tone={checked ? 'primary' : 'muted'} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>
    </Pressable>
  );
}
