import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import type { Day } from '@/core/days/day';
import { useServices } from '@/lib/app/hooks';
import { useSession } from '@/lib/session/hooks';
import { FullScreenModal } from './FullScreenModal';
import { ERROR_ICONS } from './PhotoImage';
import { usePhoto, type Photo } from './usePhoto';
import type { SwipeDirection } from './useZoomGestures';
import { ZoomablePhoto } from './ZoomablePhoto';

/** Only `receiptKey` is known while the expense is still a form. */
export interface ViewedReceipt {
  receiptKey: string;
  title?: string;
  subtitle?: string;
  date?: Day;
}

interface Props {
  receipt: ViewedReceipt;
  footer?: ReactNode;
  /** Called with 1 for a swipe to the next receipt and -1 for the previous one. */
  onPage?(step: number): void;
  onClose(): void;
}

/** A receipt full screen, with zoom and share. A downward swipe closes it. */
export function ReceiptViewer({ receipt, footer, onPage, onClose }: Props) {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { sharing } = useServices();
  const { photos, resolveKey } = useSession().receipts;
  const { top, bottom } = useSafeAreaInsets();
  const { receiptKey, title = t('receipts.title'), subtitle, date = today } = receipt;
  const photo = usePhoto(receiptKey);
  const [hasShareError, setHasShareError] = useState(false);

  async function sharePhoto() {
    setHasShareError(false);
    const bytes = await photos.loadJpeg(resolveKey(receiptKey));
    await sharing.shareFile({ name: `${t('receipts.fileName')}-${date}.jpg`, mimeType: 'image/jpeg', bytes });
  }

  function handleSwipe(direction: SwipeDirection) {
    if (direction === 'down') onClose();
    else onPage?.(direction === 'left' ? 1 : -1);
  }

  return (
    <FullScreenModal label={title} onClose={onClose}>
      <View
        testID="receipt-viewer"
        className="flex-1 gap-3"
        style={{ paddingTop: top + 12, paddingBottom: Math.max(bottom, 14) }}
      >
        <View className="flex-row items-center gap-2.5 px-5">
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <View className="flex-1">
            <Text role="heading" variant="heading" ink="white" numberOfLines={1}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" ink="hero-muted" numeric>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            disabled={!photo.uri}
            onPress={() => void sharePhoto().catch(() => setHasShareError(true))}
          />
        </View>
        {hasShareError && (
          <View className="px-4">
            <FieldError ink="hero-bad" text={t('receipts.viewer.shareFailed')} />
          </View>
        )}
        {photo.uri ? (
          <ZoomablePhoto key={receiptKey} uri={photo.uri} onSwipe={handleSwipe} />
        ) : (
          <Placeholder photo={photo} />
        )}
        {footer}
      </View>
    </FullScreenModal>
  );
}

function Placeholder({ photo: { error, retryLoad } }: { photo: Photo }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-3 px-8">
      {error ? (
        <>
          <Icon name={ERROR_ICONS[error]} size={40} ink="hero-muted" />
          <Text role="alert" ink="white" className="text-center">
            {t(`receipts.loadError.${error}`)}
          </Text>
          {error === 'failed' && (
            <Button small variant="hero" label={t('common.retry')} onPress={retryLoad} />
          )}
        </>
      ) : (
        <Spinner size="large" ink="white" />
      )}
    </View>
  );
}
