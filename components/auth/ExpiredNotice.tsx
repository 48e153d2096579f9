import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ExpiredAccount } from '@/lib/app/preferences';
import { SignOutSheet } from './SignOutSheet';

export function ExpiredNotice({ account: { unsentCount } }: { account: ExpiredAccount }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        icon="time-outline"
        title={t('auth.expired.title')}
        text={unsentCount > 0 ? t('auth.expired.unsent', { count: unsentCount }) : t('auth.expired.body')}
      >
        <Button
          small
          variant="outline"
          label={t('auth.expired.remove')}
          onPress={() => setIsConfirming(true)}
        />
      </Notice>
      {isConfirming && <SignOutSheet unsentCount={unsentCount} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
