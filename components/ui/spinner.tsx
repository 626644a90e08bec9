import { ActivityIndicator, View } from 'react-native';

import { useToneColor, type Tone } from './tone';

type SpinnerProps = {
  size?: 'small' | 'large';
  tone?: Tone;
};

/** Decorative: the surrounding control or text announces that it is busy. */
export function Spinner({ size = 'small', tone = 'primary' }: SpinnerProps) {
  const color = useToneColor(tone);
  // ActivityIndicator ignores `aria-hidden` on Android.
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={color} />
    </View>
  );
}
