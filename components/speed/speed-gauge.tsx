import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useStores } from '@/hooks/use-stores';

import { GaugeArc } from './gauge-arc';
import { formatPhaseValue, PHASE_DISPLAYS } from './speed-text';

/** The arc has a fixed size, so the text inside it can grow only this much. */
const MAX_FONT_SCALE = 1.15;

/** Shows the running phase, or else the result's download rate. TalkBack reads the metric cards instead. */
export function SpeedGauge() {
  const { phase: runningPhase, values } = useStores((stores) => stores.speedTest.getState());
  const phase = runningPhase ?? 'download';
  const value = values[phase];
  const { label, unit, tone } = PHASE_DISPLAYS[phase];
  const isRate = phase !== 'latency';

  return (
    <View aria-hidden className="self-center">
      <GaugeArc mbps={isRate ? value : null} tone={tone} showScale={isRate} />
      <View className="absolute inset-x-0 top-[78px] items-center">
        <Text tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
        <Text
          variant="hero"
          tone={value === null ? 'muted' : 'default'}
          tabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatPhaseValue(phase, value)}
        </Text>
        <Text tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {unit}
        </Text>
      </View>
    </View>
  );
}
