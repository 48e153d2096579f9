import { Stack } from 'expo-router';
import { createContext, use, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useIdentity } from '@/lib/app/hooks';

/** State that the signed-out screens pass to each other. It is kept out of route parameters and off the disk. */
interface AuthFlow {
  /** The address typed on the sign-in screen. */
  email: string;
  /** Set while "wrong address" deletes the user, so that sign-up opens next with this name. */
  restartName: string | null;
}

const AuthFlowContext = createContext<StoreApi<AuthFlow> | null>(null);

export function useAuthFlow(): StoreApi<AuthFlow> {
  const flow = use(AuthFlowContext);
  if (!flow) throw new Error('useAuthFlow must be called inside AuthNavigator.');
  return flow;
}

export function AuthNavigator() {
  const isUnverified = useIdentity().status === 'unverified';
  const [flow] = useState(() => createStore<AuthFlow>(() => ({ email: '', restartName: null })));
  return (
    <AuthFlowContext value={flow}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={!isUnverified}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="magic-link" />
          <Stack.Screen name="forgot-password" />
        </Stack.Protected>
        <Stack.Protected guard={isUnverified}>
          <Stack.Screen name="verify-email" />
        </Stack.Protected>
      </Stack>
    </AuthFlowContext>
  );
}
