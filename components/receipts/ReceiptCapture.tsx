import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormError } from '@/components/ui/FormError';
import { Hero, HeroBannerContext } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { CameraStep } from './CameraStep';
import { ReviewStep } from './ReviewStep';
import { usePhotoDraft, type AttachHandler } from './usePhotoDraft';

/** Takes or picks a photo, shows it for review and stores it. Used both as a route and inside a modal. */
export function ReceiptCapture({ onAttach, onClose }: { onAttach: AttachHandler; onClose(): void }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const draft = usePhotoDraft(onAttach);
  return (
    <View testID="receipt-capture" className="flex-1 bg-page">
      {/* The banner links to a route, which would open behind the modal. */}
      <HeroBannerContext value={null}>
        <Hero
          nav="none"
          title={t(draft.photo ? 'receipts.capture.reviewTitle' : 'receipts.capture.title')}
          leading={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        />
      </HeroBannerContext>
      <View className="flex-1 gap-3.5 px-3.5 pt-3" style={{ paddingBottom: Math.max(bottom, 14) }}>
        <FormError message={draft.errorText} />
        {draft.photo ? <ReviewStep draft={draft} photo={draft.photo} /> : <CameraStep draft={draft} />}
      </View>
    </View>
  );
}
