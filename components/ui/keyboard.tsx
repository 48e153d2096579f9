import { useState } from 'react';
import { Keyboard, Platform, View, type KeyboardEvent, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const IS_IOS = Platform.OS === 'ios';

/** `top` is the keyboard's upper edge in window coordinates, or null while the keyboard is hidden. */
const useKeyboardStore = create<{ top: number | null }>(() => ({ top: null }));

function setKeyboardTop(top: number | null, event: KeyboardEvent) {
  if (top === useKeyboardStore.getState().top) return;
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboardStore.setState({ top });
}

// Android emits only the `Did` events. With "Prefer Cross-Fade Transitions", iOS can report a `screenY` of 0.
Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
  setKeyboardTop(event.endCoordinates.screenY || null, event),
);
Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', (event) => setKeyboardTop(null, event));

/** For every vertical scroll view. iOS dismisses the keyboard on drag, because its numeric keypads have no key for it. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: IS_IOS ? 'on-drag' : 'none',
} as const;

export const useIsKeyboardVisible = (): boolean => useKeyboardStore(({ top }) => top !== null);

/** Returns the bottom safe-area inset, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : bottom;
}

/**
 * Pads its bottom by the height that the keyboard covers. Its parent must start at the top of the window.
 * Unlike `KeyboardAvoidingView`, it also avoids a keyboard that was already open when it mounted.
 */
export function KeyboardSafeView({ style, ...props }: Omit<ViewProps, 'onLayout'>) {
  const keyboardTop = useKeyboardStore(({ top }) => top);
  const [viewBottom, setViewBottom] = useState(0);
  const paddingBottom = keyboardTop === null ? 0 : Math.max(0, viewBottom - keyboardTop);
  return (
    <View
      {...props}
      style={[style, { paddingBottom }]}
      onLayout={({ nativeEvent: { layout } }) => setViewBottom(layout.y + layout.height)}
    />
  );
}
