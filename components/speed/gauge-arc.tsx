import { useEffect } from 'react';
import Animated, { interpolate, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { useToneColor, type Tone } from '@/components/ui/tone';
import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme';

const WIDTH = 256;
const HEIGHT = 196;
const STROKE_WIDTH = 14;
const CENTER = WIDTH / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const LABEL_RADIUS = RADIUS - 28;
const SWEEP_RADIANS = (4 / 3) * Math.PI;
const ARC_LENGTH = RADIUS * SWEEP_RADIANS;

/** The ticks are evenly spaced, so that slow and fast connections both move the arc. */
const TICK_MBPS = [0, 5, 10, 25, 50, 100, 250, 500, 1000];
const TICK_FRACTIONS = TICK_MBPS.map((_, index) => index / (TICK_MBPS.length - 1));

function getPoint(fraction: number, radius: number): { x: number; y: number } {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return { x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle) };
}

const START_POINT = getPoint(0, RADIUS);
const END_POINT = getPoint(1, RADIUS);
const ARC_PROPS = {
  d: `M ${START_POINT.x} ${START_POINT.y} A ${RADIUS} ${RADIUS} 0 1 1 ${END_POINT.x} ${END_POINT.y}`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type GaugeArcProps = {
  /** Null draws the empty track. */
  mbps: number | null;
  tone: Tone;
  showScale: boolean;
};

export function GaugeArc({ mbps, tone, showScale }: GaugeArcProps) {
  const colors = useThemeColors();
  const arcColor = useToneColor(tone);
  const targetFraction = interpolate(mbps ?? 0, TICK_MBPS, TICK_FRACTIONS, 'clamp');
  const fraction = useSharedValue(targetFraction);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - fraction.get()) }));

  useEffect(() => {
    fraction.set(withTiming(targetFraction));
  }, [fraction, targetFraction]);

  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path {...ARC_PROPS} stroke={colors.border} />
      <G opacity={mbps === null ? 0 : 1}>
        <AnimatedPath
          {...ARC_PROPS}
          stroke={arcColor}
          strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
          animatedProps={animatedProps}
        />
      </G>
      {showScale && <GaugeScale />}
    </Svg>
  );
}

function GaugeScale() {
  const colors = useThemeColors();
  const { fontSize } = TYPE_SCALE.caption;

  return TICK_FRACTIONS.map((fraction, index) => {
    const { x, y } = getPoint(fraction, LABEL_RADIUS);
    return (
      <SvgText
        key={fraction}
        x={x}
        y={y + fontSize / 3}
        textAnchor="middle"
        fill={colors.textMuted}
        fontFamily={FONT_FAMILIES.regular}
        fontSize={fontSize}
      >
        {TICK_MBPS[index]}
      </SvgText>
    );
  });
}
