import type { User } from '@/core/model/user';

export const FREE_LIMITS = { groups: 1, expenses: 30, subscriptions: 2, cards: 1 } as const;

export const QUOTAS = ['groups', 'expenses', 'subscriptions', 'cards'] as const;
export type Quota = (typeof QUOTAS)[number];

export const GATES = [...QUOTAS, 'receipts', 'analytics'] as const;
/** Why the Paywall opens. */
export type Gate = (typeof GATES)[number];

export type PlanStatus = Pick<User, 'plan' | 'proUntil'>;

export const isQuota = (name: string): name is Quota => QUOTAS.some((quota) => quota === name);

export const isPro = (user: PlanStatus, now: number): boolean =>
  user.plan === 'pro' && user.proUntil !== null && user.proUntil > now;

export const fitsFreePlan = (quota: Quota, used: number, adding = 1): boolean =>
  used + adding <= FREE_LIMITS[quota];
