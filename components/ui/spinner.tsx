import { ActivityIndicator } from 'react-native';

import { useToneColor, type Tone } from './tone';

type SpinnerProps = {
  size?: 'small' | 'large';
  tone?: Tone;
};

/** Decorative: the surrounding control or text announces that it is busy. */
export function Spinner({ size = 'small', tone = 'primary' }: SpinnerProps) {
  const color = useToneColor(tone);
  return <ActivityIndicator size={size} color={color} aria-hidden />;
}
