import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { useScrollProps } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useFormat } from '@/components/ui/useFormat';
import { buildTimeline, isMonthHeader, type TimelineItem } from '@/core/expenses/timeline';
import type { Entry } from '@/core/model/rows';
import { useOffline } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { EntryRow } from './EntryRow';

interface Props {
  ledger: Ledger;
  /** Newest first. */
  entries: readonly Entry[];
  emptyState: ReactElement;
  hasFloatingButton?: boolean;
  /** The list scrolls to its start whenever this value changes. */
  scrollResetKey?: string;
}

const getItemKey = (item: TimelineItem) => (isMonthHeader(item) ? item.month : item.id);
const getItemType = (item: TimelineItem) => (isMonthHeader(item) ? 'header' : 'entry');
const isCardBoundary = (neighbour: TimelineItem | undefined) => !neighbour || isMonthHeader(neighbour);

/** A virtualised list of entries by month. Totals are hidden until the complete history has loaded. */
export function EntryList({ ledger, entries, emptyState, hasFloatingButton, scrollResetKey }: Props) {
  const format = useFormat();
  const scrollProps = useScrollProps({ floatingButton: hasFloatingButton });
  const items = useMemo(() => buildTimeline(entries), [entries]);
  const listRef = useRef<FlashListRef<TimelineItem>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  function renderItem({ item, index }: ListRenderItemInfo<TimelineItem>) {
    if (isMonthHeader(item)) {
      const total = ledger.complete ? format.money(item.spentMinor, ledger.group.currency) : undefined;
      return (
        <View className={index === 0 ? '' : 'pt-3'}>
          <Section title={format.month(item.month)} aside={total} />
        </View>
      );
    }
    return (
      <CardSlice first={isCardBoundary(items[index - 1])} last={isCardBoundary(items[index + 1])}>
        <EntryRow isYearHidden ledger={ledger} entry={item} />
      </CardSlice>
    );
  }

  return (
    <List
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListEmptyComponent={ledger.complete ? emptyState : null}
      ListFooterComponent={ledger.complete ? null : LoadingFooter}
      {...scrollProps}
    />
  );
}

function LoadingFooter() {
  const { t } = useTranslation();
  const isOffline = useOffline();
  return (
    <View className="pt-3">
      {isOffline ? (
        <Notice icon="cloud-offline-outline" text={t('balances.statement.incompleteOffline')} />
      ) : (
        <SkeletonRows count={4} />
      )}
    </View>
  );
}
