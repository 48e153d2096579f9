import { DAY_MS } from '@/core/days/day';
import { isCurrency } from '@/core/money/currency';
import type { PurchaseVerifier } from '@/functions/src/billing/verifier';
import type { Billing } from '@/lib/billing/billing';

export interface BillingImplementation {
  /** Creates the `Billing` of a store account without purchases, whose payment sheet ends with `nextPurchase`. */
  createBilling(nextPurchase: 'succeed' | 'fail' | 'cancel'): Billing;
  verifier: PurchaseVerifier;
  applyEvent(proof: string, event: 'renew' | 'expire' | 'refund'): Promise<unknown>;
}

/** Defines the tests that every `Billing` and its `PurchaseVerifier` must pass. */
export function describePurchaseContract({ createBilling, verifier, applyEvent }: BillingImplementation) {
  async function purchasePeriod(billing: Billing, period = 'monthly') {
    const plans = await billing.getPlans();
    return billing.purchase(plans.find((plan) => plan.period === period).id);
  }

  async function createSubscriber(period?: string) {
    const billing = createBilling('succeed');
    return { billing, proof: (await purchasePeriod(billing, period)).proof };
  }

  describe('Billing contract', () => {
    test.each(['monthly', 'yearly'])('getPlans offers a priced %s plan', async (period) => {
      const plan = (await createBilling('succeed').getPlans()).find((offered) => offered.period === period);
      expect(Number.isInteger(plan.priceMinor)).toBe(true);
      expect(plan.priceMinor).toBeGreaterThan(0);
      expect(isCurrency(plan.currency)).toBe(true);
    });

    test('purchase rejects an unknown planId', async () => {
      await expect(createBilling('succeed').purchase('unknown')).rejects.toThrow();
    });

    test('a cancelled purchase resolves to null and leaves no entitlement', async () => {
      const billing = createBilling('cancel');
      expect(await purchasePeriod(billing)).toBeNull();
      expect(await billing.getEntitlement()).toBeNull();
    });

    test('a failed purchase rejects and leaves no entitlement', async () => {
      const billing = createBilling('fail');
      await expect(purchasePeriod(billing)).rejects.toThrow();
      expect(await billing.getEntitlement()).toBeNull();
    });

    describe.each(['getEntitlement', 'restore'])('%s', (method) => {
      test('resolves to null before a purchase', async () => {
        expect(await createBilling('succeed')[method]()).toBeNull();
      });

      test('resolves to a proof of the purchased subscription', async () => {
        const { billing, proof } = await createSubscriber();
        const { purchaseId } = await verifier.verify(proof);
        expect(await verifier.verify((await billing[method]()).proof)).toMatchObject({ purchaseId });
      });

      test.each(['expire', 'refund'])('resolves to null after the %s event', async (event) => {
        const { billing, proof } = await createSubscriber();
        await applyEvent(proof, event);
        expect(await billing[method]()).toBeNull();
      });
    });
  });

  describe('PurchaseVerifier contract', () => {
    test.each([
      ['monthly', 27, 32],
      ['yearly', 364, 367],
    ])('a %s purchase expires after one period', async (period, minDays, maxDays) => {
      const { expiresAt } = await verifier.verify((await createSubscriber(period)).proof);
      const remainingDays = (expiresAt - Date.now()) / DAY_MS;
      expect(remainingDays).toBeGreaterThan(minDays);
      expect(remainingDays).toBeLessThan(maxDays);
    });

    test('two subscriptions have different purchase ids', async () => {
      const first = await verifier.verify((await createSubscriber()).proof);
      const second = await verifier.verify((await createSubscriber()).proof);
      expect(second.purchaseId).not.toBe(first.purchaseId);
    });

    test('the original proof reports a renewal under the same purchase id', async () => {
      const { proof } = await createSubscriber();
      const before = await verifier.verify(proof);
      await applyEvent(proof, 'renew');
      const after = await verifier.verify(proof);
      expect(after.purchaseId).toBe(before.purchaseId);
      expect(after.expiresAt).toBeGreaterThan(before.expiresAt);
    });

    test('a refunded proof resolves to null', async () => {
      const { proof } = await createSubscriber();
      await applyEvent(proof, 'refund');
      expect(await verifier.verify(proof)).toBeNull();
    });

    test.each(['unknown', 'with/slash', '{"plan":"pro"}'])('the proof %s resolves to null', async (proof) => {
      expect(await verifier.verify(proof)).toBeNull();
    });
  });
}
