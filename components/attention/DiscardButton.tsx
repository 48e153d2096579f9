import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { discardParkedItem, isDiscardedWithDependents } from '@/lib/attention/dependents';
import type { OutboxItem } from '@/lib/outbox/item';
import { useSession } from '@/lib/session/hooks';
import { useOutboxFeedback } from './useOutboxFeedback';

export function DiscardButton({ item, dependentCount: count }: { item: OutboxItem; dependentCount: number }) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const reportWrite = useOutboxFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const isCascading = isDiscardedWithDependents(item);

  async function handleConfirm() {
    await reportWrite(discardParkedItem(outbox, item), t('attention.discarded'));
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        small
        variant="outline"
        className="grow"
        label={t('attention.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="trash-outline"
          title={t('attention.confirm.title')}
          body={t('attention.confirm.body')}
          stops={count > 0 && isCascading ? [t('attention.confirm.alsoDiscarded', { count })] : []}
          stays={count > 0 && !isCascading ? [t('attention.confirm.sentNext', { count })] : []}
          confirmLabel={t('attention.discard')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
