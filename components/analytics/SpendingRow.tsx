import { useTranslation } from 'react-i18next';
import { EntryRow } from '@/components/expenses/EntryRow';
import { useFormat } from '@/components/ui/useFormat';
import type { SpendingItem } from '@/core/analytics/spending';
import { getSpentMinor } from '@/core/expenses/timeline';
import { preventLineBreaks } from '@/core/text';
import type { LedgerScope } from './useScope';

/** An expense row whose main amount is the one that the charts count on the basis of `scope`. */
export function SpendingRow({ scope, item }: { scope: LedgerScope; item: SpendingItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { expense, amountMinor } = item;
  const ledger = scope.ledgers.find(({ group }) => group.id === expense.groupId);
  if (!ledger) return null;

  const groupTexts = scope.ledgers.length > 1 && {
    subtitle: `${ledger.group.name} · ${preventLineBreaks(format.day(expense.date, 'short'))}`,
  };
  const shareTexts = scope.basis === 'share' && {
    value: format.money(amountMinor, scope.currency),
    status: t('analytics.list.ofTotal', { amount: format.money(getSpentMinor(expense), scope.currency) }),
  };
  return <EntryRow isYearHidden ledger={ledger} entry={expense} {...groupTexts} {...shareTexts} />;
}
