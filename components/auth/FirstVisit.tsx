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
    if (isOffline) return <OfflineScreen />;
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

/** Calls the idempotent `openAccount` endpoint whenever the connection is established, and on Retry. */
function AccountCreation({ displayName }: { displayName: string }) {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const { remote, clock } = useSession();
  const isOffline = useOffline();
  const [errorCode, setErrorCode] = useState<RefusalCode>();

  const createAccount = useCallback(() => {
    const { locale, theme } = preferences.getState();
    return remote
      .call(openAccount, { displayName, locale, theme, timeZone: clock.timeZone() })
      .then((result) => setErrorCode(result.ok ? undefined : result.error.code));
  }, [preferences, remote, clock, displayName]);

  useEffect(() => {
    if (!isOffline) void createAccount();
  }, [isOffline, createAccount]);

  if (isOffline) return <OfflineScreen />;
  if (!errorCode) return <ProgressScreen title={t('auth.firstVisit.creating')} footer={<SignOutButton />} />;
  return (
    <AuthScreen
      icon="warning-outline"
      tone="warn"
      title={t('auth.firstVisit.failed')}
      subtitle={t(`refusals.${errorCode}`)}
      footer={<SignOutButton />}
    >
      {errorCode !== 'accountGone' && <Button pill label={t('common.retry')} onPress={createAccount} />}
    </AuthScreen>
  );
}

function OfflineScreen() {
  const { t } = useTranslation();
  return (
    <AuthScreen
      icon="cloud-offline-outline"
      tone="warn"
      title={t('auth.firstVisit.offlineTitle')}
      subtitle={t('auth.firstVisit.offlineBody')}
      footer={<SignOutButton />}
    />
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
