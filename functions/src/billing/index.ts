import { deleteAll } from '../db/bulk';
import { Work } from '../db/transact';
import type { Feature } from '../feature';
import { buildPurchasesQuery } from './purchases';
import { serveSyncPlan } from './sync';

export const billing: Feature = {
  endpoints: [serveSyncPlan],
  eraseAccount: ({ db }, userId) => deleteAll(db, buildPurchasesQuery(userId)),
  async exportAccount({ db }, userId) {
    const purchases = await new Work(db).query(buildPurchasesQuery(userId));
    // The proof is omitted, because it is a credential for the subscription.
    return { purchases: purchases.map(({ id, createdAt, expiresAt }) => ({ id, createdAt, expiresAt })) };
  },
};
