import { anonymiseParticipant } from '@/core/account/anonymise';
import { deleteAccount, MAX_SIGN_IN_AGE_MS } from '@/core/account/deletion';
import type { Group } from '@/core/model/group';
import type { User } from '@/core/model/user';
import { participantOf } from '@/core/people/roster';
import { refuse } from '@/core/refusal';
import { transact, Work } from '../db/transact';
import { serve, type Server } from '../feature';
import { jobKind } from '../jobs/jobs';
import { changeGroup } from '../ledger/change';
import { listParticipants } from './participants';
import { loadUser } from './user';

function anonymiseMember(server: Server, userId: string, groupId: string): Promise<void> {
  return transact(server.db, async (work) => {
    const group = await work.get<Group>(`groups/${groupId}`);
    // A closed group is erased by its own job.
    if (!group || group.deletedAt !== null) return;
    const participant = participantOf(group, userId);
    if (!participant) return;
    await changeGroup({ server, work, user: null }, groupId, (draft) =>
      anonymiseParticipant(draft, participant),
    );
  });
}

async function deleteAuthUser({ auth }: Server, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof Error && 'code' in error && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

/** Every step is idempotent, so an interrupted run starts again from the first one. */
export const eraseAccountJob = jobKind<{ userId: string }>('eraseAccount', async (server, { userId }) => {
  for (const { groupId } of await listParticipants(new Work(server.db), userId)) {
    await anonymiseMember(server, userId, groupId);
  }
  for (const feature of server.features) await feature.eraseAccount?.(server, userId);
  await deleteAuthUser(server, userId);
  // Deleted last: while the Auth user exists, `openAccount` would recreate a missing document.
  await server.db.commit([{ path: `users/${userId}`, data: null }]);
});

export const serveDeleteAccount = serve(deleteAccount, (server, { userId, signedInAt }) =>
  transact(server.db, async (work) => {
    const user = await loadUser(work, userId);
    const isSignInRecent = server.now() - signedInAt <= MAX_SIGN_IN_AGE_MS;
    if (!isSignInRecent) refuse('recentSignInNeeded');
    work.set<User>(`users/${userId}`, { ...user, deletedAt: server.now() });
    eraseAccountJob.schedule({ server, work }, userId, { userId });
    return null;
  }),
);
