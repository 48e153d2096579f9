import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CommandSheet } from '@/components/common/CommandSheet';
import { getBalancesPath } from '@/components/common/routes';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { isSettled } from '@/core/balances/nets';
import { useOffline, useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

interface Props {
  ledger: Ledger;
  onClose(): void;
}

export function DeleteGroupSheet({ ledger, onClose }: Props) {
  const { t } = useTranslation();
  const { group } = ledger;

  if (!isSettled(group)) {
    return (
      <ConfirmSheet
        destructive={false}
        icon="swap-horizontal-outline"
        title={t('groups.delete.unsettledTitle')}
        body={t('groups.delete.unsettledBody')}
        confirmLabel={t('groups.delete.seeBalances')}
        onConfirm={() => {
          onClose();
          router.dismissTo(getBalancesPath(group.id));
        }}
        onClose={onClose}
      />
    );
  }

  return (
    <EraseGroupSheet
      ledger={ledger}
      commandType="group.delete"
      title={t('groups.delete.title', { group: group.name })}
      body={t('groups.delete.body')}
      confirmLabel={t('groups.delete.action')}
      onClose={onClose}
    />
  );
}

interface EraseProps extends Props {
  commandType: 'group.delete' | 'person.leave';
  title: string;
  body: string;
  confirmLabel: string;
}

/** Confirms a command that erases the group. It bypasses the outbox, so it is disabled until the group is synced. */
export function EraseGroupSheet({
  ledger: { group, pendingActivity },
  commandType,
  ...sheetProps
}: EraseProps) {
  const { t } = useTranslation();
  const { dispatchOnline, outbox } = useSession();
  const isOffline = useOffline();
  const isBlocked = isOffline || pendingActivity.length > 0;
  const refusedCount = useStore(
    outbox.store,
    ({ items }) => items.filter(({ groupId, refusal }) => groupId === group.id && refusal).length,
  );

  function openRefusedChanges() {
    sheetProps.onClose();
    router.navigate('/attention');
  }

  return (
    <CommandSheet
      {...sheetProps}
      icon="trash-outline"
      stops={[t('groups.delete.erases')]}
      stays={[t('groups.delete.cardsStay')]}
      disabled={isBlocked}
      successText={t('groups.delete.done', { group: group.name })}
      onSubmit={() => dispatchOnline({ type: commandType, groupId: group.id })}
      onSuccess={() => router.dismissTo('/')}
    >
      {isBlocked && (
        <Notice
          icon="cloud-offline-outline"
          text={isOffline ? t('refusals.offline') : t('groups.delete.unsynced')}
        >
          {refusedCount > 0 && (
            <Button
              small
              variant="outline"
              label={t('common.attention', { count: refusedCount })}
              onPress={openRefusedChanges}
            />
          )}
        </Notice>
      )}
    </CommandSheet>
  );
}
