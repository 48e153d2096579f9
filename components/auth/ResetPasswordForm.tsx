import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/lib/app/hooks';
import { resetPassword } from '@/lib/auth/password';
import { AuthScreen } from './AuthScreen';
import { NewPasswordField } from './fields';
import { ScreenExit, useCloseScreen } from './navigation';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';

export function ResetPasswordForm({ oobCode, email }: { oobCode: string; email: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeScreen = useCloseScreen();
  const form = useAuthForm({ newPassword: '' });
  const [isSaved, setIsSaved] = useState(false);
  if (isSaved) return <ScreenExit message={t('auth.newPassword.saved')} />;

  const handleSubmit = () =>
    form.submitForm(
      () => resetPassword(runtime, { oobCode, email, ...form.values }),
      () => setIsSaved(true),
    );

  return (
    <AuthScreen icon="key-outline" title={t('auth.newPassword.title')} subtitle={email} onBack={closeScreen}>
      <NewPasswordField {...form.getFieldProps('newPassword')} autoFocus onSubmitEditing={handleSubmit} />
      <SubmitButton form={form} label={t('auth.newPassword.save')} onPress={handleSubmit} />
    </AuthScreen>
  );
}
