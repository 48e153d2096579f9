import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/Field';
import { CameraSurface } from './CameraSurface';
import { useCameraAccess } from './useCameraAccess';

interface Props {
  /** Shown if the permission is denied: what the camera is for, and what to do without it. */
  deniedHint: string;
  /** The button that continues without the camera. */
  alternative: ReactNode;
  children: ReactNode;
}

/** Requests the camera permission and renders `children` once it is granted. Fills its parent. */
export function CameraGate({ children, ...deniedProps }: Props) {
  const access = useCameraAccess();
  if (access === 'requesting') return <CameraSurface />;
  return access === 'granted' ? children : <CameraDenied {...deniedProps} />;
}

function CameraDenied({ deniedHint, alternative }: Omit<Props, 'children'>) {
  const { t } = useTranslation();
  const [hasSettingsError, setHasSettingsError] = useState(false);
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow justify-center">
      <EmptyState icon="camera-outline" title={t('receipts.camera.deniedTitle')} hint={deniedHint}>
        <Button
          icon="settings-outline"
          label={t('common.openSettings')}
          onPress={() => openSettings().catch(() => setHasSettingsError(true))}
        />
        {hasSettingsError && <FieldError text={t('receipts.camera.settingsError')} />}
        {alternative}
      </EmptyState>
    </ScrollView>
  );
}
