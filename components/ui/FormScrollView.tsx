import { useEffect, useEffectEvent, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { KEYBOARD_SCROLL_PROPS } from './keyboard';

/** The space kept under the focused input, in points. */
const INPUT_MARGIN = 12;

interface Props extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollView | null>;
}

/** A scroll view that keeps its focused input visible when the keyboard or a growing footer reduces its height. */
export function FormScrollView({ ref, ...props }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  function revealFocusedInput() {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    // The callback does not run if the input is outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = Math.min(y, y + height + INPUT_MARGIN - viewportHeight.current);
      if (scrollOffset.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    if (hasShrunk) revealFocusedInput();
  }

  const handleKeyboardShown = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
    />
  );
}
