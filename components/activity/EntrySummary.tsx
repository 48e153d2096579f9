import { View } from 'react-native';
import { PendingPill } from '@/components/common/PendingPill';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { listChanges } from '@/core/activity/changes';
import { getDetail } from '@/core/activity/detail';
import { getHeadline } from '@/core/activity/headline';
import type { FeedEntry } from '@/lib/activity/feed';
import { ChangeList } from './ChangeList';
import { EventTile } from './EventTile';
import { useReader } from './useReader';

interface Props extends FeedEntry {
  /** Where and when it happened. */
  caption: string;
  isUnread?: boolean;
  isPreview?: boolean;
}

/** Who did what, with the before and after values of an edit. */
export function EntrySummary({ activity, ledger, isPending, caption, isUnread, isPreview }: Props) {
  const reader = useReader(ledger);
  const changes = listChanges(activity.event, reader);
  const detail = changes.length === 0 ? getDetail(activity, reader) : '';
  return (
    <View testID="activity-entry" className="gap-2.5 px-3.5 py-3">
      <View className="flex-row gap-3">
        <EventTile event={activity.event} />
        <View className="flex-1 gap-0.5">
          <Text variant="row">{getHeadline(activity, reader)}</Text>
          {detail !== '' && (
            <Text variant="caption" numeric>
              {detail}
            </Text>
          )}
          <View className="flex-row items-center gap-2">
            <Text variant="small" ink="muted" className="flex-1">
              {caption}
            </Text>
            {isPending && <PendingPill />}
            {isUnread && <Pill label={reader.t('activity.unread')} />}
          </View>
        </View>
      </View>
      <ChangeList changes={changes} isPreview={isPreview} />
    </View>
  );
}
