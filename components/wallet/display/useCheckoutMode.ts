import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/lib/app/hooks';

/** Keeps the display awake and at maximum brightness while the screen is focused and the app is active. */
export function useCheckoutMode(): void {
  const { display } = useServices();
  useFocusEffect(
    useCallback(() => {
      void display.setCheckoutMode(true);
      // On iOS the brightness is system-wide, so it is restored on "inactive", before the app is suspended.
      const subscription = AppState.addEventListener('change', (state) =>
        display.setCheckoutMode(state === 'active'),
      );
      return () => {
        subscription.remove();
        void display.setCheckoutMode(false);
      };
    }, [display]),
  );
}
