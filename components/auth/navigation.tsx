import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useToast } from '@/components/ui/Toast';
import { useIdentity } from '@/lib/app/hooks';

const ENTRY_ROUTES = { signedOut: '/sign-in', unverified: '/verify-email', signedIn: '/' } as const;

/** Returns a function that pops the screen, or replaces it with the identity's entry route if it is the only one. */
export function useCloseScreen() {
  const entryRoute = ENTRY_ROUTES[useIdentity().status];
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace(entryRoute)), [entryRoute]);
}

/** Closes the current screen once it is focused, and shows `message` in a toast. */
export function ScreenExit({ message }: { message?: string }) {
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  useFocusEffect(closeScreen);
  useEffect(() => {
    if (message) showToast({ text: message });
  }, [message, showToast]);
  return null;
}
