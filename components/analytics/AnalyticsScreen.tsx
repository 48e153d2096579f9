import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/lib/session/hooks';
import { ExamplePreview } from './ExamplePreview';
import { ProAnalytics } from './ProAnalytics';

export function AnalyticsScreen() {
  const { plan } = useSession();
  // Selects only `pro`, because the plan's usage counters change with every saved expense.
  const isPro = useStore(plan.store, ({ pro }) => pro);
  // `allows` re-evaluates the plan against the clock, which detects an expiry since the last visit.
  useFocusEffect(useCallback(() => void plan.allows('analytics'), [plan]));
  return <Screen>{isPro ? <ProAnalytics /> : <ExamplePreview />}</Screen>;
}
