import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/lib/session/hooks';
import { AttachButton } from './AttachButton';
import { PhotoPreview } from './PhotoImage';
import { useCaptureModal } from './useCaptureModal';
import { usePhoto } from './usePhoto';
import { ViewerButton } from './ViewerButton';

interface Props {
  receiptKey: string | null;
  onChange(receiptKey: string | null): void;
}

/** The receipt in the expense form: the attach button, or a thumbnail with Replace and Remove. */
export function ReceiptField({ receiptKey, onChange }: Props) {
  const { t } = useTranslation();
  const { receipts } = useSession();

  function changePhoto(nextKey: string | null) {
    onChange(nextKey);
    if (receiptKey) receipts.discardUnsavedPhoto(receiptKey);
  }

  const { openCapture, captureModal } = useCaptureModal(changePhoto);

  return (
    <>
      {receiptKey ? (
        <Card testID="receipt-field" className="flex-row items-center gap-1 pr-1.5">
          <Thumbnail receiptKey={receiptKey} />
          <IconButton
            icon="camera-outline"
            variant="tinted"
            label={t('receipts.replaceLabel')}
            onPress={openCapture}
          />
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('receipts.removeLabel')}
            onPress={() => changePhoto(null)}
          />
        </Card>
      ) : (
        <AttachButton onPress={openCapture} />
      )}
      {captureModal}
    </>
  );
}

function Thumbnail({ receiptKey }: { receiptKey: string }) {
  const { t } = useTranslation();
  const photo = usePhoto(receiptKey);
  return (
    <ViewerButton receipt={{ receiptKey }} className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5">
      <PhotoPreview photo={photo} className="h-14 w-11 rounded-pill" />
      <View className="flex-1">
        <Text variant="row">{t('receipts.title')}</Text>
        <Text variant="caption" ink="muted">
          {t(photo.error ? `receipts.loadError.${photo.error}` : 'receipts.viewHint')}
        </Text>
      </View>
    </ViewerButton>
  );
}
