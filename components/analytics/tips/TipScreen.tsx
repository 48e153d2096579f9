import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openSubscription } from '@/components/common/routes';
import { ServiceTile } from '@/components/common/ServiceTile';
import { describeShare } from '@/components/subscriptions/labels';
import { Button } from '@/components/ui/Button';
import { Card, CardSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { goBack } from '@/components/ui/navigation';
import { Row } from '@/components/ui/Row';
import { Body, Screen, useScrollProps } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useFormat } from '@/components/ui/useFormat';
import { sortNewestFirst, sumSpending, type SpendingItem } from '@/core/analytics/spending';
import { buildInsights } from '@/core/analytics/tips/insights';
import type { JoinedSubscription, Tip } from '@/core/analytics/tips/types';
import { SpendingRow } from '../SpendingRow';
import { useIsPro } from '../useIsPro';
import { isScopeComplete, useScope, type LedgerScope } from '../useScope';
import { useTipParams } from './route';
import { TipRow } from './TipRow';

type TipEntry = SpendingItem | JoinedSubscription;

/** Shows one tip and the expenses or subscriptions that it was computed from. */
export function TipScreen() {
  const { t } = useTranslation();
  const { today } = useFormat();
  const isPro = useIsPro();
  const { tipId, selection, month } = useTipParams();
  const { scope } = useScope(selection);
  const tip = useMemo(
    () => scope && buildInsights(scope, month, today).tips.find(({ id }) => id === tipId),
    [scope, month, today, tipId],
  );
  const isLoading = scope !== undefined && !isScopeComplete(scope);

  return (
    <Screen>
      <Hero title={t('analytics.tips.detailTitle')} />
      {isPro && scope && tip && !isLoading ? (
        <TipEntries tip={tip} scope={scope} />
      ) : (
        <Body>{isLoading ? <SkeletonRows /> : <ExpiredTip />}</Body>
      )}
    </Screen>
  );
}

function ExpiredTip() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bulb-outline"
      title={t('analytics.tips.expired.title')}
      hint={t('analytics.tips.expired.hint')}
    >
      <Button variant="tinted" label={t('common.done')} onPress={goBack} />
    </EmptyState>
  );
}

function listTipEntries(tip: Tip): TipEntry[] {
  if ('items' in tip) return sortNewestFirst(tip.items);
  return tip.kind === 'duplicateService' ? [tip.subject, ...tip.duplicates] : [tip.subject];
}

const getEntryId = (entry: TipEntry): string =>
  'expense' in entry ? entry.expense.id : entry.subscription.id;

function TipEntries({ tip, scope }: { tip: Tip; scope: LedgerScope }) {
  const { t } = useTranslation();
  const format = useFormat();
  const scrollProps = useScrollProps();
  const entries = useMemo(() => listTipEntries(tip), [tip]);

  const header = (
    <View className="gap-3">
      <Card>
        <TipRow tip={tip} currency={scope.currency} />
      </Card>
      {'items' in tip ? (
        <Section
          title={t('analytics.tips.expenseCount', { count: entries.length })}
          aside={format.money(sumSpending(tip.items), scope.currency)}
        />
      ) : (
        <Section title={t('common.tabs.subscriptions')} />
      )}
    </View>
  );

  return (
    <List
      data={entries}
      keyExtractor={getEntryId}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === entries.length - 1}>
          {'expense' in item ? <SpendingRow scope={scope} item={item} /> : <SubscriptionRow {...item} />}
        </CardSlice>
      )}
      {...scrollProps}
    />
  );
}

function SubscriptionRow({ ledger: { group }, subscription, shareMinor }: JoinedSubscription) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      leading={<ServiceTile name={subscription.name} />}
      title={subscription.name}
      subtitle={group.name}
      value={format.money(subscription.amountMinor, group.currency)}
      status={describeShare(shareMinor, group.currency, format, t)}
      onPress={() => openSubscription(group.id, subscription.id)}
    />
  );
}
