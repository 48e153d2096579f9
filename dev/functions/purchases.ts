import { randomUUID } from 'node:crypto';
import { addMonths } from 'date-fns/addMonths';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { User } from '@/core/model/user';
import { refuse } from '@/core/refusal';
import { loadUser } from '@/functions/src/account/user';
import type { PurchaseVerifier } from '@/functions/src/billing/verifier';
import { deleteAll } from '@/functions/src/db/bulk';
import { firestoreDatabase } from '@/functions/src/db/firestore';
import { transact, Work } from '@/functions/src/db/transact';
import { serve } from '@/functions/src/feature';
import type { StorePlan } from '@/lib/billing/billing';
import { applyStoreEvent, checkStorePurchase, createStorePurchase, resetPlan } from './purchasesApi';
import type { StandIn } from './standIn';

const COLLECTION = 'devStorePurchases';

/** A subscription in the local store. Its id is also its proof. */
interface StorePurchase {
  id: string;
  buyerId: string;
  period: StorePlan['period'];
  expiresAt: number;
}

const getPurchasePath = (proof: string) => `${COLLECTION}/${proof}`;

const addPeriod = (time: number, period: StorePlan['period']) =>
  addMonths(time, period === 'yearly' ? 12 : 1).getTime();

const findPurchase = async (work: Work, proof: string) =>
  z.uuid().safeParse(proof).success ? work.get<StorePurchase>(getPurchasePath(proof)) : undefined;

const buildBuyerQuery = (userId: string) =>
  ({ collection: COLLECTION, where: [['buyerId', '==', userId]] }) as const;

const serveCreate = serve(createStorePurchase, ({ db, now }, { userId }, { period }) =>
  transact(db, async (work) => {
    const id = randomUUID();
    work.set<StorePurchase>(getPurchasePath(id), {
      id,
      buyerId: userId,
      period,
      expiresAt: addPeriod(now(), period),
    });
    return id;
  }),
);

const serveCheck = serve(checkStorePurchase, async ({ db, now }, _caller, { proof }) => {
  const purchase = await findPurchase(new Work(db), proof);
  return purchase !== undefined && purchase.expiresAt > now();
});

const serveEvent = serve(applyStoreEvent, ({ db, now }, _caller, { proof, event }) =>
  transact(db, async (work) => {
    const purchase = (await findPurchase(work, proof)) ?? refuse('notFound');
    const path = getPurchasePath(proof);
    if (event === 'renew')
      work.set(path, { ...purchase, expiresAt: addPeriod(purchase.expiresAt, purchase.period) });
    if (event === 'expire') work.set(path, { ...purchase, expiresAt: now() });
    if (event === 'refund') work.delete(path);
    return null;
  }),
);

const serveReset = serve(resetPlan, async ({ db }, { userId }) => {
  await deleteAll(db, buildBuyerQuery(userId));
  await transact(db, async (work) =>
    work.set<User>(`users/${userId}`, { ...(await loadUser(work, userId)), plan: 'free', proUntil: null }),
  );
  return null;
});

/** An app store whose subscriptions are documents in the Firestore emulator. */
export const purchasesStandIn: StandIn<PurchaseVerifier> = (app) => ({
  service: {
    async verify(proof) {
      const purchase = await findPurchase(new Work(firestoreDatabase(getFirestore(app))), proof);
      return purchase ? { purchaseId: purchase.id, expiresAt: purchase.expiresAt } : null;
    },
  },
  feature: {
    endpoints: [serveCreate, serveCheck, serveEvent, serveReset],
    eraseAccount: ({ db }, userId) => deleteAll(db, buildBuyerQuery(userId)),
  },
});
