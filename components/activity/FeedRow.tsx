import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { getActivityPath, type RowReference } from '@/core/activity/path';
import type { FeedEntry } from '@/lib/activity/feed';
import { EntrySummary } from './EntrySummary';

export const FeedRow = memo(function FeedRow(props: FeedEntry & { isUnread: boolean }) {
  const { activity, ledger, isUnread } = props;
  const format = useFormat();
  const isRowDeleted = ({ kind, id }: RowReference) => 'deleted' in (ledger.source.row(kind, id) ?? {});
  return (
    <Touch onPress={() => router.push(getActivityPath(activity, isRowDeleted))}>
      <EntrySummary {...props} caption={`${ledger.group.name} · ${format.time(activity.at)}`} isPreview />
      {isUnread && <View className="absolute top-0 bottom-0 left-0 w-1 bg-fill" />}
    </Touch>
  );
});
