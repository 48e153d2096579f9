import { randomUUID } from 'node:crypto';
import {
  buildNoticesQuery,
  dismissNotice,
  type AccessNotice,
  type NoticeReason,
} from '@/core/groups/notices';
import type { Group, Participant } from '@/core/model/group';
import { netOf, participantOf } from '@/core/people/roster';
import { refuse } from '@/core/refusal';
import { obey, type Consequence } from '../feature';

function getNoticeReason(group: Group, person: Participant, isActor: boolean): NoticeReason {
  if (group.deletedAt !== null) return 'groupDeleted';
  if (isActor) return 'left';
  return person.removed ? 'removed' : 'deactivated';
}

/** Writes a notice for each account that loses access, except a deleted account and the one that closed the group. */
export const createAccessNotices: Consequence = ({ server, work, user }, { before, group }) => {
  const isClosed = group.deletedAt !== null;
  const revokedUserIds = before?.memberIds.filter((userId) => !group.memberIds.includes(userId)) ?? [];

  for (const userId of revokedUserIds) {
    const person = participantOf(group, userId);
    const isActor = userId === user?.id;
    if (!person || (isClosed && isActor)) continue;

    const id = randomUUID();
    work.set<AccessNotice>(`notices/${id}`, {
      id,
      userId,
      groupId: isClosed ? null : group.id,
      groupName: group.name,
      reason: getNoticeReason(group, person, isActor),
      netMinor: netOf(group, person.id),
      currency: group.currency,
      createdAt: server.now(),
    });
  }
};

/** Deletes the group's notices for each account that regains access. */
export const deleteObsoleteNotices: Consequence = async ({ work }, { before, group }) => {
  if (!before) return;
  const readmittedUserIds = group.memberIds.filter(
    (userId) => !before.memberIds.includes(userId) && participantOf(before, userId),
  );
  for (const userId of readmittedUserIds) {
    for (const notice of await work.query(buildNoticesQuery(userId))) {
      if (notice.groupId === group.id) work.delete(`notices/${notice.id}`);
    }
  }
};

export const handleDismissNotice = obey(dismissNotice, async ({ work, user }, { noticeId }) => {
  const path = `notices/${noticeId}`;
  const notice = await work.get<AccessNotice>(path);
  if (!notice) return;
  if (notice.userId !== user.id) refuse('notOwner');
  work.delete(path);
});
