import { sum } from '@/core/collections';
import { monthOf } from '@/core/days/day';
import { dayAt } from '@/core/days/zone';
import type { Group } from '@/core/model/group';
import { usageCounterId, type UsageCounter, type User } from '@/core/model/user';
import { participantOf } from '@/core/people/roster';
import { fitsFreePlan, FREE_LIMITS, isPro, type Gate, type Quota } from '@/core/plans/plan';
import { refuse } from '@/core/refusal';
import { groupsOf } from '@/core/store/queries';
import type { Work } from '../db/transact';
import type { Scope } from '../feature';

type Person = Pick<User, 'id' | 'timeZone'>;

const monthFor = (user: Person, now: number) => monthOf(dayAt(now, user.timeZone));

export const usagePath = (user: Person, now: number): string =>
  `usageCounters/${usageCounterId(user.id, monthFor(user, now))}`;

async function activeSubscriptions(work: Work, group: Group, userId: string): Promise<number> {
  const found = await work.query({
    collection: 'subscriptions',
    where: [
      ['createdBy', '==', participantOf(group, userId)?.id ?? null],
      ['active', '==', true],
    ],
    limit: FREE_LIMITS.subscriptions,
  });
  return found.length;
}

const COUNT: Record<Exclude<Quota, 'expenses'>, (work: Work, userId: string) => Promise<number>> = {
  groups: async (work, userId) =>
    (await work.query({ ...groupsOf(userId), limit: FREE_LIMITS.groups })).length,
  cards: async (work, userId) =>
    (
      await work.query({
        collection: 'loyaltyCards',
        where: [['ownerId', '==', userId]],
        limit: FREE_LIMITS.cards,
      })
    ).length,
  async subscriptions(work, userId) {
    const groups = await work.query(groupsOf(userId));
    return sum(await Promise.all(groups.map((group) => activeSubscriptions(work, group, userId))));
  },
};

/** Refuses unless the user's plan has room for `adding` more. Expenses are counted here, on every plan. */
export async function chargePlan({ server, work, user }: Scope<User>, gate: Gate, adding = 1): Promise<void> {
  const now = server.now();
  const pro = isPro(user, now);

  if (gate === 'expenses') {
    const path = usagePath(user, now);
    const month = monthFor(user, now);
    const used = (await work.get<UsageCounter>(path))?.expensesCreated ?? 0;
    if (!pro && !fitsFreePlan(gate, used, adding)) refuse('planLimit', gate);
    const id = usageCounterId(user.id, month);
    return work.set<UsageCounter>(path, { id, userId: user.id, month, expensesCreated: used + adding });
  }

  if (pro) return;
  if (gate === 'receipts' || gate === 'analytics') refuse('planLimit', gate);
  // A query can't be a precondition, so two requests that both found room meet at the user's document.
  await work.guard(`users/${user.id}`);
  if (!fitsFreePlan(gate, await COUNT[gate](work, user.id), adding)) refuse('planLimit', gate);
}
