import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { CameraGate } from '@/components/camera/CameraGate';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/palette';
import { Touch } from '@/components/ui/Touch';
import { SideAction } from './SideAction';
import type { PhotoDraft } from './usePhotoDraft';

/** The viewfinder with its shutter, and the gallery beside it or, without the permission, instead of it. */
export function CameraStep({ draft }: { draft: PhotoDraft }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);

  function handleShutterPress() {
    if (cameraRef.current) void draft.takePhoto(cameraRef.current);
  }

  return (
    <CameraGate
      deniedHint={t('receipts.capture.deniedHint')}
      alternative={
        <Button
          variant="outline"
          icon="images-outline"
          label={t('receipts.capture.gallery')}
          onPress={draft.pickPhoto}
        />
      }
    >
      <Viewfinder
        ref={cameraRef}
        shape="portrait"
        hint={t(draft.isBusy ? 'receipts.capture.preparing' : 'receipts.capture.hint')}
        onCameraReady={() => setIsCameraReady(true)}
      />
      <View className="flex-row items-center">
        <SideAction
          icon="images-outline"
          label={t('receipts.capture.galleryShort')}
          spokenLabel={t('receipts.capture.gallery')}
          disabled={draft.isBusy}
          onPress={draft.pickPhoto}
        />
        <Touch
          aria-label={t('receipts.capture.takePhoto')}
          disabled={!isCameraReady || draft.isBusy}
          onPress={handleShutterPress}
          className="size-20 rounded-full border-[3px] border-fill p-1"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-fill">
            {draft.isBusy ? (
              <ActivityIndicator aria-hidden color={palette.white} />
            ) : (
              <Icon name="camera-outline" size={28} ink="white" />
            )}
          </View>
        </Touch>
        <View className="flex-1" />
      </View>
    </CameraGate>
  );
}
