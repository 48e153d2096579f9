import type { User } from '@/core/model/user';
import { asFailure, refuse } from '@/core/refusal';
import { usageOf } from '@/core/store/queries';
import { deleteAll } from '../db/bulk';
import { Work } from '../db/transact';
import type { Consequence, Feature } from '../feature';
import { chargePlan } from './usage';

const chargeActor: Consequence = async ({ user, ...scope }, { gates }) => {
  if (!user) return;
  for (const gate of gates) await chargePlan({ ...scope, user }, gate);
};

/** Checks the group limit of each account that the creator reactivates. */
const chargeReactivatedMembers: Consequence = async (scope, { before, group }) => {
  for (const userId of group.memberIds) {
    if (userId === scope.user?.id || before?.memberIds.includes(userId)) continue;
    const user = await scope.work.get<User>(`users/${userId}`);
    if (!user || user.deletedAt !== null) refuse('personUnavailable');
    if (await chargePlan({ ...scope, user }, 'groups').catch(asFailure)) refuse('memberAtLimit');
  }
};

export const plans: Feature = {
  consequences: [chargeActor, chargeReactivatedMembers],
  eraseAccount: ({ db }, userId) => deleteAll(db, usageOf(userId)),
  exportAccount: async ({ db }, userId) => ({ usageCounters: await new Work(db).query(usageOf(userId)) }),
};
