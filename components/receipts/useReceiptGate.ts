import { useTranslation } from 'react-i18next';
import { usePlanGate } from '@/components/common/useOutcome';
import { useToast } from '@/components/ui/Toast';
import { useSession } from '@/lib/session/hooks';

/** Returns a check of whether a photo can be attached. If not, it has opened the Paywall or shown the reason. */
export function useReceiptGate(): () => boolean {
  const { t } = useTranslation();
  const { receipts } = useSession();
  const showToast = useToast();
  const checkPlan = usePlanGate();
  return () => {
    if (receipts.isAvailable) return checkPlan('receipts');
    showToast({ text: t('receipts.unavailable'), failed: true });
    return false;
  };
}
