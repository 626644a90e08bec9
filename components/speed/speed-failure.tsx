import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TileIllustration } from '@/components/ui/tile-illustration';

import type { FailureDescription } from './failure-text';

type SpeedFailureProps = {
  failure: FailureDescription;
};

/** Replaces the gauge and the metric cards. The minimum height matches theirs on a 390 dp screen. */
export function SpeedFailure({ failure: { icon, title, message } }: SpeedFailureProps) {
  return (
    <View className="min-h-[279px] justify-center">
      <TileIllustration icons={['cellular-outline', icon, 'speedometer-outline']} />
      <View accessible role="alert" aria-live="polite" className="items-center gap-1.5">
        <Text variant="title" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="max-w-[320px] text-center">
          {message}
        </Text>
      </View>
    </View>
  );
}
