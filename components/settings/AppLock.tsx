import { useEffect, useEffectEvent, useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard, View } from 'react-native';
import { SheetsDeferredContext } from '@/components/ui/Sheet';
import { usePreference, useServices } from '@/lib/app/hooks';
import { createLockState, reduceLockState } from '@/lib/auth/appLock';
import { LockScreen } from './LockScreen';

/**
 * If `appLockEnabled` is set, covers `children` while the app is locked or outside the foreground. They stay
 * mounted, so an open form keeps its values.
 */
export function AppLock({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const isEnabled = usePreference('appLockEnabled');
  const [{ isLocked, isForeground }, dispatch] = useReducer(reduceLockState, isEnabled, createLockState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      dispatch({ type: 'appStateChanged', appState, now: Date.now(), isEnabled }),
    );
    return () => subscription.remove();
  }, [isEnabled]);

  useEffect(() => {
    if (!isEnabled) return;
    void biometrics.setAppSwitcherProtection(true);
    return () => void biometrics.setAppSwitcherProtection(false);
  }, [biometrics, isEnabled]);

  async function unlockApp() {
    Keyboard.dismiss();
    // Without a device passcode the prompt can never succeed. Removing the passcode itself requires it.
    const isAuthenticated =
      !(await biometrics.isAvailable()) || (await biometrics.authenticate(t('settings.lock.prompt')));
    if (isAuthenticated) dispatch({ type: 'authenticated' });
  }

  const handleLocked = useEffectEvent(unlockApp);
  useEffect(() => {
    if (isLocked) void handleLocked();
  }, [isLocked]);

  const isCovered = isEnabled && (isLocked || !isForeground);
  return (
    <>
      {/* The overlay is presented asynchronously, so the content is also transparent from the first frame. */}
      <View aria-hidden={isCovered} collapsable={false} className={`flex-1 ${isCovered ? 'opacity-0' : ''}`}>
        <SheetsDeferredContext value={isCovered}>{children}</SheetsDeferredContext>
      </View>
      {isCovered && <LockScreen isLocked={isLocked} onUnlock={unlockApp} />}
    </>
  );
}
