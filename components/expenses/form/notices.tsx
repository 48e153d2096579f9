import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { FREE_LIMITS } from '@/core/plans/plan';
import { usePlan } from '@/lib/session/hooks';

const QUOTA_WARNING_THRESHOLD = 5;

/** Warns a free account that has at most `QUOTA_WARNING_THRESHOLD` expenses left this month. */
export function QuotaNotice() {
  const { t } = useTranslation();
  const { pro, expenses: usedCount } = usePlan();
  const remainingCount = FREE_LIMITS.expenses - usedCount;
  if (pro || remainingCount <= 0 || remainingCount > QUOTA_WARNING_THRESHOLD) return null;
  return <Notice tone="warn" text={t('expenseForm.quotaLeft', { count: remainingCount })} />;
}

export function DeletedNotice() {
  const { t } = useTranslation();
  return <Notice tone="bad" icon="trash-outline" text={t('expenseForm.deleted.body')} />;
}

export function SuggestionNotice({ ownerName }: { ownerName: string }) {
  const { t } = useTranslation();
  return <Notice tone="blue" text={t('expenseForm.suggestion.hint', { name: ownerName })} />;
}
