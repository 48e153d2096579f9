import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { openPaywall } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import type { ParkedItem, Remedy } from '@/lib/attention/remedies';
import { useSession } from '@/lib/session/hooks';
import { useOutboxFeedback } from './useOutboxFeedback';

const LABEL_KEYS = {
  upgrade: 'attention.seePro',
  fix: 'attention.fix',
  rename: 'attention.fix',
  view: 'attention.view',
  retry: 'common.retry',
  retryUpload: 'common.retry',
  saveWithoutPhoto: 'receipts.upload.saveWithoutPhoto',
} as const satisfies Record<Remedy['kind'], string>;

interface Props {
  item: ParkedItem;
  remedy: Remedy;
  isPrimary: boolean;
  onRename(): void;
}

export function RemedyButton({ item, remedy, isPrimary, onRename }: Props) {
  const { t } = useTranslation();
  const { outbox, receipts } = useSession();
  const reportWrite = useOutboxFeedback();

  function handlePress() {
    switch (remedy.kind) {
      case 'upgrade':
        return openPaywall(item.refusal.gate);
      case 'fix':
      case 'view':
        return router.push(remedy.path);
      case 'rename':
        return onRename();
      case 'retry':
        return reportWrite(outbox.retry(item.id), t('attention.retrying'));
      case 'retryUpload':
        return reportWrite(receipts.retryUpload(item.id), t('attention.retrying'));
      case 'saveWithoutPhoto':
        return reportWrite(receipts.saveWithoutPhoto(item.id), t('attention.retrying'));
    }
  }

  return (
    <Button
      small
      variant={isPrimary ? 'primary' : 'tinted'}
      className="grow"
      label={t(LABEL_KEYS[remedy.kind])}
      onPress={handlePress}
    />
  );
}
