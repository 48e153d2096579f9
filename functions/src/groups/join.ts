import { randomUUID } from 'node:crypto';
import { buildInvitePreview, joinGroup, previewInvite } from '@/core/groups/invites';
import type { Group } from '@/core/model/group';
import { admitActor } from '@/core/people/membership';
import { participantOf } from '@/core/people/roster';
import { refuse } from '@/core/refusal';
import { ensureClaim } from '@/core/suggestions/commands';
import { loadUser } from '../account/user';
import { transact } from '../db/transact';
import { serve } from '../feature';
import { changeGroup } from '../ledger/change';
import { resolveInviteCode } from './inviteAttempts';

export const servePreview = serve(previewInvite, async (server, { userId }, { code }) =>
  buildInvitePreview(await resolveInviteCode(server, userId, code), userId),
);

/**
 * Adds the caller to the group that has the invite `code`. The claim of `claimedId` is stored in the same
 * transaction, so a lost response cannot leave a member without it. Idempotent.
 */
export const serveJoin = serve(joinGroup, async (server, { userId }, { code, claimedId }) => {
  const { id: groupId, inviteCode } = await resolveInviteCode(server, userId, code);

  return transact(server.db, async (work) => {
    await work.load([`users/${userId}`, `groups/${groupId}`]);
    const user = await loadUser(work, userId);
    const group = work.peek<Group>(`groups/${groupId}`);
    // The code can be renewed between the two transactions.
    if (group?.inviteCode !== inviteCode) refuse('wrongCode');

    const participantId = participantOf(group, userId)?.id ?? randomUUID();
    const suggestionId = randomUUID();
    const isMember = group.memberIds.includes(userId);
    if (!isMember || claimedId) {
      await changeGroup({ server, work, user }, groupId, (draft) => {
        if (!isMember) {
          admitActor(draft, participantId);
          draft.log(participantId, { type: 'person.joined', participantId });
        }
        if (claimedId) ensureClaim(draft, suggestionId, claimedId);
      });
    }
    return { groupId, participantId };
  });
});
