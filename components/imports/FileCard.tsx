import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/components/ui/useFormat';
import { unique } from '@/core/collections';
import type { SkippedRow } from '@/core/imports/types';
import type { ImportFile } from './useImportFile';
import type { ImportForm } from './useImportForm';

function SkippedRowItem({ row, title, reason }: SkippedRow) {
  const { t } = useTranslation();
  const rowLabel = t('imports.skipped.row', { row });
  return (
    <Row title={title || rowLabel} subtitle={t(`imports.skipped.${reason}`)} status={title && rowLabel} />
  );
}

interface Props {
  file: ImportFile;
  selection: ImportForm['selection'];
  onPickFile(): void;
}

/** The file's name and date range, and the rows that are left out. */
export function FileCard({ file, selection: { firstDay, lastDay }, onPickFile }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { skippedRows } = file.summary;
  const skippedTitle = t('imports.skipped.title', { count: skippedRows.length });
  const dateRange = unique([firstDay, lastDay])
    .flatMap((day) => (day ? format.day(day, 'medium') : []))
    .join(' – ');

  return (
    <>
      <Card divided>
        <Row
          leading={<IconTile name="document-text-outline" tone="blue" />}
          title={file.name}
          subtitle={dateRange}
          trailing={
            <IconButton
              icon="swap-horizontal"
              variant="plain"
              label={t('imports.pick.another')}
              onPress={onPickFile}
            />
          }
        />
        {skippedRows.length > 0 && (
          <Row
            chevron
            leading={<IconTile name="remove-circle-outline" tone="warn" />}
            title={skippedTitle}
            subtitle={t('imports.skipped.hint')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Card>
      {isSheetOpen && (
        <Sheet tall title={skippedTitle} onClose={() => setIsSheetOpen(false)}>
          <List
            data={skippedRows}
            keyExtractor={({ row }) => String(row)}
            renderItem={({ item }) => <SkippedRowItem {...item} />}
          />
        </Sheet>
      )}
    </>
  );
}
