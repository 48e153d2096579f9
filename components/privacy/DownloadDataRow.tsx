import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { useToast } from '@/components/ui/Toast';
import { useFormat } from '@/components/ui/useFormat';
import { refuse, Refused } from '@/core/refusal';
import { useServices } from '@/lib/app/hooks';
import { fetchDataExport } from '@/lib/privacy/dataExport';
import { useOffline, useSession } from '@/lib/session/hooks';

export function DownloadDataRow() {
  const { t } = useTranslation();
  const { locale, today } = useFormat();
  const { sharing } = useServices();
  const { remote } = useSession();
  const isOffline = useOffline();
  const showToast = useToast();
  const [isDownloading, setIsDownloading] = useState(false);
  const [entryCount, setEntryCount] = useState(0);

  async function shareDataExport() {
    setEntryCount(0);
    setIsDownloading(true);
    try {
      if (isOffline) refuse('offline');
      const dataExport = await fetchDataExport(remote, setEntryCount);
      await sharing.shareFile({
        name: `quotino-${today}.json`,
        mimeType: 'application/json',
        bytes: new TextEncoder().encode(JSON.stringify(dataExport, null, 2)),
      });
    } catch (error) {
      const text =
        error instanceof Refused ? t(`refusals.${error.refusal.code}`) : t('privacy.download.failed');
      showToast({ text, failed: true });
    }
    setIsDownloading(false);
  }

  const rowProps = {
    leading: <IconTile name="download-outline" tone="blue" />,
    title: t('privacy.download.title'),
  };
  if (!isDownloading)
    return <Row {...rowProps} subtitle={t('privacy.download.hint')} onPress={shareDataExport} />;
  return (
    <Row
      {...rowProps}
      subtitle={t('privacy.download.progress', { entryCount: entryCount.toLocaleString(locale) })}
      trailing={<Spinner />}
    />
  );
}
