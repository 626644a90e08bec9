import { MetricCard, MetricRow } from '@/components/ui/metric-card';
import type { SpeedTestPhase } from '@/domain/speed-test';
import { useScaledWindowWidth } from '@/hooks/use-scaled-window-width';
import { useStores } from '@/hooks/use-stores';

import { describePhaseValue, formatPhaseValue, PHASE_DISPLAYS } from './speed-text';

/** In a narrower window, a unit would wrap for some values only, and move the Cancel button during a test. */
const MIN_INLINE_UNIT_WIDTH = 360;

export function SpeedMetrics() {
  return (
    <MetricRow>
      <PhaseCard phase="download" />
      <PhaseCard phase="upload" />
      <PhaseCard phase="latency" />
    </MetricRow>
  );
}

type PhaseCardProps = {
  phase: SpeedTestPhase;
};

function PhaseCard({ phase }: PhaseCardProps) {
  const value = useStores((stores) => stores.speedTest.getState().values[phase]);
  const scaledWidth = useScaledWindowWidth();
  const { label, unit, tone } = PHASE_DISPLAYS[phase];
  const isUnitInline = scaledWidth >= MIN_INLINE_UNIT_WIDTH;

  return (
    <MetricCard
      label={label}
      tone={tone}
      unit={isUnitInline ? unit : undefined}
      caption={isUnitInline ? undefined : unit}
      value={formatPhaseValue(phase, value)}
      accessibilityLabel={describePhaseValue(phase, value)}
    />
  );
}
