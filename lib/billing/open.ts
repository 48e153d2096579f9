import type { FeatureNeeds } from '@/lib/session/feature';
import { createCheckout, type Checkout } from './checkout';
import { createPlanSync } from './planSync';

/** `checkout` is undefined if the entry point provided no `Billing`. */
export async function openEntitlement({
  engine,
  services: { billing },
  onClose,
}: FeatureNeeds): Promise<{ checkout?: Checkout }> {
  if (!billing) return {};
  const planSync = createPlanSync(billing, engine);
  const refreshPlan = () => void planSync.refreshPlan();

  refreshPlan();
  onClose(planSync.stopSync);
  onClose(engine.connection.onChance(refreshPlan));
  onClose(
    engine.account.store.subscribe(({ user }, previous) => {
      // On a new device the account arrives after the session has opened.
      if (user && !previous.user) refreshPlan();
    }),
  );
  onClose(
    engine.plan.store.subscribe(({ pro }, previous) => {
      // `proUntil` can pass while the app is open, and the store may have renewed by then.
      if (previous.pro && !pro) refreshPlan();
    }),
  );

  return { checkout: createCheckout(billing, planSync) };
}
