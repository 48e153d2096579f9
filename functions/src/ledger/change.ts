import { randomInt } from 'node:crypto';
import { makeInviteCode } from '@/core/groups/inviteCode';
import { Draft } from '@/core/ledger/draft';
import type { Occasion } from '@/core/ledger/types';
import type { Group, Participant } from '@/core/model/group';
import { refuse } from '@/core/refusal';
import type { GroupChange, Scope } from '../feature';
import { runWithRows } from './source';

export const occasionOf = ({ server, user }: Scope, at = server.now()): Occasion => ({
  actor: user && { userId: user.id, name: user.displayName },
  at,
  now: server.now(),
  newInviteCode: () => makeInviteCode((bound) => randomInt(bound)),
});

/** Adds a decision's writes to the transaction, with all that follows from them. */
export async function writeChange(scope: Scope, change: GroupChange): Promise<void> {
  const { work, server } = scope;
  const { group, before } = change;

  const changedPeople = group.people.filter((person) => !before?.people.includes(person));
  await work.load(changedPeople.map(({ id }) => `participants/${id}`));
  for (const person of changedPeople) {
    const path = `participants/${person.id}`;
    if ((work.peek<Participant>(path) ?? person).groupId !== group.id) refuse('alreadyExists');
    work.set(path, person);
  }

  work.set(`groups/${group.id}`, group);
  for (const { kind, after } of change.rows) work.set(`${kind}/${after.id}`, after);
  for (const entry of change.activity) work.set(`activity/${entry.id}`, entry);

  for (const { consequences = [] } of server.features) {
    for (const consequence of consequences) await consequence(scope, change);
  }
}

/** Changes a group outside any queued command: joining, billing, deleting an account. It checks no membership. */
export async function changeGroup(
  scope: Scope,
  groupId: string,
  edit: (draft: Draft) => void,
): Promise<GroupChange> {
  const before = await scope.work.get<Group>(`groups/${groupId}`);
  if (!before || before.deletedAt !== null) refuse('notFound');
  const decision = await runWithRows(scope.work, before, (rows) => {
    const draft = new Draft(before, rows, occasionOf(scope));
    edit(draft);
    return draft.finish();
  });
  const change = { ...decision, before };
  await writeChange(scope, change);
  return change;
}
