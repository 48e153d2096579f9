import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/ui/useFormat';
import { getMonthlyTotals } from '@/core/subscriptions/costs';
import type { Ledger } from '@/lib/sync/ledger';

/** Returns the formatted monthly total, share and saving of `ledgers`, one entry per currency. */
export function useMonthlyFigures(ledgers: readonly Ledger[]) {
  const { t } = useTranslation();
  const format = useFormat();
  return getMonthlyTotals(ledgers).map(({ currency, totalMinor, shareMinor, savingMinor }) => ({
    currency,
    figures: [
      { label: t('subscriptions.figures.perMonth'), value: format.money(totalMinor, currency) },
      { label: t('subscriptions.figures.yourShare'), value: format.money(shareMinor, currency) },
      { label: t('subscriptions.figures.youSave'), value: format.money(savingMinor, currency) },
    ],
  }));
}
