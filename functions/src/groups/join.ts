import { randomUUID } from 'node:crypto';
import { INVITE_CODE_LENGTH, normaliseInviteCode } from '@/core/groups/inviteCode';
import { joinGroup } from '@/core/groups/invites';
import type { Group } from '@/core/model/group';
import { admitActor } from '@/core/people/membership';
import { participantOf } from '@/core/people/roster';
import { refuse } from '@/core/refusal';
import { loadUser } from '../account/user';
import { transact } from '../db/transact';
import { serve } from '../feature';
import { changeGroup } from '../ledger/change';

export const serveJoin = serve(joinGroup, (server, { userId }, input) =>
  transact(server.db, async (work) => {
    const user = await loadUser(work, userId);
    const code = normaliseInviteCode(input.code);
    if (code.length !== INVITE_CODE_LENGTH) refuse('wrongCode');
    const [group] = await work.query<Group>({
      collection: 'groups',
      where: [['inviteCode', '==', code]],
      limit: 1,
    });
    if (!group) refuse('wrongCode');

    const participantId = participantOf(group, userId)?.id ?? randomUUID();
    if (!group.memberIds.includes(userId)) {
      await changeGroup({ server, work, user }, group.id, (draft) => {
        admitActor(draft, participantId);
        draft.log(participantId, { type: 'person.joined', participantId });
      });
    }
    return { groupId: group.id, participantId };
  }),
);
