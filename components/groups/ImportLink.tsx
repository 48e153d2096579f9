import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

export function ImportLink({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row
        chevron
        leading={<IconTile name="download-outline" tone="blue" />}
        title={t('groups.form.import')}
        subtitle={t('groups.form.importHint')}
        onPress={onPress}
      />
    </Card>
  );
}
