import type { Participant } from '@/core/model/group';
import { fetchGroupPayouts, fetchOwnPayouts } from '@/core/payouts/api';
import { hasSharedPayouts, type PayoutDetails, type VersionedPayoutDetails } from '@/core/payouts/details';
import { loadUser } from '../account/user';
import { Work } from '../db/transact';
import { serve, type Server } from '../feature';
import { loadGroupAsMember } from '../groups/membership';
import { getExternalPayoutPath, unsealPayoutDetails } from './storage';

export async function loadOwnPayouts(server: Server, userId: string): Promise<VersionedPayoutDetails> {
  const user = await loadUser(new Work(server.db), userId);
  return { version: user.payoutVersion ?? 0, details: unsealPayoutDetails(server, `users/${userId}`, user) };
}

export const serveOwnPayouts = serve(fetchOwnPayouts, (server, { userId }) => loadOwnPayouts(server, userId));

const getDetailsPath = ({ id, userId }: Participant) =>
  userId ? `users/${userId}` : getExternalPayoutPath(id);

export const serveGroupPayouts = serve(fetchGroupPayouts, async (server, { userId }, input) => {
  const work = new Work(server.db);
  await work.load([`users/${userId}`, `groups/${input.groupId}`]);
  await loadUser(work, userId);
  const group = await loadGroupAsMember(work, input.groupId, userId);
  const people = group.people.filter(
    (person) => input.participantIds.includes(person.id) && hasSharedPayouts(person),
  );

  // The details are read after the group, so they are never older than the version that labels them.
  await work.load(people.map(getDetailsPath));
  return Object.fromEntries(
    people.map((person) => {
      const path = getDetailsPath(person);
      const details = unsealPayoutDetails(server, path, work.peek<Partial<PayoutDetails>>(path));
      return [person.id, { version: person.payoutVersion, details }];
    }),
  );
});
