import { useEffect, useState } from 'react';
import type { StorePlan } from '@/lib/billing/billing';
import type { Checkout } from '@/lib/billing/checkout';
import { useOffline } from '@/lib/session/hooks';

/**
 * Loads the store's plans, again whenever the connection changes. `plans` is undefined while loading, and empty
 * if the store failed or has nothing on sale.
 */
export function useStorePlans(checkout: Checkout) {
  const isOffline = useOffline();
  const [plans, setPlans] = useState<StorePlan[]>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    checkout.getPlans().then(
      (loadedPlans) => isCurrent && setPlans(loadedPlans),
      () => isCurrent && setPlans((previous) => previous ?? []),
    );
    return () => {
      isCurrent = false;
    };
  }, [checkout, isOffline, retryCount]);

  function reloadPlans() {
    setPlans(undefined);
    setRetryCount((count) => count + 1);
  }

  return { plans, reloadPlans };
}
