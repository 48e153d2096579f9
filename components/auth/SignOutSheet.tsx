import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useRuntime } from '@/lib/app/hooks';
import { isUnsent } from '@/lib/outbox/item';
import { useOutbox } from '@/lib/session/hooks';

interface Props {
  unsentCount: number;
  onClose(): void;
}

export function SignOutSheet({ unsentCount, onClose }: Props) {
  const { t } = useTranslation();
  const { identity } = useRuntime();
  const hasUnsentChanges = unsentCount > 0;
  return (
    <ConfirmSheet
      icon="log-out-outline"
      title={t('auth.signOut.title')}
      stops={[t('auth.signOut.stops')]}
      stays={[t('auth.signOut.stays')]}
      confirmLabel={t(hasUnsentChanges ? 'auth.signOut.discard' : 'auth.signOut.action')}
      onConfirm={identity.signOutAndWipe}
      onClose={onClose}
    >
      {hasUnsentChanges && (
        <Notice
          tone="bad"
          icon="cloud-offline-outline"
          text={t('auth.signOut.unsent', { count: unsentCount })}
        />
      )}
    </ConfirmSheet>
  );
}

/** A `SignOutSheet` that tracks the outbox of the current session. */
export function SessionSignOutSheet({ onClose }: Pick<Props, 'onClose'>) {
  return <SignOutSheet unsentCount={useOutbox().filter(isUnsent).length} onClose={onClose} />;
}
