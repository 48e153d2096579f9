import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcome } from '@/components/common/useOutcome';
import { useReopenedBalanceWarnings } from '@/components/common/useReopenedBalanceWarnings';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useToast } from '@/components/ui/Toast';
import { fieldsOf, type Expense } from '@/core/model/expense';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

interface Props {
  ledger: Ledger;
  expense: Expense;
  onClose(): void;
  onDeleted(): void;
}

/** Asks for confirmation, deletes `expense`, and offers Undo in a toast. */
export function DeleteExpenseSheet({ ledger, expense, onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const checkOutcome = useOutcome();
  const getWarnings = useReopenedBalanceWarnings(ledger);
  // Computed once: after the delete, the ledger's nets no longer include `expense`.
  const [warnings] = useState(() => getWarnings({ before: expense }));
  const target = { groupId: expense.groupId, expenseId: expense.id };

  async function restoreExpense() {
    const result = await session.dispatch({
      type: 'expense.restore',
      ...target,
      fields: fieldsOf(expense),
      subscriptionId: expense.subscriptionId,
    });
    if (checkOutcome(result)) showToast({ text: t('expenses.delete.restored') });
  }

  async function handleConfirm() {
    const result = await session.dispatch({
      type: 'expense.delete',
      ...target,
      baseUpdatedAt: expense.updatedAt,
    });
    onClose();
    if (!checkOutcome(result)) return;
    showToast({
      text: t('expenses.delete.done'),
      action: { label: t('common.undo'), onPress: restoreExpense },
    });
    onDeleted();
  }

  return (
    <ConfirmSheet
      icon="trash-outline"
      title={t('expenses.delete.title', { title: expense.title })}
      stops={[t('expenses.delete.stops'), ...warnings]}
      stays={[
        t(expense.subscriptionId ? 'expenses.delete.subscriptionStays' : 'expenses.delete.paymentsStay'),
      ]}
      confirmLabel={t('expenses.delete.confirm')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
