import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormError } from '@/components/ui/FormError';
import { useRuntime } from '@/lib/app/hooks';
import { reauthenticateWithPassword } from '@/lib/auth/reauthenticate';
import { deleteUnverifiedUser, getSignUpName } from '@/lib/auth/signUp';
import { useAuthFlow } from './AuthNavigator';
import { PasswordField } from './fields';
import { useAuthForm } from './useAuthForm';

/** Deletes the unverified user and reopens sign-up. Asks for the password if Firebase requires a recent sign-in. */
export function RestartSignUpSheet({ email, onClose }: { email: string; onClose(): void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const flow = useAuthFlow();
  const form = useAuthForm({ password: '' });
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);

  async function deleteUser() {
    flow.setState({ email, restartName: getSignUpName(runtime) ?? '' });
    const result = await deleteUnverifiedUser(runtime);
    if (!result.ok) {
      flow.setState({ restartName: null });
      if (result.error === 'recentSignInNeeded') setIsPasswordRequired(true);
    }
    return result;
  }

  async function deleteUserWithPassword() {
    const result = await reauthenticateWithPassword(runtime, form.values.password);
    return result.ok ? deleteUser() : result;
  }

  const handleConfirm = () =>
    isPasswordRequired ? form.submitForm(deleteUserWithPassword) : form.runRequest(deleteUser);

  return (
    <ConfirmSheet
      icon="arrow-undo-outline"
      title={t('auth.restart.title')}
      body={t('auth.restart.body', { email })}
      confirmLabel={t('auth.restart.confirm')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <FormError message={form.formError} />
      {isPasswordRequired && (
        <PasswordField {...form.getFieldProps('password')} onSubmitEditing={handleConfirm} />
      )}
    </ConfirmSheet>
  );
}
