import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useServices } from '@/lib/app/hooks';

export type CameraAccess = 'requesting' | 'granted' | 'denied';

/** Requests the camera permission on mount, and reads it again when the app returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { presence } = useServices();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => presence.onForeground(() => void refreshPermission()), [presence, refreshPermission]);

  if (!permission) return 'requesting';
  return permission.granted ? 'granted' : 'denied';
}
