import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/app/hooks';
import { useSession } from '@/lib/session/hooks';

/** Configures the display of notifications and opens the entry of a tapped one. Renders nothing. */
export function NotificationWatcher() {
  const { t } = useTranslation();
  const { push, notifier } = useServices();
  const { notifications } = useSession();
  const channelName = t('push.channel');

  useEffect(() => {
    if (push) notifier.configureDisplay(channelName).catch(console.error);
  }, [push, notifier, channelName]);

  useEffect(() => push && notifications.onTap((path) => router.push(path)), [push, notifications]);

  return null;
}
