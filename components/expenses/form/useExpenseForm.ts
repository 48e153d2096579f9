import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { useFormat } from '@/components/ui/useFormat';
import { updatePortions, type PortionValues } from '@/core/expenses/form/split';
import { getChangedValues, type FormContext, type FormValues } from '@/core/expenses/form/values';
import type { Ledger } from '@/lib/sync/ledger';

export type ExpenseFormState = ReturnType<typeof useExpenseForm>;

/** Holds the expense form's inputs, and guards against leaving while they differ from the initial ones. */
export function useExpenseForm(
  { group, me }: Ledger,
  createInitialValues: (context: FormContext) => FormValues,
  { hasUnsavedPrefill = false } = {},
) {
  const { today, locale } = useFormat();
  const context: FormContext = { group, myId: me.id, today, locale };
  const [initialValues, setInitialValues] = useState(() => createInitialValues(context));
  const [values, setValues] = useState(initialValues);

  const isDirty = Object.keys(getChangedValues(initialValues, values)).length > 0;
  const guard = useLeaveGuard(isDirty || hasUnsavedPrefill);

  const patchValues = useCallback(
    (patch: Partial<FormValues>) => setValues((current) => ({ ...current, ...patch })),
    [],
  );
  const patchPortions = useCallback(
    (participantIds: readonly string[], patch: Partial<PortionValues>) =>
      setValues((current) => ({ ...current, split: updatePortions(current.split, participantIds, patch) })),
    [],
  );

  function resetValues(nextValues: FormValues) {
    setInitialValues(nextValues);
    setValues(nextValues);
  }

  const returnToGroup = () => guard.leave(() => router.dismissTo(`/groups/${group.id}?tab=expenses`));

  return { context, values, isDirty, guard, patchValues, patchPortions, resetValues, returnToGroup };
}
