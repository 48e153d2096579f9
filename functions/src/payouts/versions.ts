import type { Group } from '@/core/model/group';
import type { User } from '@/core/model/user';
import { participantOf } from '@/core/people/roster';
import type { Consequence, Scope } from '../feature';
import { changeGroup } from '../ledger/change';

/** Invalidates every member's cached details of `participantId`, without moving `group` up their lists. */
export async function publishPayoutVersion(
  scope: Scope,
  group: Group,
  participantId: string,
  payoutVersion: number,
): Promise<void> {
  await changeGroup(scope, group.id, (draft) => {
    draft.updatePerson(participantId, { payoutVersion });
    draft.update({ updatedAt: group.updatedAt });
  });
}

/** Copies an account's `payoutVersion` to its participant when it creates, joins or is let back into a group. */
export const copyVersionToNewMembers: Consequence = async ({ work }, { group, before }) => {
  const groupPath = `groups/${group.id}`;
  for (const userId of group.memberIds.filter((id) => !before?.memberIds.includes(id))) {
    // The guard makes a concurrent save of the details retry, so that its query finds this group.
    await work.guard(`users/${userId}`);
    const payoutVersion = work.peek<User>(`users/${userId}`)?.payoutVersion;
    const participant = participantOf(group, userId);
    if (!payoutVersion || !participant) continue;

    const updated = { ...participant, payoutVersion };
    const stagedGroup = work.peek<Group>(groupPath) ?? group;
    const people = stagedGroup.people.map((person) => (person.id === updated.id ? updated : person));
    work.set<Group>(groupPath, { ...stagedGroup, people });
    work.set(`participants/${updated.id}`, updated);
  }
};
