import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/ui/useFormat';
import { findReopenedBalances, type EntryChange } from '@/core/expenses/reopenedBalances';
import type { Ledger } from '@/lib/sync/ledger';
import { usePeople } from './usePeople';

/** Returns a function that gives one sentence for each removed person whom a change gives a balance. */
export function useReopenedBalanceWarnings(ledger: Ledger) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  return (change: EntryChange): string[] =>
    findReopenedBalances(ledger.group, change).map(({ participantId, netMinor }) =>
      t('expenses.relisted.person', {
        name: people.name(participantId),
        amount: format.signed(netMinor, ledger.group.currency),
      }),
    );
}
