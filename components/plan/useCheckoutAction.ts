import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/ui/navigation';
import { useToast } from '@/components/ui/Toast';
import type { CheckoutError, CheckoutResult } from '@/lib/billing/checkout';

type ActionName = 'purchase' | 'restore';

/** Runs a purchase or a restore. Success closes the Paywall, and a failure is returned as `error`. */
export function useCheckoutAction() {
  const { t } = useTranslation();
  const showToast = useToast();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);
  const [error, setError] = useState<CheckoutError | null>(null);

  async function runAction(name: ActionName, action: () => Promise<CheckoutResult>): Promise<void> {
    setError(null);
    setPendingAction(name);
    const result = await action();
    setPendingAction(null);
    if (!result.ok) return setError(result.error);
    showToast({ text: t(`paywall.${result.value}`) });
    // The user may have closed the Paywall while the action was pending.
    if (navigation.isFocused()) goBack();
  }

  return { pendingAction, error, runAction };
}
