import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useFormat } from '@/components/ui/useFormat';
import type { BillingState } from '@/core/model/subscription';
import { listUnbilledDays, resumeBilling, skipNextCycle } from '@/core/subscriptions/state';
import { ACTION_ICONS, type ActionName, type SubscriptionActionProps } from './useSubscriptionActions';

/** Asks to confirm `actions.requestedAction`, and lists its consequences. */
export function ActionSheet({ ledger, subscription, actions }: SubscriptionActionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { requestedAction, billedState, today, ownerName } = actions;
  if (!requestedAction) return null;

  const { name } = subscription;
  const amount = format.money(subscription.amountMinor, ledger.group.currency);
  const describeNextBill = ({ active, nextDue }: BillingState) =>
    active
      ? t('subscriptions.effects.nextBill', { amount, day: format.day(nextDue) })
      : t('subscriptions.effects.lastBill');

  function listEffects(action: ActionName): { stops: string[]; stays: string[] } {
    const pastExpensesStay = t('subscriptions.effects.pastStay');
    switch (action) {
      case 'pause':
        return {
          stops: [t('subscriptions.effects.noneUntilResumed'), t('subscriptions.effects.pausedNeverBilled')],
          stays: [pastExpensesStay, t('subscriptions.effects.providerUnchanged')],
        };
      case 'resume':
        return {
          stops: [t('subscriptions.effects.pausedNeverBilled')],
          stays: [describeNextBill(resumeBilling(billedState, today))],
        };
      case 'skip':
        return {
          stops: [t('subscriptions.effects.noneOnDay', { day: format.day(billedState.nextDue) })],
          stays: [describeNextBill(skipNextCycle(billedState))],
        };
      case 'leave':
        return {
          stops: [t('subscriptions.effects.leftOut', { name: ownerName })],
          stays: [t('subscriptions.effects.stillIn'), pastExpensesStay],
        };
      case 'delete':
        return {
          stops: [t('subscriptions.effects.noneEver'), t('subscriptions.effects.permanent')],
          stays: [pastExpensesStay, t('subscriptions.effects.providerUnchanged')],
        };
    }
  }

  const { stops, stays } = listEffects(requestedAction);
  const dueCount = listUnbilledDays(subscription, today).length;
  return (
    <ConfirmSheet
      icon={ACTION_ICONS[requestedAction]}
      destructive={requestedAction === 'delete'}
      title={t(`subscriptions.actions.${requestedAction}.question`, { name })}
      stops={stops}
      stays={dueCount > 0 ? [t('subscriptions.effects.dueFirst', { count: dueCount }), ...stays] : stays}
      confirmLabel={t(`subscriptions.actions.${requestedAction}.confirm`)}
      onConfirm={() => actions.confirmAction(requestedAction)}
      onClose={actions.cancelAction}
    />
  );
}
