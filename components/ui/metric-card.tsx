import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { ProgressBar } from './progress-bar';
import { StatusDot } from './status-dot';
import { Text } from './text';
import type { Tone } from './tone';

/** Three cards fit a 320 dp screen at the default font scale. */
const MIN_CARD_WIDTH = 88;

type MetricCardProps = {
  label: string;
  value: string;
  tone: Tone;
  /** Without an icon, the card shows a dot. */
  icon?: IconName;
  unit?: string;
  caption?: string;
  /** From 0 to 1. */
  progress?: number;
  onPress?: () => void;
  accessibilityLabel?: string;
  accessibilityHint?: string;
};

export function MetricCard({
  label,
  value,
  tone,
  icon,
  unit,
  caption,
  progress,
  onPress,
  accessibilityLabel,
  accessibilityHint,
}: MetricCardProps) {
  const { fontScale } = useWindowDimensions();
  const containerProps = {
    accessible: true,
    'aria-label': accessibilityLabel ?? [label, value, unit, caption].filter(Boolean).join(' '),
    accessibilityHint,
    style: { flexBasis: MIN_CARD_WIDTH * fontScale },
  };
  const content = (
    <View className="grow rounded-card bg-card p-3">
      <View className="flex-row items-center gap-1.5 pb-1">
        {icon ? <Icon name={icon} size={15} tone={tone} /> : <StatusDot tone={tone} />}
        <Text variant="caption" tone="muted" numberOfLines={1} className="-mr-2 shrink">
          {label}
        </Text>
      </View>
      <View className="-mr-2 flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="subtitle" tabular numberOfLines={1} adjustsFontSizeToFit className="shrink">
          {value}
        </Text>
        {unit ? (
          <Text variant="caption" tone="muted">
            {unit}
          </Text>
        ) : null}
      </View>
      {caption ? (
        <Text variant="caption" tone="muted" className="-mr-2">
          {caption}
        </Text>
      ) : null}
      {progress !== undefined && (
        <View aria-hidden className="mt-auto pt-2">
          <ProgressBar progress={progress} label={label} tone={tone} />
        </View>
      )}
    </View>
  );

  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className="grow active:opacity-70" {...containerProps}>
      {content}
    </Pressable>
  ) : (
    <View className="grow" {...containerProps}>
      {content}
    </View>
  );
}

type MetricRowProps = {
  children: ReactNode;
};

/** Lays metric cards out side by side, and wraps them at large font scales. */
export function MetricRow({ children }: MetricRowProps) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
