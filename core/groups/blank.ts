import { recordOf } from '@/core/collections';
import type { Group, GroupFields } from '@/core/model/group';
import { ROW_KINDS } from '@/core/model/rows';

/** A group before its first change: nobody is in it yet. */
export const blankGroup = (
  start: GroupFields & Pick<Group, 'id' | 'creatorId' | 'timeZone'>,
  now: number,
): Group => ({
  ...start,
  inviteCode: '',
  createdAt: now,
  updatedAt: now,
  deletedAt: null,
  memberIds: [],
  people: [],
  nets: {},
  transfers: [],
  seq: 0,
  heads: recordOf(ROW_KINDS, () => 0),
  applied: [],
});
