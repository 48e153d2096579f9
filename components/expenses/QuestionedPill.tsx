import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

/** Marks an entry that has a suggestion which is neither accepted nor withdrawn. */
export function QuestionedPill() {
  const { t } = useTranslation();
  return <Pill tone="blue" label={t('expenses.marks.questioned')} />;
}
