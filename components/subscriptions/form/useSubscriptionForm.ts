import { useCallback, useState } from 'react';
import { useRefusedItem } from '@/components/common/useRefusedItem';
import { useFormat } from '@/components/ui/useFormat';
import { isGroupCommand } from '@/core/ledger/commands';
import type { Subscription, SubscriptionFields } from '@/core/model/subscription';
import {
  createFormValues,
  filterActiveIds,
  loadFormValues,
  type FormContext,
  type FormValues,
} from '@/core/subscriptions/form';
import type { OutboxItem } from '@/lib/outbox/item';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { useBillingDay } from '../useBillingDay';

interface FormState {
  values: FormValues;
  /** The values that `isDirty` compares against. */
  initialValues: FormValues;
  /** The `updatedAt` that the edit starts from. Undefined for a new subscription. */
  baseUpdatedAt: number | undefined;
  /** The input that a version conflict replaced, until the user restores it. */
  conflictingValues: FormValues | null;
}

/** Returns the add or edit command of `item`, or undefined if it holds another command. */
function getFormCommand(item: OutboxItem | undefined) {
  if (!item || !isGroupCommand(item.command)) return undefined;
  const { command } = item;
  return command.type === 'subscription.add' || command.type === 'subscription.edit' ? command : undefined;
}

/** Holds the state of the add form, or of the edit form for `current`, and dispatches its command. */
export function useSubscriptionForm({ group, me }: Ledger, current: Subscription | undefined) {
  const session = useSession();
  const { locale } = useFormat();
  const today = useBillingDay(group);
  const refusedItem = useRefusedItem();
  const refusedCommand = getFormCommand(refusedItem);
  const [isSaving, setSaving] = useState(false);

  function createLatestState(): FormState {
    const values = current ? loadFormValues(group, current, locale) : createFormValues(group, me.id, today);
    return { values, initialValues: values, baseUpdatedAt: current?.updatedAt, conflictingValues: null };
  }

  const [state, setState] = useState<FormState>(() => {
    if (!refusedCommand) return createLatestState();
    const values = {
      ...loadFormValues(group, refusedCommand.fields, locale),
      backfill: refusedCommand.backfill,
    };
    const baseUpdatedAt = 'baseUpdatedAt' in refusedCommand ? refusedCommand.baseUpdatedAt : undefined;
    return { values, initialValues: values, baseUpdatedAt, conflictingValues: null };
  });

  // A participant can leave the group while the form is open.
  const values = { ...state.values, participantIds: filterActiveIds(group, state.values.participantIds) };
  const context: FormContext = { group, today, current };

  const hasEdits = JSON.stringify(values) !== JSON.stringify(state.initialValues);

  // A newer version can arrive at any time. The form reloads it and retains the user's input.
  if (!isSaving && state.baseUpdatedAt !== current?.updatedAt) {
    const unsavedValues = hasEdits ? values : (state.conflictingValues ?? (refusedCommand ? values : null));
    setState({ ...createLatestState(), conflictingValues: unsavedValues });
  }

  const toggleParticipant = useCallback((participantId: string) => {
    setState((previous) => {
      const selectedIds = previous.values.participantIds;
      const participantIds = selectedIds.includes(participantId)
        ? selectedIds.filter((id) => id !== participantId)
        : [...selectedIds, participantId];
      return { ...previous, values: { ...previous.values, participantIds } };
    });
  }, []);

  async function saveSubscription(input: { fields: SubscriptionFields; backfill: boolean }) {
    const { baseUpdatedAt } = state;
    const subscriptionId = current?.id ?? refusedCommand?.subscriptionId ?? session.newId();
    const command = { ...input, groupId: group.id, subscriptionId };
    setSaving(true);
    const result = await session.dispatch(
      baseUpdatedAt === undefined
        ? { type: 'subscription.add', ...command }
        : { type: 'subscription.edit', ...command, baseUpdatedAt },
      { replaces: refusedCommand && refusedItem?.id },
    );
    if (!result.ok) setSaving(false);
    return result;
  }

  return {
    values,
    context,
    saveSubscription,
    toggleParticipant,
    isDirty: hasEdits || state.conflictingValues !== null,
    hasConflict: state.conflictingValues !== null,
    updateValues: (patch: Partial<FormValues>) =>
      setState((previous) => ({ ...previous, values: { ...previous.values, ...patch } })),
    restoreConflictingValues: () =>
      setState({ ...state, values: state.conflictingValues ?? values, conflictingValues: null }),
  };
}

export type SubscriptionFormState = ReturnType<typeof useSubscriptionForm>;
