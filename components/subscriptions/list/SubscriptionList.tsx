import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useScrollProps } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/components/ui/useFormat';
import { SORT_ORDERS, sortSubscriptions, type SortOrder } from '@/core/subscriptions/sorting';
import { getStatus, type SubscriptionStatus } from '@/core/subscriptions/state';
import { usePreference, useRuntime } from '@/lib/app/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { SubscriptionCard } from './SubscriptionCard';

interface Props {
  ledgers: readonly Ledger[];
  status: SubscriptionStatus;
  /** Replaces the group's name as the section title. */
  sectionTitle?: string;
  header?: ReactElement;
  footer?: ReactElement | null;
  floatingButton?: boolean;
}

/** Renders the subscriptions of `ledgers` that have `status`, in one sorted section per group. */
export function SubscriptionList({ ledgers, status, sectionTitle, header, footer, floatingButton }: Props) {
  const { t } = useTranslation();
  const { today } = useFormat();
  const scrollProps = useScrollProps({ floatingButton });
  const { preferences } = useRuntime();
  const sortOrder = usePreference('subscriptionSort');
  const [isSortSheetOpen, setSortSheetOpen] = useState(false);

  const items = ledgers.flatMap((ledger) =>
    sortSubscriptions(
      ledger.subscriptions.filter((subscription) => getStatus(subscription, today) === status),
      sortOrder,
    ).map((subscription, index) => ({ ledger, subscription, isFirstInGroup: index === 0 })),
  );
  const sortControl = {
    aside: t(`subscriptions.sort.${sortOrder}`),
    asideIcon: 'swap-vertical' as const,
    onPress: () => setSortSheetOpen(true),
  };
  const emptyKey = status === 'active' ? 'noneActive' : 'nonePaused';

  return (
    <>
      <List
        key={status}
        {...scrollProps}
        data={items}
        keyExtractor={({ subscription }) => subscription.id}
        renderItem={({ item: { ledger, subscription, isFirstInGroup }, index }) => (
          <View className="pb-2.5">
            {isFirstInGroup && (
              <Section title={sectionTitle ?? ledger.group.name} {...(index === 0 && sortControl)} />
            )}
            <SubscriptionCard ledger={ledger} subscription={subscription} />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <EmptyState
            icon="pause-circle-outline"
            title={t(`subscriptions.${emptyKey}.title`)}
            hint={t(`subscriptions.${emptyKey}.hint`)}
          />
        }
      />
      {isSortSheetOpen && (
        <OptionSheet<SortOrder>
          title={t('subscriptions.sort.title')}
          options={SORT_ORDERS.map((id) => ({ id, title: t(`subscriptions.sort.${id}`) }))}
          selected={sortOrder}
          onSelect={(subscriptionSort) => preferences.setState({ subscriptionSort })}
          onClose={() => setSortSheetOpen(false)}
        />
      )}
    </>
  );
}
