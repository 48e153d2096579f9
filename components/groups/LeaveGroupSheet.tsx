import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CommandSheet } from '@/components/common/CommandSheet';
import { openStatement } from '@/components/common/routes';
import { Button } from '@/components/ui/Button';
import { useFormat } from '@/components/ui/useFormat';
import { getBalanceStatus } from '@/core/groups/positions';
import { isCreator } from '@/core/groups/roles';
import { heirOf } from '@/core/people/membership';
import { netOf } from '@/core/people/roster';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { EraseGroupSheet } from './DeleteGroupSheet';

export function LeaveGroupSheet({ ledger, onClose }: { ledger: Ledger; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dispatch } = useSession();
  const { group, me } = ledger;
  const successor = heirOf(group, me);
  const net = netOf(group, me.id);
  const amount = format.money(Math.abs(net), group.currency);
  const title = t('groups.leave.title', { group: group.name });

  function handleSettlePress() {
    onClose();
    openStatement(group.id, me.id);
  }

  if (!successor) {
    return (
      <EraseGroupSheet
        ledger={ledger}
        commandType="person.leave"
        title={title}
        body={t(`groups.leave.lastMember.${getBalanceStatus(net)}`, { amount })}
        confirmLabel={t('groups.leave.confirmLast')}
        onClose={onClose}
      />
    );
  }

  return (
    <CommandSheet
      icon="exit-outline"
      title={title}
      body={t(`groups.leave.${getBalanceStatus(net)}`, { amount })}
      stops={[t('groups.leave.losesAccess'), t('groups.leave.releases')]}
      stays={[
        t('groups.leave.entriesStay', { name: successor.name }),
        ...(isCreator(group, me) ? [t('groups.leave.successor', { name: successor.name })] : []),
      ]}
      confirmLabel={t('groups.leave.action')}
      successText={t('groups.leave.done', { group: group.name })}
      onSubmit={() => dispatch({ type: 'person.leave', groupId: group.id })}
      onSuccess={() => router.dismissTo('/')}
      onClose={onClose}
    >
      {net !== 0 && (
        <Button variant="outline" label={t('groups.leave.settleFirst')} onPress={handleSettlePress} />
      )}
    </CommandSheet>
  );
}
