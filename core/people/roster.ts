import type { Group, Participant } from '@/core/model/group';
import type { RowMeta } from '@/core/model/rows';

type Roster = Pick<Group, 'people'>;

const indexes = new WeakMap<readonly Participant[], Map<string, Participant>>();

/** The person behind an id. For an external person who was taken over, that is the member. */
export function personOf({ people }: Roster, id: string): Participant | undefined {
  let index = indexes.get(people);
  if (!index) {
    index = new Map(people.map((person) => [person.id, person]));
    indexes.set(people, index);
  }
  const person = index.get(id);
  return person?.mergedInto ? index.get(person.mergedInto) : person;
}

export const resolveId = (group: Roster, id: string): string => personOf(group, id)?.id ?? id;

/** Returns `participantId` and the ids of the external people merged into it. Stored rows can use any of them. */
export const listAliasIds = (group: Roster, participantId: string): string[] =>
  group.people.map(({ id }) => id).filter((id) => resolveId(group, id) === participantId);

/** An account's participant, with or without access. */
export const participantOf = (group: Roster, userId: string): Participant | undefined =>
  group.people.find((person) => person.userId === userId);

export const hasAccess = (person: Participant): boolean => person.active && person.userId !== null;

export const isExternal = (person: Participant): boolean => person.userId === null && !person.former;

/** Those who can be put in a new split. */
export const activePeople = (group: Roster): Participant[] => group.people.filter((person) => person.active);

/** Those shown in the group's list of people, inactive ones included. */
export const listedPeople = (group: Roster): Participant[] =>
  group.people.filter((person) => !person.removed && !person.mergedInto);

export const netOf = (group: Pick<Group, 'nets'>, participantId: string): number =>
  group.nets[participantId] ?? 0;

/** Who may change a row: whoever made it, or the creator once its maker has gone. */
export function ownerOf(
  group: Pick<Group, 'people' | 'creatorId'>,
  row: Pick<RowMeta, 'createdBy'>,
): Participant | undefined {
  const maker = personOf(group, row.createdBy);
  return maker && hasAccess(maker) ? maker : participantOf(group, group.creatorId);
}
