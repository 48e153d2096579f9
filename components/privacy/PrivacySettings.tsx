import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { DownloadDataRow } from './DownloadDataRow';

export function PrivacySettings() {
  const { t } = useTranslation();
  return (
    <Section title={t('privacy.title')}>
      <Card divided>
        <Row
          leading={<IconTile name="shield-checkmark-outline" tone="good" />}
          title={t('auth.privacy.link')}
          chevron
          onPress={() => router.navigate('/privacy')}
        />
        <DownloadDataRow />
      </Card>
    </Section>
  );
}
