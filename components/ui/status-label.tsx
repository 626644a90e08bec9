import { View } from 'react-native';

import { StatusDot } from './status-dot';
import { Text } from './text';
import type { Tone } from './tone';

type StatusLabelProps = {
  title: string;
  status: string;
  tone: Tone;
};

/** A title above its status. It fills the free width of a row, and TalkBack announces each change. */
export function StatusLabel({ title, status, tone }: StatusLabelProps) {
  return (
    <View accessible aria-label={`${title}: ${status}`} aria-live="polite" className="flex-1">
      <Text variant="label">{title}</Text>
      <View className="flex-row items-center gap-1.5">
        <StatusDot tone={tone} />
        <Text variant="caption" tone="muted" className="shrink">
          {status}
        </Text>
      </View>
    </View>
  );
}
