import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/lib/session/hooks';

/** Unlike `usePlan`, it causes no render when a saved expense changes the plan's usage counters. */
export function useIsPro(): boolean {
  const { plan } = useSession();
  // `allows` re-evaluates the plan against the clock, which detects an expiry since the last visit.
  useFocusEffect(useCallback(() => void plan.allows('analytics'), [plan]));
  return useStore(plan.store, ({ pro }) => pro);
}
