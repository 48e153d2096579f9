import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useToast } from '@/components/ui/Toast';
import { useFormat } from '@/components/ui/useFormat';
import { buildExportFileName, buildGroupCsv } from '@/core/exports/groupCsv';
import { useServices } from '@/lib/app/hooks';
import type { Ledger } from '@/lib/sync/ledger';

/** Shares the offline copy of the group as CSV. Disabled until `ledger` is complete, so that no entry is missing. */
export function ExportRow({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const { locale, today } = useFormat();
  const { sharing } = useServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareCsv() {
    setIsSharing(true);
    try {
      const csv = buildGroupCsv(ledger, { locale, today, formerMemberName: t('common.formerMember') });
      await sharing.shareFile({
        name: buildExportFileName(ledger.group.name, today),
        mimeType: 'text/csv',
        bytes: new TextEncoder().encode(csv),
      });
    } catch {
      showToast({ text: t('imports.export.failed'), failed: true });
    }
    setIsSharing(false);
  }

  return (
    <Row
      leading={<IconTile name="share-outline" tone="blue" />}
      title={t('imports.export.action')}
      subtitle={t(ledger.complete ? 'imports.export.hint' : 'imports.export.incomplete')}
      disabled={isSharing || !ledger.complete}
      onPress={shareCsv}
    />
  );
}
