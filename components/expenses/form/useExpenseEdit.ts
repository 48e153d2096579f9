import { useState } from 'react';
import { getChangedValues, loadQueuedValues, loadValues, type FormValues } from '@/core/expenses/form/values';
import type { Expense, ExpenseFields } from '@/core/model/expense';
import { ownerOf } from '@/core/people/roster';
import { findOwnSuggestion } from '@/core/suggestions/review';
import { getParkedFields, type ParkedExpense } from '@/lib/expenses/parkedExpense';
import type { Ledger } from '@/lib/sync/ledger';
import { useExpenseForm } from './useExpenseForm';

/** Returns the edit that the reader has already suggested for this version of `expense`, which a new one replaces. */
function findSuggestedFields(ledger: Ledger, expense: Expense): ExpenseFields | undefined {
  if (ownerOf(ledger.group, expense)?.id === ledger.me.id) return undefined;
  const proposal = findOwnSuggestion(ledger, expense.id)?.proposal;
  return proposal?.kind === 'editExpense' && proposal.baseUpdatedAt === expense.updatedAt
    ? proposal.fields
    : undefined;
}

/** Adds versioning to the form: the version that the edit is based on, and the inputs that a conflict displaced. */
export function useExpenseEdit(ledger: Ledger, expense: Expense, parked: ParkedExpense | undefined) {
  const [base, setBase] = useState(expense);
  const isParkedCurrent = parked?.baseUpdatedAt === expense.updatedAt;

  const form = useExpenseForm(ledger, (context) =>
    isParkedCurrent
      ? loadQueuedValues(getParkedFields(parked, expense.receiptKey), parked.currency, context)
      : loadValues(findSuggestedFields(ledger, expense) ?? expense, context),
  );

  const [unsavedChanges, setUnsavedChanges] = useState<Partial<FormValues> | null>(() => {
    if (!parked || isParkedCurrent) return null;
    const baseValues = loadValues(parked.baseFields ?? expense, form.context);
    return getChangedValues(baseValues, loadValues(parked.fields, form.context));
  });

  function reloadAfterConflict(latest: Expense) {
    setUnsavedChanges({
      ...unsavedChanges,
      ...getChangedValues(loadValues(base, form.context), form.values),
    });
    setBase(latest);
    form.resetValues(loadValues(latest, form.context));
  }

  /** Applies only the inputs that were changed, so the rest of the newer version is kept. */
  function restoreUnsavedChanges() {
    form.patchValues(unsavedChanges ?? {});
    setUnsavedChanges(null);
  }

  return { form, base, hasConflict: unsavedChanges !== null, reloadAfterConflict, restoreUnsavedChanges };
}
