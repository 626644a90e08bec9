import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { SpeedResult } from '@/domain/speed-result';
import { formatBytes } from '@/utils/format';

import { describePhaseValue, formatMbps, NETWORK_LABELS } from './speed-text';

type HistoryRowProps = {
  result: SpeedResult;
  timeLabel: string;
};

export function HistoryRow({ result, timeLabel }: HistoryRowProps) {
  const { downloadMbps, uploadMbps, latencyMs, networkType, transferredBytes, isApproximate } = result;
  const details = [NETWORK_LABELS[networkType], formatBytes(transferredBytes)];
  if (isApproximate) details.push('approximate');
  const descriptions = [
    timeLabel,
    describePhaseValue('download', downloadMbps),
    describePhaseValue('upload', uploadMbps),
    describePhaseValue('latency', latencyMs),
    ...details,
  ];

  return (
    <View accessible aria-label={descriptions.join(', ')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text>{timeLabel}</Text>
        <View className="flex-row gap-2">
          <RateLabel direction="download" mbps={downloadMbps} />
          <RateLabel direction="upload" mbps={uploadMbps} />
        </View>
      </View>
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" tone="muted" className="shrink">
          {details.join(' · ')}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {`${latencyMs} ms`}
        </Text>
      </View>
    </View>
  );
}

type RateLabelProps = {
  direction: 'download' | 'upload';
  mbps: number;
};

function RateLabel({ direction, mbps }: RateLabelProps) {
  return (
    <View className="min-w-12 flex-row items-center justify-end gap-0.5">
      <Icon name={direction === 'download' ? 'arrow-down' : 'arrow-up'} size={13} tone={direction} />
      <Text variant="bodyStrong" tone={direction} tabular>
        {formatMbps(mbps)}
      </Text>
    </View>
  );
}
