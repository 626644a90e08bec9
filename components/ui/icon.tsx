import Ionicons from '@expo/vector-icons/Ionicons';

import { useToneColor, type Tone } from './tone';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  tone?: Tone;
};

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 22, tone = 'default' }: IconProps) {
  const color = useToneColor(tone);
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
