import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FITTED_ZOOM, applyPan, applyZoom, type Zoom, type ZoomLayout } from '@/core/receipts/zoom';

const DOUBLE_TAP_FACTOR = 2.5;
const SWIPE_DISTANCE = 80;
/** A released pan continues as far as its velocity carries it in this time. */
const MOMENTUM_SECONDS = 0.12;
const ANIMATION = { duration: 200 };

export type SwipeDirection = 'left' | 'right' | 'down';

/** Pinch, double-tap and pan for a photo. While the photo is not zoomed, a pan is reported to `onSwipe`. */
export function useZoomGestures(layout: ZoomLayout, onSwipe: (direction: SwipeDirection) => void) {
  const zoom = useSharedValue(FITTED_ZOOM);
  const isSwiping = useSharedValue(false);

  function animateZoom({ x, y, scale }: Zoom) {
    'worklet';
    zoom.set(withTiming({ x, y, scale }, ANIMATION));
  }

  function getZoomAt(factor: number, touchX: number, touchY: number): Zoom {
    'worklet';
    const focus = { x: touchX - layout.viewport.width / 2, y: touchY - layout.viewport.height / 2 };
    return applyZoom(zoom.get(), factor, focus, layout);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    isSwiping.set(false);
    zoom.set(getZoomAt(scaleChange, focalX, focalY));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      animateZoom(zoom.get().scale > 1 ? FITTED_ZOOM : getZoomAt(DOUBLE_TAP_FACTOR, x, y));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(numberOfPointers === 1 && zoom.get().scale === 1);
    })
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (!isSwiping.get()) zoom.set(applyPan(zoom.get(), { x: changeX, y: changeY }, layout));
      else if (Math.abs(translationX) > Math.abs(translationY)) zoom.set({ ...FITTED_ZOOM, x: translationX });
      else zoom.set({ ...FITTED_ZOOM, y: Math.max(0, translationY) });
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { x, y } = zoom.get();
      const momentum = { x: velocityX * MOMENTUM_SECONDS, y: velocityY * MOMENTUM_SECONDS };
      animateZoom(applyPan(zoom.get(), momentum, layout));
      if (!isSwiping.get()) return;
      if (y > SWIPE_DISTANCE) scheduleOnRN(onSwipe, 'down');
      else if (Math.abs(x) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, x < 0 ? 'left' : 'right');
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    zoomAtCentre: (factor: number) => animateZoom(applyZoom(zoom.get(), factor, { x: 0, y: 0 }, layout)),
  };
}
