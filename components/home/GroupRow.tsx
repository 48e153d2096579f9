import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupTile } from '@/components/common/GroupTile';
import { PendingPill } from '@/components/common/PendingPill';
import { Row } from '@/components/ui/Row';
import { balanceTone } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import { localDay } from '@/core/days/format';
import { getBalanceStatus } from '@/core/groups/positions';
import { activePeople, netOf } from '@/core/people/roster';
import type { Ledger } from '@/lib/sync/ledger';

export const GroupRow = memo(function GroupRow({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { group, me, pendingActivity } = ledger;
  const net = netOf(group, me.id);
  const peopleCount = t('common.people', { count: activePeople(group).length });
  const updatedDay = format.nearDay(localDay(group.updatedAt), { midSentence: true });

  return (
    <Row
      testID={`group-${group.name}`}
      leading={<GroupTile group={group} />}
      title={group.name}
      marks={pendingActivity.length > 0 ? <PendingPill /> : undefined}
      subtitle={`${peopleCount} · ${updatedDay}`}
      value={net === 0 ? undefined : format.signed(net, group.currency)}
      valueInk={balanceTone(net)}
      status={t(`home.status.${getBalanceStatus(net)}`)}
      onPress={() => router.push(`/groups/${group.id}`)}
    />
  );
});
