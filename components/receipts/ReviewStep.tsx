import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CameraSurface } from '@/components/camera/CameraSurface';
import { Button } from '@/components/ui/Button';
import { toDataUri } from '@/lib/receipts/dataUri';
import type { ProcessedPhoto } from '@/lib/receipts/processing';
import { PhotoImage } from './PhotoImage';
import type { PhotoDraft } from './usePhotoDraft';

/** Shows `photo` exactly as it will be stored. */
export function ReviewStep({ draft, photo }: { draft: PhotoDraft; photo: ProcessedPhoto }) {
  const { t } = useTranslation();
  const uri = useMemo(() => toDataUri(photo.jpeg), [photo]);
  const secondary = { variant: 'outline', className: 'flex-auto', disabled: draft.isBusy } as const;
  return (
    <>
      <CameraSurface>
        <PhotoImage uri={uri} contentFit="contain" />
      </CameraSurface>
      <View className="gap-2">
        <View className="flex-row gap-2">
          <Button
            {...secondary}
            icon="camera-outline"
            label={t('receipts.capture.retake')}
            onPress={draft.clearPhoto}
          />
          <Button
            {...secondary}
            icon="refresh-outline"
            label={t('receipts.capture.rotate')}
            onPress={() => draft.rotatePhoto(photo)}
          />
        </View>
        <Button
          icon="checkmark"
          label={t('receipts.capture.usePhoto')}
          disabled={draft.isBusy}
          onPress={() => draft.attachPhoto(photo)}
        />
      </View>
    </>
  );
}
