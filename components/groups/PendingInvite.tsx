import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { usePreference, useRuntime } from '@/lib/app/hooks';

/** Opens the join screen for the code that `InviteLinkScreen` stored, once that screen has been dismissed. */
export function PendingInvite() {
  const { preferences } = useRuntime();
  const code = usePreference('pendingInvite');
  const isFocused = useIsFocused();

  useEffect(() => {
    if (code === null || !isFocused) return;
    preferences.setState({ pendingInvite: null });
    router.push({ pathname: '/join', params: { code } });
  }, [preferences, code, isFocused]);

  return null;
}
