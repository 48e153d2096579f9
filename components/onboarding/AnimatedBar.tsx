import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { usePalette, type Colour } from '@/components/ui/palette';

const DURATION_MS = 420;

/** A track whose fill animates to `fraction` (0 to 1) of its width. */
export function AnimatedBar({ fraction, colour }: { fraction: number; colour: Colour }) {
  const backgroundColor = usePalette()[colour];
  const percent = useDerivedValue(() => withTiming(100 * fraction, { duration: DURATION_MS }));
  const animatedStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <View className="rounded-full bg-inset">
      <Animated.View style={[{ height: 7, borderRadius: 4, backgroundColor }, animatedStyle]} />
    </View>
  );
}
