import { useTranslation } from 'react-i18next';
import { useOutcome } from '@/components/common/useOutcome';
import { useReopenedBalanceWarnings } from '@/components/common/useReopenedBalanceWarnings';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useToast } from '@/components/ui/Toast';
import type { Expense } from '@/core/model/expense';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

interface Props {
  ledger: Ledger;
  expense: Expense;
  ownerName: string;
  onClose(): void;
}

/** Asks the owner of `expense` to delete it. */
export function RemovalRequestSheet({ ledger, expense, ownerName: name, onClose }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const checkOutcome = useOutcome();
  const getWarnings = useReopenedBalanceWarnings(ledger);

  async function sendRequest() {
    const result = await session.dispatch({
      type: 'suggestion.send',
      groupId: expense.groupId,
      suggestionId: session.newId(),
      proposal: { kind: 'removeExpense', targetId: expense.id, baseUpdatedAt: expense.updatedAt },
    });
    onClose();
    if (checkOutcome(result)) showToast({ text: t('expenses.removalRequest.done', { name }) });
  }

  return (
    <ConfirmSheet
      icon="chatbubble-ellipses-outline"
      destructive={false}
      title={t('expenses.removalRequest.title', { name })}
      body={t('expenses.removalRequest.body', { name })}
      stops={getWarnings({ before: expense })}
      confirmLabel={t('expenses.removalRequest.confirm')}
      onConfirm={sendRequest}
      onClose={onClose}
    />
  );
}
