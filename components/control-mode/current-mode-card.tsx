import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import { CONTROL_MODE_LABELS } from '@/controllers/text/labels';
import type { ControlMode } from '@/domain/system';

const MODES: Record<ControlMode, { icon: IconName; tone: Tone; description: string }> = {
  privileged: {
    icon: 'shield-checkmark-outline',
    tone: 'success',
    description: 'Spotkeeper turns the hotspot on and off, sets its name and password, and sees each device.',
  },
  standard: {
    icon: 'toggle-outline',
    tone: 'primary',
    description:
      'Spotkeeper turns the hotspot on and off. Android keeps its name and password, and shows devices only by IP address.',
  },
  manual: {
    icon: 'notifications-outline',
    tone: 'warning',
    description:
      'Android or your carrier doesn’t let Spotkeeper turn the hotspot on or off. It still counts time and data, and alerts you at each limit.',
  },
};

type CurrentModeCardProps = {
  mode: ControlMode;
};

export function CurrentModeCard({ mode }: CurrentModeCardProps) {
  const { icon, tone, description } = MODES[mode];

  return (
    <Card accessible aria-live="polite">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            On this phone
          </Text>
          <Text variant="subtitle">{CONTROL_MODE_LABELS[mode]}</Text>
        </View>
      </View>
      <Text tone="muted">{description}</Text>
    </Card>
  );
}
