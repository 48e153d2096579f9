import { CameraView, type CameraViewProps } from 'expo-camera';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CameraSurface } from './CameraSurface';
import { FrameGuide, type FrameShape } from './FrameGuide';
import { TorchButton } from './TorchButton';

interface Props extends Pick<
  CameraViewProps,
  'barcodeScannerSettings' | 'onBarcodeScanned' | 'onCameraReady'
> {
  shape: FrameShape;
  /** One line of instruction under the frame guide. */
  hint: string;
  ref?: Ref<CameraView>;
}

/** The back camera's preview with a frame guide and a torch. Render it inside `CameraGate`; it fills its parent. */
export function Viewfinder({ shape, hint, ...cameraProps }: Props) {
  const { t } = useTranslation();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);

  if (hasMountError) {
    return (
      <CameraSurface>
        <Icon name="videocam-off-outline" size={36} ink="white" />
        <Text role="alert" ink="white" className="px-8 pt-3 text-center">
          {t('receipts.camera.mountError')}
        </Text>
      </CameraSurface>
    );
  }

  return (
    <CameraSurface>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        onMountError={() => setHasMountError(true)}
        style={StyleSheet.absoluteFill}
        {...cameraProps}
      />
      <FrameGuide shape={shape} />
      <View className="absolute top-3 right-3">
        <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
      </View>
      <View className="absolute bottom-3 max-w-[90%] rounded-field bg-toast px-3 py-1.5">
        <Text variant="caption" ink="white" className="text-center">
          {hint}
        </Text>
      </View>
    </CameraSurface>
  );
}
