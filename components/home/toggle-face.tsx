import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tone';
import { useThemeColors } from '@/hooks/use-theme';

const APPEARANCES = {
  on: { surfaceClass: 'bg-primary', tone: 'onPrimary' },
  off: { surfaceClass: 'border-2 border-primary-text bg-card', tone: 'primary' },
  disabled: { surfaceClass: 'bg-raised', tone: 'muted' },
} satisfies Record<string, { surfaceClass: string; tone: Tone }>;

export type ToggleAppearance = keyof typeof APPEARANCES;

type ToggleFaceProps = {
  appearance: ToggleAppearance;
  diameter: number;
};

export function ToggleFace({ appearance, diameter }: ToggleFaceProps) {
  const colors = useThemeColors();
  const { surfaceClass, tone } = APPEARANCES[appearance];

  return (
    <View
      className={joinClassNames('items-center justify-center overflow-hidden rounded-full', surfaceClass)}
      style={{ width: diameter, height: diameter }}
    >
      {appearance === 'on' && (
        <LinearGradient
          colors={[colors.primaryGradientStart, colors.primaryGradientEnd]}
          start={{ x: 0.15, y: 0.1 }}
          end={{ x: 0.85, y: 0.9 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Icon name="power-outline" size={Math.round(diameter * 0.42)} tone={tone} />
    </View>
  );
}
