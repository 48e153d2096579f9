import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InviteNotice } from '@/components/auth/InviteNotice';
import { ScreenExit, useCloseScreen } from '@/components/auth/navigation';
import { BrandTile } from '@/components/ui/Brand';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { usePreference, useRuntime } from '@/lib/app/hooks';
import { TutorialPager } from './TutorialPager';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { preferences } = useRuntime();
  const closeScreen = useCloseScreen();
  const onboardingDone = usePreference('onboardingDone');
  const [isReplay] = useState(onboardingDone);

  // Signing in also sets `onboardingDone`, which can happen here through an e-mail link.
  if (onboardingDone && !isReplay) return <ScreenExit />;

  const handleFinish = isReplay ? closeScreen : () => preferences.setState({ onboardingDone: true });
  return (
    <Screen statusBar="auto">
      <View className="gap-2 px-3.5 pb-2.5" style={{ paddingTop: top + 8 }}>
        <View className="flex-row items-center gap-2.5 px-1.5">
          <BrandTile size={32} />
          <Text variant="figure" className="flex-1">
            {t('common.appName')}
          </Text>
          <TextLink label={t('onboarding.skip')} onPress={handleFinish} />
        </View>
        <InviteNotice />
      </View>
      <TutorialPager finishLabel={t(isReplay ? 'common.done' : 'onboarding.start')} onFinish={handleFinish} />
    </Screen>
  );
}
