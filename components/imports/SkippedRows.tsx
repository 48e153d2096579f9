import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { SkippedRow } from '@/core/imports/types';

const MIN_VIRTUALIZED_ROW_COUNT = 10;

function SkippedRowItem({ row, title, reason }: SkippedRow) {
  const { t } = useTranslation();
  const rowLabel = t('imports.skipped.row', { row });
  return (
    <Row title={title || rowLabel} subtitle={t(`imports.skipped.${reason}`)} status={title && rowLabel} />
  );
}

/** The number of `rows` that the import leaves out, and a sheet with the reason for each. */
export function SkippedRows({ rows }: { rows: readonly SkippedRow[] }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rows.length === 0) return null;

  const title = t('imports.skipped.title', { count: rows.length });
  const isVirtualized = rows.length >= MIN_VIRTUALIZED_ROW_COUNT;
  return (
    <Card>
      <Row
        chevron
        leading={<IconTile name="remove-circle-outline" tone="warn" />}
        title={title}
        subtitle={t('imports.skipped.hint')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet tall={isVirtualized} title={title} onClose={() => setIsSheetOpen(false)}>
          {isVirtualized ? (
            <List
              data={rows}
              keyExtractor={({ row }) => String(row)}
              renderItem={({ item }) => <SkippedRowItem {...item} />}
            />
          ) : (
            <Card divided>
              {rows.map((item) => (
                <SkippedRowItem key={item.row} {...item} />
              ))}
            </Card>
          )}
        </Sheet>
      )}
    </Card>
  );
}
