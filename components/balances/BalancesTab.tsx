import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openPaymentForm } from '@/components/common/routes';
import { Button } from '@/components/ui/Button';
import { CardSlice } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { useScrollProps } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { isSettled } from '@/core/balances/nets';
import type { Group } from '@/core/model/group';
import { listedPeople } from '@/core/people/roster';
import type { Ledger } from '@/lib/sync/ledger';
import { AllSettledCard } from './AllSettledCard';
import { buildBalancesItems, type BalancesItem } from './listItems';
import { NetRow } from './NetRow';
import { SettleAllFooter } from './SettleAllFooter';
import { TransferRow } from './TransferRow';
import { TransfersHeading } from './TransfersHeading';

const hasHistory = ({ heads }: Group) => heads.expenses > 0 || heads.settlements > 0;

/** Renders from the group document alone, so its cost does not depend on the number of expenses. */
export function BalancesTab({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const { group, me } = ledger;
  const items = useMemo(() => buildBalancesItems(group, me.id), [group, me.id]);
  const maxNetMinor = Math.max(0, ...Object.values(group.nets).map(Math.abs));

  const [hasShownDebts, setHasShownDebts] = useState(false);
  if (!isSettled(group) && !hasShownDebts) setHasShownDebts(true);

  function renderItem({ item }: { item: BalancesItem }) {
    switch (item.type) {
      case 'netsHeading':
        return <Section title={t('balances.netBalances')} />;
      case 'transfersHeading':
        return <TransfersHeading ledger={ledger} />;
      case 'net':
        return (
          <CardSlice {...item.position}>
            <NetRow ledger={ledger} person={item.person} maxNetMinor={maxNetMinor} />
          </CardSlice>
        );
      case 'transfer':
        return (
          <CardSlice {...item.position}>
            <TransferRow ledger={ledger} transfer={item.transfer} />
          </CardSlice>
        );
    }
  }

  return (
    <View className="flex-1">
      <List
        {...scrollProps}
        // Remounting scrolls to the top, where the all-settled card appears.
        key={isSettled(group) ? 'settled' : 'unsettled'}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={
          isSettled(group) && hasHistory(group) ? <AllSettledCard shouldCelebrate={hasShownDebts} /> : null
        }
        ListFooterComponent={<ListFooter group={group} />}
      />
      <SettleAllFooter ledger={ledger} />
    </View>
  );
}

function ListFooter({ group }: { group: Group }) {
  const { t } = useTranslation();
  const transferCount = group.transfers.length;
  return (
    <View className="items-center px-4 pt-3">
      {transferCount > 0 && (
        <Text variant="caption" ink="muted" className="text-center">
          {t('balances.transferCount', { count: transferCount })}
        </Text>
      )}
      <Text variant="caption" ink="muted" className="text-center">
        {t(hasHistory(group) ? 'balances.tapHint' : 'balances.emptyHint')}
      </Text>
      {listedPeople(group).length > 1 && (
        <Button
          small
          variant="plain"
          icon="swap-horizontal"
          label={t('balances.recordPayment')}
          onPress={() => openPaymentForm(group.id)}
          className="mt-1"
        />
      )}
    </View>
  );
}
