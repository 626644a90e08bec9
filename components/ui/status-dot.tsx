import { View } from 'react-native';

import { useToneColor, type Tone } from './tone';

type StatusDotProps = {
  tone: Tone;
};

/** Decorative: the text beside it must name the state. */
export function StatusDot({ tone }: StatusDotProps) {
  const backgroundColor = useToneColor(tone);
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />;
}
