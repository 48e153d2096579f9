import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import type { Ledger } from '@/lib/sync/ledger';

/** Returns the expense that the route names. If it is deleted while the screen is open, `lastKnown` keeps it. */
export function useRouteExpense({ expenses }: Ledger) {
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  const current = useMemo(() => expenses.find(({ id }) => id === expenseId), [expenses, expenseId]);
  const [lastKnown, setLastKnown] = useState(current);
  if (current && current !== lastKnown) setLastKnown(current);
  return { current, lastKnown: lastKnown?.id === expenseId ? lastKnown : undefined };
}
