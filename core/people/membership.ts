import type { Draft } from '@/core/ledger/draft';
import { LIMITS } from '@/core/limits';
import type { Group, Participant } from '@/core/model/group';
import { refuse } from '@/core/refusal';
import { releaseSubscriptions } from '@/core/subscriptions/departure';
import { dropSuggestionsOf } from '@/core/suggestions/cleanup';
import { foldText } from '@/core/text';
import { hasAccess, listedPeople, netOf, participantOf, personOf } from './roster';

export const newParticipant = (
  person: Pick<Participant, 'id' | 'groupId' | 'userId' | 'name'>,
): Participant => ({
  ...person,
  active: true,
  removed: false,
  hasLeft: false,
  former: false,
  mergedInto: null,
  payoutVersion: 0,
});

function enrol(draft: Draft, person: Pick<Participant, 'id' | 'userId' | 'name'>): void {
  const { group } = draft;
  if (personOf(group, person.id)) refuse('alreadyExists');
  requireRoom(group);
  draft.update({ people: [...group.people, newParticipant({ ...person, groupId: group.id })] });
}

function requireRoom(group: Group): void {
  // People who have gone stay in the document for the history's sake, which needs a bound too.
  if (listedPeople(group).length >= LIMITS.people || group.people.length >= 5 * LIMITS.people)
    refuse('tooManyPeople');
}

export const isNameTaken = (group: Pick<Group, 'people'>, name: string, exceptId?: string): boolean =>
  listedPeople(group).some((person) => person.id !== exceptId && foldText(person.name) === foldText(name));

export function addExternal(draft: Draft, id: string, name: string): void {
  if (isNameTaken(draft.group, name)) refuse('nameTaken');
  enrol(draft, { id, name, userId: null });
}

export function restore(draft: Draft, person: Participant): void {
  if (person.removed) requireRoom(draft.group);
  draft.updatePerson(person.id, { active: true, removed: false, hasLeft: false });
}

/** Lets the acting account in. Someone who was here before gets the same participant back. */
export function admitActor(draft: Draft, newParticipantId: string): void {
  const { userId, name } = draft.occasion.actor ?? refuse('notMember');
  const known = participantOf(draft.group, userId);
  draft.requirePlan('groups');
  if (!known) return enrol(draft, { id: newParticipantId, userId, name });
  restore(draft, known);
  draft.updatePerson(known.id, { name });
}

/** Ends someone's access and their part in new splits. Their balance stays in the ledger. */
export function depart(draft: Draft, person: Participant): void {
  releaseSubscriptions(draft, person, heirOf(draft.group, person));
  dropSuggestionsOf(draft, person.id);
  draft.updatePerson(person.id, { active: false });

  const heir = heirOf(draft.group, person);
  if (heir?.userId) draft.update({ creatorId: heir.userId });
  else closeGroup(draft);
}

/** Who takes over from someone who goes: the creator, or after them the longest-standing member. */
export function heirOf(group: Group, leaver: Participant): Participant | undefined {
  const staying = group.people.filter((person) => hasAccess(person) && person.id !== leaver.id);
  return staying.find((person) => person.userId === group.creatorId) ?? staying[0];
}

/** Ends everyone's access. The server then erases what the group held. */
export function closeGroup(draft: Draft): void {
  const people = draft.group.people.map((person) => ({ ...person, active: false }));
  draft.update({ people, inviteCode: '', deletedAt: draft.occasion.now });
}

/** Makes an external person's history a member's. No row is rewritten: readers resolve the old id. */
export function mergeExternal(draft: Draft, external: Participant, member: Participant): void {
  const nets = { ...draft.group.nets };
  nets[member.id] = netOf(draft.group, member.id) + netOf(draft.group, external.id);
  delete nets[external.id];
  if (nets[member.id] === 0) delete nets[member.id];
  draft.update({ nets });
  draft.updatePerson(external.id, { mergedInto: member.id, active: false, name: '' });
  draft.log(member.id, { type: 'person.merged', participantId: external.id, into: member.id });
}
