import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/lib/session/hooks';
import { EnableButton } from './EnableButton';

/** Explains notifications before the system prompt. It is shown from the first group until it is answered. */
export function NotificationPrimer() {
  const { t } = useTranslation();
  const { notifications, ledgers } = useSession();
  const { status } = useStore(notifications.store);
  const { isAnswered } = useStore(notifications.primerStore);
  const hasGroup = useStore(ledgers.store, ({ all }) => all.length > 0);
  if (status !== 'undetermined' || isAnswered || !hasGroup) return null;

  return (
    <Card testID="notification-primer" className="gap-3 p-3.5">
      <View className="flex-row gap-3">
        <IconTile name="notifications-outline" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{t('push.primer.title')}</Text>
          <Text variant="caption" ink="muted">
            {t('push.primer.body')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="outline"
          className="grow"
          label={t('push.primer.dismiss')}
          onPress={notifications.dismissPrimer}
        />
        <EnableButton className="grow" />
      </View>
    </Card>
  );
}
