import type { Group } from '@/core/model/group';
import { refuse } from '@/core/refusal';
import type { Work } from '../db/transact';

/** Returns the group `groupId`. Refuses with `notMember` if it is missing or `userId` has no access to it. */
export async function loadGroupAsMember(work: Work, groupId: string, userId: string): Promise<Group> {
  const group = await work.get<Group>(`groups/${groupId}`);
  return group?.memberIds.includes(userId) ? group : refuse('notMember');
}
