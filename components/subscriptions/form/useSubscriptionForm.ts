import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useFormat } from '@/components/ui/useFormat';
import { isGroupCommand } from '@/core/ledger/commands';
import type { Subscription, SubscriptionFields } from '@/core/model/subscription';
import {
  createFormValues,
  filterActiveIds,
  toFormValues,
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

/** Returns the refused add or edit command with outbox id `itemId`, or undefined. */
function findRefusedCommand(items: readonly OutboxItem[], itemId: string | undefined) {
  const item = items.find(({ id }) => id === itemId);
  if (!item?.refusal || !isGroupCommand(item.command)) return undefined;
  const { command } = item;
  if (command.type !== 'subscription.add' && command.type !== 'subscription.edit') return undefined;
  return { itemId: item.id, command };
}

const createFormState = (values: FormValues, baseUpdatedAt: number | undefined): FormState => ({
  values,
  initialValues: values,
  baseUpdatedAt,
  conflictingValues: null,
});

/** Holds the state of the add form, or of the edit form for `current`, and dispatches its command. */
export function useSubscriptionForm({ group, me }: Ledger, current: Subscription | undefined) {
  const session = useSession();
  const { locale } = useFormat();
  const today = useBillingDay(group);
  const { fix } = useLocalSearchParams<{ fix?: string }>();
  const [refused] = useState(() => findRefusedCommand(session.outbox.store.getState().items, fix));

  const createLatestState = () =>
    createFormState(
      current ? toFormValues(group, current, locale) : createFormValues(group, me.id, today),
      current?.updatedAt,
    );

  const [state, setState] = useState<FormState>(() => {
    if (!refused) return createLatestState();
    const { command } = refused;
    const queuedValues = { ...toFormValues(group, command.fields, locale), backfill: command.backfill };
    const isStale = command.type === 'subscription.edit' && command.baseUpdatedAt !== current?.updatedAt;
    return isStale
      ? { ...createLatestState(), conflictingValues: queuedValues }
      : createFormState(queuedValues, current?.updatedAt);
  });

  // A participant can leave the group while the form is open.
  const values = { ...state.values, participantIds: filterActiveIds(group, state.values.participantIds) };
  const context: FormContext = { group, today, current };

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
    const subscriptionId = current?.id ?? refused?.command.subscriptionId ?? session.newId();
    const command = { ...input, groupId: group.id, subscriptionId };
    const result = await session.dispatch(
      baseUpdatedAt === undefined
        ? { type: 'subscription.add', ...command }
        : { type: 'subscription.edit', ...command, baseUpdatedAt },
      { replaces: refused?.itemId },
    );
    if (!result.ok && result.error.code === 'conflict')
      setState({ ...createLatestState(), conflictingValues: values });
    return result;
  }

  return {
    values,
    context,
    saveSubscription,
    toggleParticipant,
    isDirty:
      JSON.stringify(values) !== JSON.stringify(state.initialValues) || state.conflictingValues !== null,
    hasConflict: state.conflictingValues !== null,
    updateValues: (patch: Partial<FormValues>) =>
      setState((previous) => ({ ...previous, values: { ...previous.values, ...patch } })),
    restoreConflictingValues: () =>
      setState({ ...state, values: state.conflictingValues ?? values, conflictingValues: null }),
  };
}

export type SubscriptionFormState = ReturnType<typeof useSubscriptionForm>;
