import { useState, type ReactNode } from 'react';
import { PixelRatio, View, type LayoutChangeEvent } from 'react-native';
import type { Viewport } from '@/core/wallet/layout';

interface Props {
  /** Must give the area a size that does not depend on its content. */
  className: string;
  children(viewport: Viewport): ReactNode;
}

/** Centres content that is computed from the area's measured size. */
export function MeasuredArea({ className, children }: Props) {
  const [viewport, setViewport] = useState<Viewport | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another can report a zero size.
    if (layout.width > 0)
      setViewport({ width: layout.width, height: layout.height, pixelRatio: PixelRatio.get() });
  }

  return (
    <View onLayout={handleLayout} className={`items-center justify-center overflow-hidden ${className}`}>
      {viewport && children(viewport)}
    </View>
  );
}
