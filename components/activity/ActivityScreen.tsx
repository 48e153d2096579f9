import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AwaitingSuggestions } from '@/components/suggestions/AwaitingSuggestions';
import { Button } from '@/components/ui/Button';
import { CardSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen, useScrollProps } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useFormat } from '@/components/ui/useFormat';
import type { ActivityTopic } from '@/core/activity/topic';
import { useLedgers, useOffline } from '@/lib/session/hooks';
import { FeedHeader } from './FeedHeader';
import { FeedRow } from './FeedRow';
import { ShowOlderButton } from './ShowOlderButton';
import { useFeed, type FeedItem } from './useFeed';

function FeedListItem({ item }: { item: FeedItem }) {
  const format = useFormat();
  if (item.type === 'day') return <Section title={format.nearDay(item.key)} />;
  return (
    <View className={item.isLast ? 'pb-3' : ''}>
      <CardSlice first={item.isFirst} last={item.isLast}>
        <FeedRow {...item.entry} isUnread={item.isUnread} />
      </CardSlice>
    </View>
  );
}

function EmptyFeed({ isLoading, isFiltered }: { isLoading: boolean; isFiltered: boolean }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  if (isLoading && !isOffline) return <SkeletonRows count={5} />;
  if (isLoading)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warn"
        title={t('activity.offline.title')}
        hint={t('activity.offline.hint')}
      />
    );
  if (isFiltered)
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('activity.noMatches.title')}
        hint={t('activity.noMatches.hint')}
      />
    );
  return (
    <EmptyState
      icon="notifications-outline"
      title={t('activity.empty.title')}
      hint={t('activity.empty.hint')}
    >
      <Button label={t('common.missing.home')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

export function ActivityScreen() {
  const scrollProps = useScrollProps();
  const allLedgers = useLedgers();
  const [topic, setTopic] = useState<ActivityTopic | null>(null);
  const [groupId, setGroupId] = useState<string | null>(null);
  const selectedLedger = allLedgers.find(({ group }) => group.id === groupId);
  const ledgers = useMemo(
    () => (selectedLedger ? [selectedLedger] : allLedgers),
    [selectedLedger, allLedgers],
  );
  const { items, isLoading, hasOlder } = useFeed(ledgers, topic);
  const isOffline = useOffline();

  return (
    <Screen>
      <FeedHeader
        group={selectedLedger?.group}
        topic={topic}
        onGroupChange={setGroupId}
        onTopicChange={setTopic}
      />
      <List
        {...scrollProps}
        key={`${groupId}/${topic}`}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <FeedListItem item={item} />}
        ListHeaderComponent={topic === null ? <AwaitingSuggestions ledgers={ledgers} /> : null}
        ListEmptyComponent={<EmptyFeed isLoading={isLoading} isFiltered={topic !== null} />}
        ListFooterComponent={
          <>
            {isLoading && !isOffline && items.length > 0 && <SkeletonRows count={3} />}
            {hasOlder && <ShowOlderButton scopes={ledgers.map(({ group }) => ({ groupId: group.id }))} />}
          </>
        }
      />
    </Screen>
  );
}
