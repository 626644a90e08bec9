import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';

type PickerFieldProps = {
  /** The field's name and value, for TalkBack. */
  label: string;
  icon: IconName;
  onPress: () => void;
  children: ReactNode;
};

/** Looks like a text field, and opens one of Android's pickers. */
export function PickerField({ label, icon, onPress, children }: PickerFieldProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-touch flex-row items-center justify-between gap-3 rounded-input border border-border px-3.5 py-2.5 active:opacity-70"
    >
      {children}
      <Icon name={icon} tone="muted" />
    </Pressable>
  );
}
