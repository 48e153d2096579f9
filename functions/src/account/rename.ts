import type { Group } from '@/core/model/group';
import type { User } from '@/core/model/user';
import { participantOf } from '@/core/people/roster';
import { transact, Work } from '../db/transact';
import type { Server } from '../feature';
import { changeGroup } from '../ledger/change';
import { listParticipants } from './participants';

function renameParticipant(server: Server, userId: string, groupId: string): Promise<void> {
  const userPath = `users/${userId}`;
  const groupPath = `groups/${groupId}`;
  return transact(server.db, async (work) => {
    await work.load([userPath, groupPath]);
    const user = work.peek<User>(userPath);
    const group = work.peek<Group>(groupPath);
    if (!user || user.deletedAt !== null || !group || group.deletedAt !== null) return;

    const participant = participantOf(group, userId);
    if (!participant || participant.name === user.displayName) return;

    // Fails the commit if the account was renamed again or deleted after the read.
    await work.guard(userPath);
    await changeGroup({ server, work, user: null }, groupId, (draft) =>
      draft.updatePerson(participant.id, { name: user.displayName }),
    );
  });
}

/** Copies the current `displayName` of `userId` to its participants. Idempotent and independent of event order. */
export async function syncParticipantNames(server: Server, userId: string): Promise<void> {
  const participants = await listParticipants(new Work(server.db), userId);
  for (const { groupId } of participants) await renameParticipant(server, userId, groupId);
}
