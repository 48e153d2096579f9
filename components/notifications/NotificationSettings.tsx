import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ToggleRow } from '@/components/ui/Toggle';
import type { Tone } from '@/components/ui/tones';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/core/model/user';
import { useSession, useUser } from '@/lib/session/hooks';
import { EnableButton } from './EnableButton';

const KIND_ICONS: Record<NotificationKind, { name: IconName; tone: Tone }> = {
  expenses: { name: 'receipt-outline', tone: 'coral' },
  settlements: { name: 'swap-horizontal-outline', tone: 'good' },
  subscriptions: { name: 'repeat-outline', tone: 'accent' },
  reminders: { name: 'notifications-outline', tone: 'warn' },
  suggestions: { name: 'chatbubble-ellipses-outline', tone: 'blue' },
};

/** The "Notifications" section of Settings. The permission is per device and the toggles are per account. */
export function NotificationSettings() {
  const { t } = useTranslation();
  const { notifications } = useSession();
  const { status } = useStore(notifications.store);
  const toggles = useUser().notifications;
  const checkOutcome = useOutcome();

  if (status === 'unavailable') {
    return (
      <Section title={t('push.title')}>
        <Notice tone="accent" icon="notifications-off-outline" text={t('push.status.unavailable')} />
      </Section>
    );
  }
  return (
    <Section title={t('push.title')}>
      <Card divided>
        {status === 'undetermined' && (
          <Row
            leading={<IconTile name="notifications-off-outline" tone="muted" />}
            title={t('push.status.undetermined')}
            trailing={<EnableButton />}
          />
        )}
        {status === 'denied' && (
          <View className="p-2">
            <Notice icon="notifications-off-outline" text={t('push.status.denied')}>
              <Button small variant="outline" label={t('common.openSettings')} onPress={openSettings} />
            </Notice>
          </View>
        )}
        {NOTIFICATION_KINDS.map((kind) => (
          <ToggleRow
            key={kind}
            leading={<IconTile {...KIND_ICONS[kind]} />}
            title={t(`push.kinds.${kind}.title`)}
            subtitle={t(`push.kinds.${kind}.hint`)}
            on={toggles[kind]}
            onChange={(isEnabled) => void notifications.setKindEnabled(kind, isEnabled).then(checkOutcome)}
          />
        ))}
      </Card>
    </Section>
  );
}
