import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictNotice } from '@/components/common/ConflictNotice';
import { Missing } from '@/components/common/Missing';
import { useOutcome } from '@/components/common/useOutcome';
import { useRefusedItem } from '@/components/common/useRefusedItem';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/components/ui/Toast';
import type { GroupCommand } from '@/core/ledger/commands';
import type { Expense, ExpenseFields } from '@/core/model/expense';
import { getParkedExpense, type ParkedExpense } from '@/lib/expenses/parkedExpense';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { DeleteExpenseSheet } from '../DeleteExpenseSheet';
import { useExpenseOwner } from '../useExpenseOwner';
import { useRouteExpense } from '../useRouteExpense';
import { ExpenseForm } from './ExpenseForm';
import { NewExpenseScreen } from './NewExpenseScreen';
import { DeletedNotice, SuggestionNotice } from './notices';
import { useExpenseEdit } from './useExpenseEdit';

/** Edits the reader's own expense, or suggests a change to someone else's. */
export function EditExpenseScreen({ ledger }: { ledger: Ledger }) {
  const { current, lastKnown } = useRouteExpense(ledger);
  const parked = getParkedExpense(useRefusedItem());
  if (lastKnown)
    return (
      <EditExpenseForm
        key={lastKnown.id}
        ledger={ledger}
        expense={lastKnown}
        isDeleted={!current}
        parked={parked}
      />
    );
  return parked && ledger.complete ? (
    <NewExpenseScreen ledger={ledger} />
  ) : (
    <Missing loading={!ledger.complete} />
  );
}

interface Props {
  ledger: Ledger;
  expense: Expense;
  /** The expense was deleted while the form was open, so saving adds a new one. */
  isDeleted: boolean;
  parked: ParkedExpense | undefined;
}

function EditExpenseForm({ ledger, expense, isDeleted, parked }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const checkOutcome = useOutcome();
  const owner = useExpenseOwner(ledger, expense);
  const { form, base, ...edit } = useExpenseEdit(ledger, expense, parked);
  const [newId] = useState(session.newId);
  const [deleteStep, setDeleteStep] = useState<'idle' | 'confirming' | 'done'>('idle');
  const isDeletedElsewhere = isDeleted && deleteStep === 'idle';
  const isSuggestion = !owner.isMe && !isDeleted;
  const hasChanges = form.isDirty || isDeleted || parked !== undefined;

  function buildCommand(fields: ExpenseFields): GroupCommand {
    const { groupId, id: expenseId, updatedAt: baseUpdatedAt } = base;
    if (isDeleted) {
      // The photo of a deleted expense is erased with it.
      const receiptKey = fields.receiptKey === base.receiptKey ? null : fields.receiptKey;
      return { type: 'expense.add', groupId, expenseId: newId, fields: { ...fields, receiptKey } };
    }
    if (!isSuggestion) return { type: 'expense.edit', groupId, expenseId, baseUpdatedAt, fields };
    return {
      type: 'suggestion.send',
      groupId,
      suggestionId: newId,
      proposal: {
        kind: 'editExpense',
        targetId: expenseId,
        baseUpdatedAt,
        fields: { ...fields, receiptKey: null },
      },
    };
  }

  async function saveExpense(fields: ExpenseFields) {
    if (!hasChanges) return form.returnToGroup();
    const result = await session.dispatch(buildCommand(fields), { replaces: parked?.itemId });
    if (!result.ok && result.error.code === 'conflict') return edit.reloadAfterConflict(expense);
    if (!checkOutcome(result)) return;
    if (!isSuggestion) return form.returnToGroup();
    showToast({ text: t('expenseForm.suggestion.sent', { name: owner.name }) });
    form.guard.leave();
  }

  function handleDeleted() {
    setDeleteStep('done');
    form.returnToGroup();
  }

  function renderNotice() {
    if (isDeletedElsewhere) return <DeletedNotice />;
    if (edit.hasConflict) return <ConflictNotice onRestore={edit.restoreUnsavedChanges} />;
    return isSuggestion && <SuggestionNotice ownerName={owner.name} />;
  }

  const entryKind = form.values.isRefund ? 'refund' : 'expense';
  const kind = isSuggestion ? 'suggestion' : entryKind;
  return (
    <>
      <ExpenseForm
        ledger={ledger}
        form={form}
        stored={isDeleted ? undefined : base}
        title={t(`expenseForm.${kind}.edit`)}
        saveLabel={t(`expenseForm.${kind}.save`)}
        isSaveDisabled={isSuggestion && !hasChanges}
        canAttachReceipt={!isSuggestion}
        notice={renderNotice()}
        actions={
          owner.isMe &&
          !isDeletedElsewhere && (
            <IconButton
              icon="trash-outline"
              label={t('common.delete')}
              onPress={() => setDeleteStep('confirming')}
            />
          )
        }
        onSave={saveExpense}
      />
      {deleteStep === 'confirming' && (
        <DeleteExpenseSheet
          ledger={ledger}
          expense={expense}
          onClose={() => setDeleteStep('idle')}
          onDeleted={handleDeleted}
        />
      )}
    </>
  );
}
