import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { EMPTY_TIMELINE } from '@/core/activity/timeline';
import { getScopeKey } from '@/lib/activity/cache';
import { listFeedEntries } from '@/lib/activity/feed';
import { useOffline, useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { EntrySummary } from './EntrySummary';
import { ShowOlderButton } from './ShowOlderButton';

/** The "History" section of the expense, settlement or subscription `subjectId`. */
export function EntryHistory({ ledger, subjectId }: { ledger: Ledger; subjectId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { activity } = useSession();
  const isOffline = useOffline();
  const groupId = ledger.group.id;
  useFocusEffect(
    useCallback(() => activity.startSync({ groupId, subjectId }), [activity, groupId, subjectId]),
  );

  // Until the history has loaded, the cached timeline of the group supplies its recent entries.
  const history = useStore(activity.store, ({ timelines }) => timelines[getScopeKey({ groupId, subjectId })]);
  const groupTimeline = useStore(activity.store, ({ timelines }) => timelines[groupId]);
  const entries = listFeedEntries([ledger], [history ?? groupTimeline ?? EMPTY_TIMELINE]).filter(
    (entry) => entry.activity.subjectId === subjectId,
  );
  const isLoaded =
    history !== undefined || entries.some((entry) => entry.activity.event.type.endsWith('.added'));
  if (isLoaded && entries.length === 0) return null;

  return (
    <Section title={t('activity.history')}>
      {entries.length === 0 && !isOffline ? (
        <SkeletonRows count={1} />
      ) : (
        <Card divided>
          {entries.map((entry) => (
            <EntrySummary key={entry.activity.id} {...entry} caption={format.moment(entry.activity.at)} />
          ))}
          {!isLoaded && isOffline && (
            <Text variant="caption" ink="muted" className="p-3.5">
              {t('activity.historyOffline')}
            </Text>
          )}
        </Card>
      )}
      {history?.hasOlder && <ShowOlderButton scopes={[{ groupId, subjectId }]} />}
    </Section>
  );
}
