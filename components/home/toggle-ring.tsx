import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { joinClassNames } from '@/components/ui/class-names';

const PULSE_DURATION_MS = 700;

const RINGS = {
  inner: { activeClass: 'border-primary-gradient-start/40 bg-primary-gradient-start/15', delayMs: 0 },
  outer: { activeClass: 'border-primary-gradient-start/20 bg-primary-gradient-start/5', delayMs: 180 },
};

type ToggleRingProps = {
  position: keyof typeof RINGS;
  diameter: number;
  isActive: boolean;
  isPulsing: boolean;
};

export function ToggleRing({ position, diameter, isActive, isPulsing }: ToggleRingProps) {
  const { activeClass, delayMs } = RINGS[position];
  const isMotionReduced = useReducedMotion();
  const contraction = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.6 * contraction.get(),
    transform: [{ scale: 1 - 0.12 * contraction.get() }],
  }));

  useEffect(() => {
    contraction.set(
      isPulsing && !isMotionReduced
        ? withDelay(delayMs, withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true))
        : withTiming(0),
    );
  }, [contraction, delayMs, isMotionReduced, isPulsing]);

  return (
    <Animated.View style={[styles.ring, { width: diameter, height: diameter }, pulseStyle]}>
      <View
        className={joinClassNames(
          'flex-1 rounded-full border',
          isActive ? activeClass : 'border-border bg-primary-gradient-start/0',
        )}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none' },
});
