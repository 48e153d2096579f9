import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SessionSignOutSheet } from '@/components/auth/SignOutSheet';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { PayoutSettings } from '@/components/payouts/PayoutSettings';
import { PlanSettings } from '@/components/plan/PlanSettings';
import { PrivacySettings } from '@/components/privacy/PrivacySettings';
import { Avatar } from '@/components/ui/Avatar';
import { BrandTile } from '@/components/ui/Brand';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Body, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePlan, useUser } from '@/lib/session/hooks';
import { APP_VERSION } from '@/lib/support/requests';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Hero nav="none" title={t('common.tabs.settings')}>
        <ProfileSummary />
      </Hero>
      <Body>
        <PlanSettings />
        <AppearanceSection />
        <AccountSection />
        <PayoutSettings />
        <NotificationSettings />
        <HelpSection />
        <PrivacySettings />
        <SignOutCard />
        <View className="items-center gap-2 pt-3">
          <BrandTile size={34} />
          <Text variant="caption" ink="muted">
            {t('settings.version', { version: APP_VERSION })}
          </Text>
        </View>
      </Body>
    </Screen>
  );
}

function ProfileSummary() {
  const { t } = useTranslation();
  const { id, displayName, email } = useUser();
  const { pro } = usePlan();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar person={{ id, name: displayName }} size={54} />
      <View className="flex-1">
        <Text variant="figure" ink="white" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="caption" ink="hero-muted" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
      {pro ? (
        <Pill tone="warn" icon="sparkles" label={t('common.pro')} />
      ) : (
        <Pill label={t('settings.freePlan')} />
      )}
    </View>
  );
}

function HelpSection() {
  const { t } = useTranslation();
  const { pro } = usePlan();
  return (
    <Section title={t('settings.help')}>
      <Card divided>
        <Row
          leading={<IconTile name="chatbubble-ellipses-outline" tone="coral" />}
          title={t('settings.support.title')}
          subtitle={pro ? t('settings.support.priorityHint') : undefined}
          chevron
          onPress={() => router.navigate('/account/support')}
        />
        <Row
          leading={<IconTile name="play-outline" tone="olive" />}
          title={t('settings.replayTutorial')}
          chevron
          onPress={() => router.navigate('/onboarding')}
        />
      </Card>
    </Section>
  );
}

function SignOutCard() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Card divided className="mt-2">
        <Row
          leading={<IconTile name="log-out-outline" tone="muted" />}
          title={t('auth.signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
        <Row
          leading={<IconTile name="trash-outline" tone="bad" />}
          title={t('settings.deleteAccount')}
          titleInk="bad"
          chevron
          onPress={() => router.navigate('/account/delete')}
        />
      </Card>
      {isConfirming && <SessionSignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
