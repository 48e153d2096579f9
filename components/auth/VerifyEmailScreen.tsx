import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, AppState, View } from 'react-native';
import { FormError } from '@/components/ui/FormError';
import { Notice } from '@/components/ui/Notice';
import { usePalette } from '@/components/ui/palette';
import { Text } from '@/components/ui/Text';
import { PromptLink, TextLink } from '@/components/ui/TextLink';
import { useIdentity, usePreference, useRuntime } from '@/lib/app/hooks';
import { sendVerificationEmail } from '@/lib/auth/emails';
import { checkVerification, signOutUnverifiedUser } from '@/lib/auth/signUp';
import { AuthScreen } from './AuthScreen';
import { InviteNotice } from './InviteNotice';
import { RestartSignUpSheet } from './RestartSignUpSheet';
import { SentEmail } from './SentEmail';
import { useAuthForm } from './useAuthForm';

const POLL_INTERVAL_MS = 3000;

/** Polls `emailVerified` while the app is in the foreground, and shows whether the last request got a response. */
function VerificationPoller() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const palette = usePalette();
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => {
    let isRequestActive = false;
    async function pollVerification() {
      if (isRequestActive || AppState.currentState !== 'active') return;
      isRequestActive = true;
      const result = await checkVerification(runtime);
      isRequestActive = false;
      setIsOffline(!result.ok && result.error === 'network');
    }
    const timer = setInterval(pollVerification, POLL_INTERVAL_MS);
    const unsubscribe = runtime.services.presence.onForeground(pollVerification);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [runtime]);

  if (isOffline) return <Notice icon="cloud-offline-outline" text={t('auth.verify.offline')} />;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2.5 pt-2">
      <ActivityIndicator aria-hidden color={palette.accent} />
      <Text variant="caption" ink="muted" className="shrink">
        {t('auth.verify.waiting')}
      </Text>
    </View>
  );
}

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const identity = useIdentity();
  const sentAt = usePreference('verificationSentAt');
  const form = useAuthForm({});
  const [isRestarting, setIsRestarting] = useState(false);
  if (identity.status !== 'unverified') return null;

  const isEmailSent = sentAt !== null;
  return (
    <AuthScreen
      icon="mail-unread-outline"
      tone={isEmailSent ? 'good' : 'warn'}
      title={t(isEmailSent ? 'auth.inbox.title' : 'auth.verify.unverifiedTitle')}
      subtitle={t(isEmailSent ? 'auth.verify.sent' : 'auth.verify.unverified')}
      action={
        <TextLink label={t('auth.signOut.action')} onPress={() => void signOutUnverifiedUser(runtime)} />
      }
      footer={
        <PromptLink
          prompt={t('auth.inbox.wrongAddress')}
          label={t('auth.restart.action')}
          onPress={() => setIsRestarting(true)}
        />
      }
    >
      <InviteNotice />
      <SentEmail
        email={identity.email}
        sentAt={sentAt}
        onResend={() => form.runRequest(() => sendVerificationEmail(runtime))}
      />
      <FormError message={form.formError} />
      <VerificationPoller />
      {isRestarting && <RestartSignUpSheet email={identity.email} onClose={() => setIsRestarting(false)} />}
    </AuthScreen>
  );
}
