import { View } from 'react-native';

import { useToneColor, type Tone } from './tone';

type ProgressBarProps = {
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  /** Read by TalkBack. */
  label: string;
  tone?: Tone;
};

export function ProgressBar({ progress, label, tone = 'primary' }: ProgressBarProps) {
  const backgroundColor = useToneColor(tone);
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-border"
    >
      <View className="h-1 rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  );
}
