import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdentity, useRuntime } from '@/lib/app/hooks';
import { signInWithLink } from '@/lib/auth/signIn';
import { AuthScreen, ProgressScreen } from './AuthScreen';
import { EmailField } from './fields';
import { LinkRequest } from './LinkRequest';
import { ScreenExit, useCloseScreen } from './navigation';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';

/** Signs in with `oobCode` and the stored `linkEmail`. Asks for the address if another device requested the link. */
export function LinkSignIn({ oobCode }: { oobCode: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [linkEmail] = useState(runtime.preferences.getState().linkEmail);
  if (useIdentity().status === 'signedIn') return <ScreenExit />;

  const recipientForm = <RecipientForm oobCode={oobCode} />;
  if (!linkEmail) return recipientForm;
  return (
    <LinkRequest
      sendRequest={() => signInWithLink(runtime, linkEmail, oobCode)}
      renderSuccess={() => <ProgressScreen title={t('auth.link.checking')} />}
      mismatchFallback={recipientForm}
    />
  );
}

function RecipientForm({ oobCode }: { oobCode: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeScreen = useCloseScreen();
  const form = useAuthForm({ email: '' });
  const handleSubmit = () => form.submitForm(() => signInWithLink(runtime, form.values.email, oobCode));
  return (
    <AuthScreen
      icon="shield-checkmark-outline"
      title={t('auth.link.confirmTitle')}
      subtitle={t('auth.link.confirmBody')}
      onBack={closeScreen}
    >
      <EmailField
        {...form.getFieldProps('email')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
      <SubmitButton form={form} label={t('auth.signIn.action')} onPress={handleSubmit} />
    </AuthScreen>
  );
}
