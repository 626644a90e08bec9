import { Pressable, View } from 'react-native';

import { LIMIT_ICONS } from '@/components/limits/limit-icons';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import { selectPlanUsedBytes } from '@/controllers/selectors';
import { MS_PER_MINUTE } from '@/domain/units';
import { useNow } from '@/hooks/use-now';
import { useStores } from '@/hooks/use-stores';
import { formatBytes, formatMinutes } from '@/utils/format';

import { LIMIT_ACCESSIBILITY_HINT, type LimitViewProps } from './limit-tiles';

type LimitLineProps = {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  caption: string;
  onPress: () => void;
};

/** A limit that changes slowly, in one line under the tiles. */
function LimitLine({ icon, tone, label, value, caption, onPress }: LimitLineProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label} ${value} ${caption}`}
      accessibilityHint={LIMIT_ACCESSIBILITY_HINT}
      onPress={onPress}
      className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-card bg-card px-3 py-2 active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={15} tone={tone} />
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </View>
      <Text variant="caption" tone="muted" className="shrink">
        <Text variant="bodyStrong" tabular>
          {value}
        </Text>{' '}
        {caption}
      </Text>
    </Pressable>
  );
}

export function PlanLine({ limits, canStop, onPress }: LimitViewProps) {
  const { time } = useNow(MS_PER_MINUTE);
  const usedText = useStores((stores) => formatBytes(selectPlanUsedBytes(stores, limits, time)));
  const limitText = `${limits.planGb} GB`;

  return (
    <LimitLine
      icon={LIMIT_ICONS.plan}
      tone="upload"
      label="Plan"
      value={usedText}
      caption={canStop ? `of ${limitText} this cycle` : `this cycle, alerts at ${limitText}`}
      onPress={onPress}
    />
  );
}

export function IdleLine({ limits, canStop, onPress }: LimitViewProps) {
  return (
    <LimitLine
      icon={LIMIT_ICONS.idle}
      tone="primary"
      label="Idle"
      value={formatMinutes(limits.idleMinutes)}
      caption={`with no devices, then ${canStop ? 'stops' : 'alerts'}`}
      onPress={onPress}
    />
  );
}
