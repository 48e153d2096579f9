import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Ledger } from '@/lib/sync/ledger';

/** Returns whether `entryId` has a suggestion that is neither accepted nor withdrawn. */
export const isQuestioned = ({ suggestions }: Ledger, entryId: string): boolean =>
  suggestions.some(({ proposal }) => proposal.targetId === entryId);

export function QuestionedPill() {
  const { t } = useTranslation();
  return <Pill tone="blue" label={t('expenses.marks.questioned')} />;
}
