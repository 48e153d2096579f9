import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/components/ui/useFormat';
import { hasBillablePeople } from '@/core/subscriptions/billing';
import { getRestorableDay, getStatus } from '@/core/subscriptions/state';
import { openEditForm } from '../navigation';
import type { SubscriptionActionProps } from './useSubscriptionActions';

/** Explains a skipped cycle, a pause or an end, with the owner's way to reverse it. */
export function StatusNotice({ ledger, subscription, actions }: SubscriptionActionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = getStatus(subscription, actions.today);
  const skippedDay = getRestorableDay(subscription, actions.today);
  const renderOwnerButton = (label: string, onPress: () => unknown) =>
    actions.isOwner && <Button small variant="outline" label={label} onPress={onPress} />;
  const editButton = renderOwnerButton(t('subscriptions.edit'), () =>
    openEditForm(ledger.group.id, subscription.id),
  );

  if (skippedDay) {
    return (
      <Notice
        tone="blue"
        icon="play-skip-forward-outline"
        text={t('subscriptions.notices.skipped', { day: format.day(skippedDay) })}
      >
        {renderOwnerButton(t('subscriptions.notices.undoSkip'), () => actions.undoSkip(skippedDay))}
      </Notice>
    );
  }
  if (status === 'active') return null;
  if (status === 'ended' && subscription.endDate) {
    return (
      <Notice
        tone="blue"
        icon="flag-outline"
        text={t('subscriptions.notices.ended', { day: format.day(subscription.endDate, 'long') })}
      >
        {editButton}
      </Notice>
    );
  }
  if (!hasBillablePeople(ledger.group, subscription)) {
    const reason = subscription.participantIds.length === 0 ? 'noParticipants' : 'payerLeft';
    return (
      <Notice icon="pause-circle-outline" text={t(`subscriptions.notices.${reason}`)}>
        {editButton}
      </Notice>
    );
  }
  return (
    <Notice icon="pause-circle-outline" text={t('subscriptions.notices.paused')}>
      {renderOwnerButton(t('subscriptions.actions.resume.confirm'), () => actions.requestAction('resume'))}
    </Notice>
  );
}
