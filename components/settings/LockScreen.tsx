import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { BrandGradient, BrandMark } from '@/components/ui/Brand';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

/** Renders above open sheets. iOS cannot present a second `Modal`, so it gets a window-level overlay. */
function TopLayer({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('settings.lock.title')}
      onRequestClose={BackHandler.exitApp}
    >
      {children}
    </Modal>
  );
}

/** Shows only the logo unless `isLocked` is true. */
export function LockScreen({ isLocked, onUnlock }: { isLocked: boolean; onUnlock(): Promise<void> }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <TopLayer>
      <View className="flex-1 bg-hero-middle px-6" style={{ paddingBottom: bottom + 28 }}>
        <StatusBar style="light" />
        <BrandGradient />
        <View className="flex-1 items-center justify-center gap-6">
          <BrandMark size={104} />
          <Text role="heading" variant="title" ink="white" className="text-center">
            {t(isLocked ? 'settings.lock.locked' : 'common.appName')}
          </Text>
        </View>
        {isLocked && (
          <Button
            pill
            variant="hero"
            icon="finger-print-outline"
            label={t('settings.lock.unlock')}
            onPress={onUnlock}
          />
        )}
      </View>
    </TopLayer>
  );
}
