import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { findParkedExpense, type ParkedExpense } from '@/lib/expenses/parkedExpense';
import { useSession } from '@/lib/session/hooks';

/** Returns the refused change that the route's `fix` parameter names, as it was when the screen opened. */
export function useParkedExpense(): ParkedExpense | undefined {
  const { fix } = useLocalSearchParams<{ fix?: string }>();
  const { outbox } = useSession();
  const [parked] = useState(() => findParkedExpense(outbox.store.getState().items, fix));
  return parked;
}
