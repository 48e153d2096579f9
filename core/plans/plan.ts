import type { User } from '@/core/model/user';

export const FREE_LIMITS = { groups: 1, expenses: 30, subscriptions: 2, cards: 1 } as const;
export type Quota = keyof typeof FREE_LIMITS;

/** Why the Paywall opens. */
export type Gate = Quota | 'receipts' | 'analytics';

export const isPro = (user: Pick<User, 'plan' | 'proUntil'>, now: number): boolean =>
  user.plan === 'pro' && user.proUntil !== null && user.proUntil > now;

export const fitsFreePlan = (quota: Quota, used: number, adding = 1): boolean =>
  used + adding <= FREE_LIMITS[quota];
