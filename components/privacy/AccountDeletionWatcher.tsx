import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui/Toast';
import { useIdentity, usePreference, useRuntime } from '@/lib/app/hooks';
import { watchExpiredAccountDeletion, watchSessionDeletion } from '@/lib/privacy/deletion';

/** Signs out and wipes this device when its account is deleted, here or on another device. */
export function AccountDeletionWatcher() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const identity = useIdentity();
  const expiredUserId = usePreference('expiredAccount')?.userId;
  const showToast = useToast();
  const session = identity.status === 'signedIn' ? identity.session : undefined;
  const isSignedOut = identity.status === 'signedOut';

  const handleDeleted = useEffectEvent(async () => {
    await runtime.identity.signOutAndWipe();
    showToast({ text: t('privacy.deletion.done') });
  });

  useEffect(() => {
    if (session) return watchSessionDeletion(session, () => void handleDeleted());
  }, [session]);

  useEffect(() => {
    if (isSignedOut && expiredUserId)
      return watchExpiredAccountDeletion(runtime, expiredUserId, () => void handleDeleted());
  }, [runtime, isSignedOut, expiredUserId]);

  return null;
}
