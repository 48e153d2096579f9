import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import { useUniwind } from 'uniwind';
import { AccountDeletionWatcher } from '@/components/privacy/AccountDeletionWatcher';
import { usePalette } from '@/components/ui/palette';
import { ToastProvider } from '@/components/ui/Toast';
import { useIdentity } from '@/lib/app/hooks';

export function RootNavigator() {
  const signedIn = useIdentity().status === 'signedIn';
  const { page } = usePalette();
  const base = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: page } }), [base, page]);
  return (
    <ThemeProvider value={theme}>
      <ToastProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
        <AccountDeletionWatcher />
      </ToastProvider>
    </ThemeProvider>
  );
}
