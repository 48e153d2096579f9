import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The dark rounded area that holds a camera preview or a captured photo. Fills its parent. */
export function CameraSurface({ children }: { children?: ReactNode }) {
  return (
    <View className="flex-1 items-center justify-center overflow-hidden rounded-[22px] bg-black">
      {children}
    </View>
  );
}
