import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Runs from 0 to 1 after mounting. With reduced motion it is 1 at once. */
export function useEntrance(duration: number) {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic) })),
    [progress, duration],
  );
  return progress;
}

/** Slides its content up into place. */
export function Rise({ style, children }: { style?: ViewStyle; children: ReactNode }) {
  const progress = useEntrance(180);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: 48 * (1 - progress.get()) }] }));
  return <Animated.View style={[style, rising]}>{children}</Animated.View>;
}
