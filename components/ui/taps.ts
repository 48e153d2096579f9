import { StyleSheet } from 'react-native';

/** For overlays. The browser honours these two values only from a style sheet. */
export const TAPS = StyleSheet.create({
  childrenOnly: { pointerEvents: 'box-none' },
  none: { pointerEvents: 'none' },
});
