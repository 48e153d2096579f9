import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useIdentity, useRuntime } from '@/lib/app/hooks';

/** The target of an invite link. It stores the code and closes; `PendingInvite` opens the code after sign-in. */
export function InviteLinkScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { preferences } = useRuntime();
  const isSignedIn = useIdentity().status === 'signedIn';

  useFocusEffect(
    useCallback(() => {
      preferences.setState({ pendingInvite: code });
      if (router.canGoBack()) router.back();
      else router.replace(isSignedIn ? '/' : '/sign-in');
    }, [preferences, code, isSignedIn]),
  );

  return null;
}
