import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError } from '@/components/ui/FormError';
import { PromptLink } from '@/components/ui/TextLink';
import { useRuntime } from '@/lib/app/hooks';
import { sendPasswordResetLink, sendSignInLink } from '@/lib/auth/emails';
import { useAuthFlow } from './AuthNavigator';
import { AuthScreen } from './AuthScreen';
import { EmailField } from './fields';
import { useCloseScreen } from './navigation';
import { PrivacyLink } from './PrivacyLink';
import { SentEmail } from './SentEmail';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';

const LINK_TYPES = {
  magicLink: { icon: 'sparkles-outline', sendLink: sendSignInLink },
  passwordReset: { icon: 'key-outline', sendLink: sendPasswordResetLink },
} as const;

/** Asks for an address, sends it a link of `type`, then shows the confirmation. */
function RequestLinkScreen({ type }: { type: keyof typeof LINK_TYPES }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeScreen = useCloseScreen();
  const form = useAuthForm({ email: useAuthFlow().getState().email });
  const [sentAt, setSentAt] = useState<number | null>(null);
  const { icon, sendLink } = LINK_TYPES[type];
  const { email } = form.values;

  const handleSubmit = () =>
    form.submitForm(
      () => sendLink(runtime, email),
      () => setSentAt(Date.now()),
    );

  if (sentAt !== null) {
    return (
      <AuthScreen
        icon="mail-unread-outline"
        tone="good"
        title={t('auth.inbox.title')}
        subtitle={t(`auth.${type}.sent`)}
        onBack={closeScreen}
        footer={
          <PromptLink
            prompt={t('auth.inbox.wrongAddress')}
            label={t('auth.inbox.changeAddress')}
            onPress={() => setSentAt(null)}
          />
        }
      >
        <SentEmail email={email} sentAt={sentAt} onResend={handleSubmit} />
        <FormError message={form.formError} />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      icon={icon}
      title={t(`auth.${type}.title`)}
      subtitle={t(`auth.${type}.subtitle`)}
      onBack={closeScreen}
      footer={type === 'magicLink' && <PrivacyLink />}
    >
      <EmailField
        {...form.getFieldProps('email')}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={handleSubmit}
      />
      <SubmitButton form={form} label={t('auth.inbox.send')} onPress={handleSubmit} />
    </AuthScreen>
  );
}

export const MagicLinkScreen = () => <RequestLinkScreen type="magicLink" />;

export const ForgotPasswordScreen = () => <RequestLinkScreen type="passwordReset" />;
