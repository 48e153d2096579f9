import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/ui/useFormat';
import { localDay } from '@/core/days/format';
import { usePlan } from '@/lib/session/hooks';

/** Returns the text that names the end of the paid period, or undefined on the free plan. */
export function usePaidUntilText(): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const { pro, proUntil } = usePlan();
  if (!pro || proUntil === null) return undefined;
  return t('paywall.active.paidUntil', { day: format.day(localDay(proUntil), 'medium') });
}
