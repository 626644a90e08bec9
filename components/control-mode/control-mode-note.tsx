import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

type ControlModeNoteProps = {
  message: string;
};

/** One quiet line that opens the control mode screen. */
export function ControlModeNote({ message }: ControlModeNoteProps) {
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      aria-label={message}
      accessibilityHint="Explains the control modes"
      onPress={() => navigation.navigate('ControlMode')}
      className="min-h-touch flex-row items-center gap-2 px-1 py-1 active:opacity-70"
    >
      <Icon name="information-circle-outline" size={18} tone="muted" />
      <Text variant="caption" tone="muted" className="flex-1">
        {message}
      </Text>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Pressable>
  );
}
