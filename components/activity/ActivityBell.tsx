import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { countUnread } from '@/lib/activity/feed';
import type { Stop } from '@/lib/clock';
import { useLedgers, useSession } from '@/lib/session/hooks';

/** Keeps the disk and network reads out of start-up and out of the transition back to Home. */
const SYNC_DELAY_MS = 600;

export function ActivityBell() {
  const { t } = useTranslation();
  const { activity, clock } = useSession();
  const ledgers = useLedgers();
  const unreadCount = useStore(activity.store, ({ timelines }) => countUnread(ledgers, timelines));

  useFocusEffect(
    useCallback(() => {
      let stopSync: Stop | undefined;
      const cancelTimer = clock.after(SYNC_DELAY_MS, () => (stopSync = activity.startSync()));
      return () => {
        cancelTimer();
        stopSync?.();
      };
    }, [activity, clock]),
  );

  return (
    <IconButton
      icon="notifications-outline"
      badge={unreadCount}
      label={unreadCount > 0 ? t('activity.bellUnread', { count: unreadCount }) : t('activity.title')}
      onPress={() => router.push('/activity')}
    />
  );
}
