import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/common/Missing';
import { useOutcome } from '@/components/common/useOutcome';
import { useRefusedItem } from '@/components/common/useRefusedItem';
import {
  createBlankValues,
  loadCopiedValues,
  loadQueuedValues,
  type FormContext,
} from '@/core/expenses/form/values';
import type { Expense, ExpenseFields } from '@/core/model/expense';
import { getParkedExpense, getParkedFields } from '@/lib/expenses/parkedExpense';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { ExpenseForm } from './ExpenseForm';
import { DeletedNotice, QuotaNotice } from './notices';
import { useExpenseForm } from './useExpenseForm';

/** Adds an expense. The route's `copy`, `fix` or `receipt` parameter prefills it. */
export function NewExpenseScreen({ ledger }: { ledger: Ledger }) {
  const { copy, receipt } = useLocalSearchParams<{ copy?: string; receipt?: string }>();
  const source = copy ? ledger.expenses.find(({ id }) => id === copy) : undefined;
  if (copy && !source && !ledger.complete) return <Missing loading />;
  return (
    <NewExpenseForm key={ledger.group.id} ledger={ledger} source={source} receiptKey={receipt ?? null} />
  );
}

interface Props {
  ledger: Ledger;
  /** The expense to duplicate. */
  source: Expense | undefined;
  receiptKey: string | null;
}

function NewExpenseForm({ ledger, source, receiptKey }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const checkOutcome = useOutcome();
  const parked = getParkedExpense(useRefusedItem());
  const groupId = ledger.group.id;
  // Queued commands may refer to a parked expense, so its fix keeps the id.
  const [expenseId] = useState(() => parked?.newExpenseId ?? session.newId());

  function createInitialValues(context: FormContext) {
    if (parked) return loadQueuedValues(getParkedFields(parked, null), parked.currency, context);
    if (source) return loadCopiedValues(source, context);
    return { ...createBlankValues(context, session.habits.usualSplits.getState()[groupId]), receiptKey };
  }

  const form = useExpenseForm(ledger, createInitialValues, { hasUnsavedPrefill: receiptKey !== null });

  async function saveExpense(fields: ExpenseFields) {
    const result = await session.dispatch(
      { type: 'expense.add', groupId, expenseId, fields },
      { replaces: parked?.itemId },
    );
    if (checkOutcome(result)) form.returnToGroup();
  }

  const kind = form.values.isRefund ? 'refund' : 'expense';
  return (
    <ExpenseForm
      canAttachReceipt
      isReceiptPinned={receiptKey !== null}
      ledger={ledger}
      form={form}
      title={t(`expenseForm.${kind}.add`)}
      saveLabel={t(`expenseForm.${kind}.save`)}
      notice={parked && !parked.newExpenseId ? <DeletedNotice /> : <QuotaNotice />}
      onSave={saveExpense}
    />
  );
}
