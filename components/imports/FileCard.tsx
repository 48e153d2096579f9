import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/components/ui/useFormat';
import { unique } from '@/core/collections';
import type { ImportForm } from './useImportForm';

interface Props {
  fileName: string;
  selection: ImportForm['selection'];
  onPickFile(): void;
}

/** The file's name and the date range of the selected entries. */
export function FileCard({ fileName, selection: { firstDay, lastDay }, onPickFile }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dateRange = unique([firstDay, lastDay])
    .flatMap((day) => (day ? format.day(day, 'medium') : []))
    .join(' – ');

  return (
    <Card>
      <Row
        leading={<IconTile name="document-text-outline" tone="blue" />}
        title={fileName}
        subtitle={dateRange}
        trailing={
          <IconButton
            icon="folder-open-outline"
            variant="plain"
            label={t('imports.pick.another')}
            onPress={onPickFile}
          />
        }
      />
    </Card>
  );
}
