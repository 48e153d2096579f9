import { useFocusEffect } from 'expo-router';
import { setStatusBarStyle, type StatusBarStyle } from 'expo-status-bar';
import { useCallback, type ReactNode, type Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_CLEARANCE } from './Button';
import { FormScrollView } from './FormScrollView';
import { KEYBOARD_SCROLL_PROPS, KeyboardSafeView, useBottomInset } from './keyboard';

interface ScreenProps {
  /** `light` suits a `Hero`; a plain screen takes `auto`. */
  statusBar?: StatusBarStyle;
  children: ReactNode;
}

/** The frame of every screen: usually a `Hero`, then a `Body` or a list, then perhaps a `Footer`. */
export function Screen({ statusBar = 'light', children }: ScreenProps) {
  useFocusEffect(useCallback(() => setStatusBarStyle(statusBar), [statusBar]));
  // Android draws edge to edge and doesn't resize the window for the keyboard, so both platforms need padding.
  return <KeyboardSafeView className="flex-1 bg-page">{children}</KeyboardSafeView>;
}

/** What a `Body` has, for a FlashList: the gutters, room for the home bar, and taps that pass the keyboard. */
export function useScrollProps({ floatingButton = false } = {}) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + (floatingButton ? FLOATING_CLEARANCE : 20);
  return {
    contentContainerStyle: { paddingHorizontal: 14, paddingTop: 12, paddingBottom },
    ...KEYBOARD_SCROLL_PROPS,
  } as const;
}

interface BodyProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling column of cards. Its minimum height keeps one field visible above the keyboard. */
export function Body({ ref, children }: BodyProps) {
  return (
    <FormScrollView
      ref={ref}
      className="min-h-16 flex-1"
      contentContainerClassName="grow gap-3"
      {...useScrollProps()}
    >
      {children}
    </FormScrollView>
  );
}

/** Pinned under the body, and above the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const bottom = useBottomInset();
  return (
    <View className="gap-2 bg-page px-3.5 pt-2.5" style={{ paddingBottom: Math.max(bottom, 14) }}>
      {children}
    </View>
  );
}
