import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';

const proofShape = { proof: z.string() };

/** Starts a subscription in the local store and returns its proof. */
export const createStorePurchase = endpoint(
  'dev.createStorePurchase',
  z.strictObject({ period: z.enum(['monthly', 'yearly']) }),
).returning<string>();

/** Returns whether the subscription is neither expired nor refunded. */
export const checkStorePurchase = endpoint(
  'dev.checkStorePurchase',
  z.strictObject(proofShape),
).returning<boolean>();

export const STORE_EVENTS = ['renew', 'expire', 'refund'] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

/** Changes a subscription in the local store only. The account's plan follows at its next sync. */
export const applyStoreEvent = endpoint(
  'dev.applyStoreEvent',
  z.strictObject({ ...proofShape, event: z.enum(STORE_EVENTS) }),
).returning<null>();

/** Refunds the caller's purchases and sets the free plan, also where Pro was seeded without a purchase. */
export const resetPlan = endpoint('dev.resetPlan', z.null()).returning<null>();
