import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` on mount and on each change. VoiceOver ignores both `role="alert"` and `aria-live`. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Speaks `text` on each change, but not on mount. Renders nothing. */
export function ChangeAnnouncer({ text }: { text: string }) {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
  return null;
}
