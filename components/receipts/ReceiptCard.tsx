import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { useToast } from '@/components/ui/Toast';
import { useFormat } from '@/components/ui/useFormat';
import type { Expense } from '@/core/model/expense';
import { ownerOf } from '@/core/people/roster';
import { buildReceiptEdit } from '@/core/receipts/edit';
import { hasReceipt, type ExpenseWithReceipt } from '@/core/receipts/grid';
import { listQueuedPhotos } from '@/lib/receipts/queuedPhotos';
import { useOffline, useOutbox, useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { AttachButton } from './AttachButton';
import { describeReceipt } from './describeReceipt';
import { PhotoPreview } from './PhotoImage';
import { UploadFailure } from './UploadFailure';
import { useCaptureModal } from './useCaptureModal';
import { usePhoto } from './usePhoto';
import { ViewerButton } from './ViewerButton';

/** The receipt in Expense detail. Every member can view it; the expense's owner can attach, replace and remove it. */
export function ReceiptCard({ ledger, expense }: { ledger: Ledger; expense: Expense }) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const checkOutcome = useOutcome();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isOwner = ownerOf(ledger.group, expense)?.id === ledger.me.id;

  async function saveReceiptKey(
    receiptKey: string | null,
    confirmation: 'attached' | 'replaced' | 'removed',
  ) {
    const result = await session.dispatch(buildReceiptEdit(expense, receiptKey));
    if (result.ok) showToast({ text: t(`receipts.${confirmation}`) });
    return result;
  }

  async function removeReceipt() {
    setIsConfirmingRemoval(false);
    checkOutcome(await saveReceiptKey(null, 'removed'));
  }

  const { openCapture, captureModal } = useCaptureModal((localKey) =>
    saveReceiptKey(localKey, expense.receiptKey ? 'replaced' : 'attached'),
  );

  if (!isOwner && !expense.receiptKey) return null;
  return (
    <Section title={t('receipts.title')}>
      {hasReceipt(expense) ? (
        <Card testID="receipt-card">
          <AttachedPhoto expense={expense} currency={ledger.group.currency} />
          {isOwner && <OwnerActions onReplace={openCapture} onRemove={() => setIsConfirmingRemoval(true)} />}
        </Card>
      ) : (
        <AttachButton onPress={openCapture} />
      )}
      {captureModal}
      {isConfirmingRemoval && (
        <ConfirmSheet
          icon="trash-outline"
          title={t('receipts.remove.title')}
          stops={[t('receipts.remove.stops')]}
          stays={[t('receipts.remove.stays')]}
          confirmLabel={t('common.remove')}
          onConfirm={removeReceipt}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Section>
  );
}

function AttachedPhoto({ expense, currency }: { expense: ExpenseWithReceipt; currency: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useOffline();
  const photo = usePhoto(expense.receiptKey);
  const queuedItem = listQueuedPhotos(useOutbox()).find(
    ({ localKey }) => localKey === expense.receiptKey,
  )?.item;
  return (
    <>
      <ViewerButton receipt={describeReceipt(expense, currency, format)}>
        <PhotoPreview showsErrorText photo={photo} className="h-52" />
        {!!photo.uri && (
          <View className="absolute right-2.5 bottom-2.5 size-9 items-center justify-center rounded-full bg-toast">
            <Icon name="expand-outline" size={18} ink="white" />
          </View>
        )}
      </ViewerButton>
      {queuedItem?.refusal === null && (
        <View role="status" className="absolute top-2.5 left-2.5 max-w-[90%]">
          <Pill
            tone="warn"
            icon="cloud-upload-outline"
            label={t(isOffline ? 'receipts.upload.waiting' : 'receipts.upload.uploading')}
          />
        </View>
      )}
      {queuedItem?.refusal && (
        <View className="px-2.5 pt-2.5">
          <UploadFailure itemId={queuedItem.id} />
        </View>
      )}
    </>
  );
}

function OwnerActions({ onReplace, onRemove }: { onReplace(): void; onRemove(): void }) {
  const { t } = useTranslation();
  const shared = { small: true, variant: 'plain', className: 'flex-auto' } as const;
  return (
    <View className="flex-row items-center p-1">
      <Button
        {...shared}
        icon="camera-outline"
        label={t('receipts.replace')}
        spokenLabel={t('receipts.replaceLabel')}
        onPress={onReplace}
      />
      <View className="h-6 w-px bg-line" />
      <Button
        {...shared}
        icon="trash-outline"
        label={t('common.remove')}
        spokenLabel={t('receipts.removeLabel')}
        onPress={onRemove}
      />
    </View>
  );
}
