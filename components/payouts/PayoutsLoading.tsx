import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useOffline } from '@/lib/session/hooks';

/** Replaces a payout form until the saved details arrive, so that a blank form never overwrites them. */
export function PayoutsLoading() {
  const { t } = useTranslation();
  const isOffline = useOffline();
  return isOffline ? (
    <Notice icon="cloud-offline-outline" text={t('settle.payouts.offline')} />
  ) : (
    <SkeletonRows />
  );
}
