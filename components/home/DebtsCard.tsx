import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openSettleUp } from '@/components/common/routes';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FittedAmount } from '@/components/ui/FittedAmount';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import type { Transfer } from '@/core/balances/transfers';
import type { Ledger } from '@/lib/sync/ledger';

const COLLAPSED_ROW_COUNT = 2;

/** The suggested payments that the user has to make, across groups. The card overlaps the header. */
export function DebtsCard({ ledgers }: { ledgers: readonly Ledger[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const debts = ledgers.flatMap((ledger) =>
    ledger.group.transfers
      .filter(({ from }) => from === ledger.me.id)
      .map((transfer) => ({ ledger, transfer })),
  );
  const visibleDebts = isExpanded ? debts : debts.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = debts.length - visibleDebts.length;

  return (
    <View className="-mt-7 rounded-card bg-card shadow-md">
      <Card divided>
        {debts.length === 0 && (
          <Row leading={<IconTile name="checkmark" tone="good" />} title={t('home.noDebts')} />
        )}
        {visibleDebts.map(({ ledger, transfer }) => (
          <DebtRow key={transfer.to} ledger={ledger} transfer={transfer} />
        ))}
        {hiddenCount > 0 && (
          <Button
            small
            variant="plain"
            label={t('home.moreDebts', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </View>
  );
}

function DebtRow({ ledger, transfer }: { ledger: Ledger; transfer: Transfer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const { group } = ledger;
  const { to, amountMinor } = transfer;
  const name = people.name(to);
  return (
    <View className="flex-row items-center gap-3 px-3.5 py-2.5">
      <Avatar person={people.get(to)} />
      <View className="flex-1">
        <Text variant="row" numberOfLines={2}>
          {t('home.debt', { name })}
        </Text>
        <FittedAmount amount={format.money(amountMinor, group.currency)} preferredSize={17} ink="bad" />
        <Text variant="caption" ink="muted" numberOfLines={1}>
          {group.name}
        </Text>
      </View>
      <Button
        small
        variant="tinted"
        label={t('home.settle')}
        spokenLabel={t('home.settleWith', { name, group: group.name })}
        onPress={() => openSettleUp(group.id, transfer)}
      />
    </View>
  );
}
