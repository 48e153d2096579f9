import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { resolveScope, type Scope, type ScopeSelection } from '@/core/analytics/scope';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

export type LedgerScope = Scope<Ledger>;

export const isScopeComplete = ({ ledgers }: LedgerScope): boolean =>
  ledgers.every(({ complete }) => complete);

/**
 * Resolves the selection against the ledgers. It subscribes only while the screen is focused, so that a change
 * saved on another screen causes no aggregation or render here.
 */
export function useScope({ groupId, currency, basis }: ScopeSelection) {
  const { store } = useSession().ledgers;
  const [{ all, heard }, setState] = useState(store.getState);

  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe((state) => setState(state));
    }, [store]),
  );

  const scope = useMemo(
    () => resolveScope(all, { groupId, currency, basis }),
    [all, groupId, currency, basis],
  );
  return { scope, hasGroupList: heard };
}
