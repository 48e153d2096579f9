import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { usePalette } from '@/components/ui/palette';
import { useEntrance } from '@/components/ui/Rise';
import { TAPS } from '@/components/ui/taps';

const DURATION_MS = 1600;
const FALL_DISTANCE = 70;
const PARTICLES_PER_COLOUR = 6;
const COLOURS = [
  'chart-food',
  'chart-rent',
  'chart-utilities',
  'chart-transport',
  'chart-subscription',
] as const;
/** Successive multiples of this angle, in radians, spread evenly around a circle. */
const GOLDEN_ANGLE = 2.39996;

const PARTICLES = COLOURS.flatMap((colour) => Array.from({ length: PARTICLES_PER_COLOUR }, () => colour)).map(
  (colour, index) => {
    const radius = 70 + 18 * (index % PARTICLES_PER_COLOUR);
    const angle = index * GOLDEN_ANGLE;
    return { colour, x: radius * Math.cos(angle), y: 0.5 * radius * Math.sin(angle) };
  },
);

/** One burst from the centre of its parent. With reduced motion it starts in its final, invisible frame. */
export function Confetti() {
  const progress = useEntrance(DURATION_MS);
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center" style={TAPS.none}>
      {PARTICLES.map((particle, index) => (
        <Particle key={index} {...particle} progress={progress} />
      ))}
    </View>
  );
}

function Particle({
  colour,
  x,
  y,
  progress,
}: (typeof PARTICLES)[number] & { progress: SharedValue<number> }) {
  const backgroundColor = usePalette()[colour];
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: interpolate(fraction, [0, 0.1, 0.9, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: x * fraction },
        { translateY: y * fraction + FALL_DISTANCE * fraction ** 4 },
        { rotate: `${4 * x * fraction}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 6, height: 11, borderRadius: 2, backgroundColor },
        animatedStyle,
      ]}
    />
  );
}
