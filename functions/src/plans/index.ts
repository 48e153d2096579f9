import { asFailure, refuse } from '@/core/refusal';
import { usageOf } from '@/core/store/queries';
import { loadUser } from '../account/user';
import { deleteAll } from '../db/bulk';
import { Work } from '../db/transact';
import type { Consequence, Feature } from '../feature';
import { chargePlan } from './usage';

const chargeActor: Consequence = async ({ user, ...scope }, { gates }) => {
  if (!user) return;
  for (const gate of gates) await chargePlan({ ...scope, user }, gate);
};

/** Someone whom the creator lets back in needs room in their own plan. */
const chargeReadmitted: Consequence = async (scope, { before, group }) => {
  for (const userId of group.memberIds) {
    if (userId === scope.user?.id || before?.memberIds.includes(userId)) continue;
    const user = await loadUser(scope.work, userId);
    if (await chargePlan({ ...scope, user }, 'groups').catch(asFailure)) refuse('memberAtLimit');
  }
};

export const plans: Feature = {
  consequences: [chargeActor, chargeReadmitted],
  eraseAccount: ({ db }, userId) => deleteAll(db, usageOf(userId)),
  exportAccount: async ({ db }, userId) => ({ usageCounters: await new Work(db).query(usageOf(userId)) }),
};
