import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/Toast';
import { useSession } from '@/lib/session/hooks';

/** The two ways to continue with the outbox item `itemId` after its photo failed to upload. */
export function UploadFailure({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const { receipts } = useSession();
  const showToast = useToast();
  const showStorageError = () => showToast({ text: t('refusals.storageFailed'), failed: true });
  return (
    <Notice
      tone="bad"
      icon="cloud-offline-outline"
      title={t('receipts.upload.failedTitle')}
      text={t('receipts.upload.failedHint')}
    >
      <Button
        small
        variant="outline"
        className="grow"
        label={t('receipts.upload.saveWithoutPhoto')}
        onPress={() => receipts.saveWithoutPhoto(itemId).catch(showStorageError)}
      />
      <Button
        small
        className="grow"
        label={t('common.retry')}
        onPress={() => receipts.retryUpload(itemId).catch(showStorageError)}
      />
    </Notice>
  );
}
