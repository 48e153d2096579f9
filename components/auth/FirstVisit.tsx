import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { openAccount } from '@/core/account/open';
import type { RefusalCode } from '@/core/refusal';
import { ok } from '@/core/result';
import { useRuntime } from '@/lib/app/hooks';
import { getSignUpName } from '@/lib/auth/signUp';
import { useOffline, useSession } from '@/lib/session/hooks';
import { AuthScreen, ProgressScreen } from './AuthScreen';
import { NameField } from './fields';
import { InviteNotice } from './InviteNotice';
import { SessionSignOutSheet } from './SignOutSheet';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';

/** Shown until the user document is on the device. `isNew` means that the server has none, so it is created. */
export function FirstVisit({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isOffline = useOffline();
  const [typedName, setTypedName] = useState<string>();

  if (!isNew) {
    if (isOffline) return <AccountError code="offline" />;
    return <ProgressScreen title={t('auth.firstVisit.loading')} footer={<SignOutButton />} />;
  }
  const displayName = typedName ?? getSignUpName(runtime);
  return displayName ? <AccountCreation displayName={displayName} /> : <NameForm onSubmit={setTypedName} />;
}

function NameForm({ onSubmit }: { onSubmit(name: string): void }) {
  const { t } = useTranslation();
  const form = useAuthForm({ name: '' });
  const handleSubmit = () => form.submitForm(async () => ok(form.values.name.trim()), onSubmit);
  return (
    <AuthScreen
      title={t('auth.firstVisit.nameTitle')}
      subtitle={t('auth.firstVisit.nameBody')}
      footer={<SignOutButton />}
    >
      <InviteNotice />
      <NameField
        {...form.getFieldProps('name')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
      <SubmitButton form={form} label={t('common.continue')} onPress={handleSubmit} />
    </AuthScreen>
  );
}

/** Calls the idempotent `openAccount` endpoint on mount, on reconnection and on Retry. */
function AccountCreation({ displayName }: { displayName: string }) {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const { remote, clock, connection } = useSession();
  const [errorCode, setErrorCode] = useState<RefusalCode>();

  const createAccount = useCallback(() => {
    const { locale, theme } = preferences.getState();
    return remote
      .call(openAccount, { displayName, locale, theme, timeZone: clock.timeZone() })
      .then((result) => setErrorCode(result.ok ? undefined : result.error.code));
  }, [preferences, remote, clock, displayName]);

  useEffect(() => {
    void createAccount();
    return connection.onChance(createAccount);
  }, [connection, createAccount]);

  if (errorCode) return <AccountError code={errorCode} onRetry={createAccount} />;
  return <ProgressScreen title={t('auth.firstVisit.creating')} footer={<SignOutButton />} />;
}

function AccountError({ code, onRetry }: { code: RefusalCode; onRetry?(): Promise<void> }) {
  const { t } = useTranslation();
  const isOffline = code === 'offline';
  return (
    <AuthScreen
      icon={isOffline ? 'cloud-offline-outline' : 'warning-outline'}
      tone="warn"
      title={t(isOffline ? 'auth.firstVisit.offlineTitle' : 'auth.firstVisit.failed')}
      subtitle={isOffline ? t('auth.firstVisit.offlineBody') : t(`refusals.${code}`)}
      footer={<SignOutButton />}
    >
      {onRetry && code !== 'accountGone' && <Button pill label={t('common.retry')} onPress={onRetry} />}
    </AuthScreen>
  );
}

function SignOutButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button pill variant="plain" label={t('auth.signOut.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && <SessionSignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
