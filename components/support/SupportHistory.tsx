import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import type { SupportTopic } from '@/core/support/requests';
import { useOffline } from '@/lib/session/hooks';
import { useSupportRequests } from '@/lib/support/requests';

const TOPIC_ICONS: Record<SupportTopic, { name: IconName; tone: Tone }> = {
  question: { name: 'help-circle-outline', tone: 'blue' },
  problem: { name: 'bug-outline', tone: 'coral' },
  billing: { name: 'card-outline', tone: 'good' },
  idea: { name: 'bulb-outline', tone: 'warn' },
};

export function SupportHistory() {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useOffline();
  const requests = useSupportRequests();

  if (!requests) {
    return isOffline ? (
      <Notice icon="cloud-offline-outline" text={t('settings.support.offline')} />
    ) : (
      <SkeletonRows count={1} />
    );
  }
  if (requests.length === 0) return null;
  return (
    <Section title={t('settings.support.history')}>
      <Card divided>
        {requests.map(({ id, topic, message, priority, createdAt }) => (
          <View key={id} testID="support-request">
            <Row
              leading={<IconTile {...TOPIC_ICONS[topic]} />}
              title={t(`settings.support.topics.${topic}`)}
              subtitle={format.moment(createdAt)}
              trailing={priority && <Pill tone="warn" icon="flash" label={t('settings.support.priority')} />}
            />
            <Text selectable className="px-3.5 pb-3.5">
              {message}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
