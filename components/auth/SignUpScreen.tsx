import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useToast } from '@/components/ui/Toast';
import { useRuntime } from '@/lib/app/hooks';
import type { AuthResult } from '@/lib/auth/errors';
import { signUp } from '@/lib/auth/signUp';
import { useAuthFlow } from './AuthNavigator';
import { AuthScreen } from './AuthScreen';
import { EmailField, NameField, NewPasswordField } from './fields';
import { InviteNotice } from './InviteNotice';
import { useCloseScreen } from './navigation';
import { PrivacyLink } from './PrivacyLink';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';

export function SignUpScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const flow = useAuthFlow();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const { email: initialEmail, restartName } = flow.getState();
  const form = useAuthForm({ name: restartName ?? '', email: initialEmail, newPassword: '' });
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const { name, email, newPassword: password } = form.values;

  useEffect(() => flow.setState({ restartName: null }), [flow]);

  function reportEmailFailure(emailResult: AuthResult) {
    if (!emailResult.ok) showToast({ text: t('auth.verify.sendFailed'), failed: true });
  }

  const handleSubmit = () =>
    form.submitForm(() => signUp(runtime, { name, email, password }), reportEmailFailure);

  return (
    <AuthScreen
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      onBack={closeScreen}
      footer={<PrivacyLink />}
    >
      <InviteNotice />
      <NameField
        {...form.getFieldProps('name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <EmailField
        {...form.getFieldProps('email')}
        ref={emailInput}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <NewPasswordField
        {...form.getFieldProps('newPassword')}
        ref={passwordInput}
        label={t('auth.fields.password')}
        onSubmitEditing={handleSubmit}
      />
      <SubmitButton form={form} label={t('auth.signUp.action')} onPress={handleSubmit} />
    </AuthScreen>
  );
}
