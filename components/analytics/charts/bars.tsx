import { useEffect } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { usePalette, type Colour } from '@/components/ui/palette';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const DURATION_MS = 350;
const COLUMN_HEIGHT = 80;
const MIN_COLUMN_HEIGHT = 4;
const ROW_HEIGHT = 8;

interface BarProps {
  value: number;
  /** The value of a full-length bar. */
  maxValue: number;
  colour: Colour;
}

/** Animates towards `value / maxValue`, or towards 0 if `value` is not positive. */
function useAnimatedFraction(value: number, maxValue: number) {
  const target = value > 0 ? value / maxValue : 0;
  const fraction = useSharedValue(0);
  useEffect(
    () => fraction.set(withTiming(target, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })),
    [fraction, target],
  );
  return fraction;
}

export function VerticalBar({ value, maxValue, colour, opacity }: BarProps & { opacity: number }) {
  const palette = usePalette();
  const fraction = useAnimatedFraction(value, maxValue);
  const animatedProps = useAnimatedProps(() => {
    const height = Math.max(MIN_COLUMN_HEIGHT, COLUMN_HEIGHT * fraction.get());
    return { height, y: COLUMN_HEIGHT - height };
  });
  return (
    <Svg pointerEvents="none" width="100%" height={COLUMN_HEIGHT}>
      <AnimatedRect
        animatedProps={animatedProps}
        width="100%"
        rx={5}
        fill={palette[colour]}
        fillOpacity={opacity}
      />
    </Svg>
  );
}

export function HorizontalBar({ value, maxValue, colour }: BarProps) {
  const palette = usePalette();
  const fraction = useAnimatedFraction(value, maxValue);
  const animatedProps = useAnimatedProps(() => ({ width: `${(100 * fraction.get()).toFixed(2)}%` }));
  return (
    <Svg pointerEvents="none" width="100%" height={ROW_HEIGHT}>
      <Rect width="100%" height={ROW_HEIGHT} rx={ROW_HEIGHT / 2} fill={palette.inset} />
      <AnimatedRect
        animatedProps={animatedProps}
        height={ROW_HEIGHT}
        rx={ROW_HEIGHT / 2}
        fill={palette[colour]}
      />
    </Svg>
  );
}
