import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/ui/useFormat';

export type TotalFormatter = (totalMinor: number) => string;

/** Returns a formatter for totals in `currency`, which marks them as provisional unless `isComplete`. */
export function useTotalFormatter(currency: string, isComplete: boolean): TotalFormatter {
  const { t } = useTranslation();
  const format = useFormat();
  return (totalMinor) => {
    const amount = format.money(totalMinor, currency);
    return isComplete ? amount : t('analytics.partialAmount', { amount });
  };
}
