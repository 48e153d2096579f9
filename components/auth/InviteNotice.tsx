import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { usePreference } from '@/lib/app/hooks';

export function InviteNotice() {
  const { t } = useTranslation();
  if (!usePreference('pendingInvite')) return null;
  return (
    <Notice tone="good" icon="people-outline" title={t('auth.invite.title')} text={t('auth.invite.body')} />
  );
}
