import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcome, usePlanGate } from '@/components/common/useOutcome';
import { usePeople } from '@/components/common/usePeople';
import type { IconName } from '@/components/ui/Icon';
import { goBack } from '@/components/ui/navigation';
import { useToast } from '@/components/ui/Toast';
import type { Day } from '@/core/days/day';
import type { GroupCommand } from '@/core/ledger/commands';
import { ownerOf } from '@/core/people/roster';
import { hasBillablePeople } from '@/core/subscriptions/billing';
import { advanceBilling, getStatus } from '@/core/subscriptions/state';
import { findOwnSuggestion } from '@/core/suggestions/review';
import { useSession } from '@/lib/session/hooks';
import type { SubscriptionProps } from '../createSubscriptionRoute';
import { useBillingDay } from '../useBillingDay';

export const ACTION_ICONS = {
  resume: 'play-outline',
  skip: 'play-skip-forward-outline',
  pause: 'pause-outline',
  leave: 'exit-outline',
  delete: 'trash-outline',
} satisfies Record<string, IconName>;
export type ActionName = keyof typeof ACTION_ICONS;

/** Returns the actions that the reader can take on `subscription`, and the state of their confirmation sheet. */
export function useSubscriptionActions({ ledger, subscription }: SubscriptionProps) {
  const { t } = useTranslation();
  const session = useSession();
  const people = usePeople(ledger);
  const showToast = useToast();
  const checkOutcome = useOutcome();
  const checkPlan = usePlanGate();
  const today = useBillingDay(ledger.group);
  const [requestedAction, setRequestedAction] = useState<ActionName | null>(null);

  const { group, me } = ledger;
  const { id: subscriptionId, updatedAt: baseUpdatedAt } = subscription;
  const target = { groupId: group.id, subscriptionId, baseUpdatedAt };
  const ownerId = ownerOf(group, subscription)?.id ?? subscription.createdBy;
  const isOwner = ownerId === me.id;
  // Every command first bills the cycles that the daily job has not reached yet.
  const billedState = advanceBilling(subscription, today);

  function listAvailableActions(): ActionName[] {
    const status = getStatus(billedState, today);
    if (!isOwner) {
      const hasRequest = findOwnSuggestion(ledger, subscriptionId) !== undefined;
      return status !== 'ended' && subscription.participantIds.includes(me.id) && !hasRequest
        ? ['leave']
        : [];
    }
    if (status === 'active') return ['skip', 'pause', 'delete'];
    return status === 'paused' && hasBillablePeople(group, subscription) ? ['resume', 'delete'] : ['delete'];
  }

  function buildCommand(action: ActionName): GroupCommand {
    if (action === 'skip') return { type: 'subscription.skip', ...target, day: billedState.nextDue };
    if (action !== 'leave') return { type: `subscription.${action}`, ...target };
    return {
      type: 'suggestion.send',
      groupId: group.id,
      suggestionId: session.newId(),
      proposal: { kind: 'leaveSubscription', targetId: subscriptionId, baseUpdatedAt },
    };
  }

  return {
    isOwner,
    ownerName: people.name(ownerId),
    today,
    billedState,
    availableActions: listAvailableActions(),
    requestedAction,
    requestAction(action: ActionName) {
      if (action !== 'resume' || checkPlan('subscriptions')) setRequestedAction(action);
    },
    cancelAction: () => setRequestedAction(null),
    async confirmAction(action: ActionName) {
      setRequestedAction(null);
      // Navigating first prevents the route from rendering its not-found state for the deleted row.
      if (action === 'delete') goBack();
      if (checkOutcome(await session.dispatch(buildCommand(action))))
        showToast({ text: t(`subscriptions.actions.${action}.done`) });
    },
    async undoSkip(day: Day) {
      checkOutcome(await session.dispatch({ type: 'subscription.unskip', ...target, day }));
    },
  };
}

export type SubscriptionActions = ReturnType<typeof useSubscriptionActions>;

export interface SubscriptionActionProps extends SubscriptionProps {
  actions: SubscriptionActions;
}
