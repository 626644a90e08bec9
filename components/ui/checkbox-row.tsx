import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { Text } from './text';
import type { Tone } from './tone';

type CheckboxRowProps = {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

export function CheckboxRow({
  title,
  subtitle,
  subtitleTone = 'muted',
  checked,
  onChange,
}: CheckboxRowProps) {
  function toggleChecked() {
    playSelectionHaptic();
    onChange(!checked);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={checked}
      onPress={toggleChecked}
      className="min-h-touch flex-row items-center gap-3 active:opacity-70"
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} tone={checked ? 'primary' : 'muted'} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
