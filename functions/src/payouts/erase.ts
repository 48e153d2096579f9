import type { User } from '@/core/model/user';
import { EMPTY_PAYOUT_DETAILS, hasSharedPayouts } from '@/core/payouts/details';
import { isExternal } from '@/core/people/roster';
import { deleteAll } from '../db/bulk';
import { transact } from '../db/transact';
import type { Consequence, Server } from '../feature';
import { EXTERNAL_PAYOUTS, getExternalPayoutPath } from './storage';

/** Deletes the IBAN of an external person who was removed, or taken over by a member. */
export const eraseUnlistedIbans: Consequence = ({ work }, { group, before }) => {
  const previousHolders =
    before?.people.filter((person) => isExternal(person) && hasSharedPayouts(person)) ?? [];
  for (const { id } of previousHolders) {
    const isStillShared = group.people.some((person) => person.id === id && hasSharedPayouts(person));
    if (!isStillShared) work.delete(getExternalPayoutPath(id));
  }
};

export const eraseGroupPayouts = ({ db }: Server, groupId: string) =>
  deleteAll(db, { collection: EXTERNAL_PAYOUTS, where: [['groupId', '==', groupId]] });

export const eraseAccountPayouts = ({ db }: Server, userId: string) =>
  transact(db, async (work) => {
    const path = `users/${userId}`;
    const user = await work.get<User>(path);
    if (user?.payoutVersion) work.set<User>(path, { ...user, ...EMPTY_PAYOUT_DETAILS });
  });
