import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/components/auth/fields';
import { ReauthenticationForm } from '@/components/auth/ReauthenticationForm';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { useAuthForm } from '@/components/auth/useAuthForm';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/Toast';
import { useRuntime } from '@/lib/app/hooks';
import { changePassword } from '@/lib/auth/password';
import { hasRecentSignIn } from '@/lib/auth/reauthenticate';

export function PasswordScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useToast();
  const form = useAuthForm({ newPassword: '' });
  const guard = useLeaveGuard(form.values.newPassword !== '');
  const [isAuthenticated, setIsAuthenticated] = useState(() => hasRecentSignIn(runtime));

  async function savePassword() {
    const result = await changePassword(runtime, form.values.newPassword);
    if (!result.ok && result.error === 'recentSignInNeeded') setIsAuthenticated(false);
    return result;
  }

  function handleSaved() {
    showToast({ text: t('auth.newPassword.saved') });
    guard.leave();
  }

  function handleConfirmed() {
    form.clearErrors();
    setIsAuthenticated(true);
  }

  const handleSave = () => form.submitForm(savePassword, handleSaved);

  return (
    <Screen>
      <Hero nav="close" title={t('settings.password.title')} />
      {isAuthenticated ? (
        <>
          <Body>
            <NewPasswordField {...form.getFieldProps('newPassword')} autoFocus onSubmitEditing={handleSave} />
            <Notice tone="blue" text={t('settings.password.otherDevices')} />
          </Body>
          <Footer>
            <SubmitButton form={form} pill={false} label={t('auth.newPassword.save')} onPress={handleSave} />
          </Footer>
        </>
      ) : (
        <Body>
          <Card className="p-3.5">
            <ReauthenticationForm onConfirmed={handleConfirmed} />
          </Card>
        </Body>
      )}
      {guard.prompt}
    </Screen>
  );
}
