import type { Participant } from '@/core/model/group';

const getFirstWord = (name: string): string => name.split(' ')[0] ?? name;

/**
 * Returns the first name of `person`, or the full name if another of `people` has the same first name. The name of
 * an external person is never shortened, because it can be a description such as "Uncle Bob".
 */
export function getShortName(person: Participant, people: readonly Participant[]): string {
  if (person.userId === null) return person.name;
  const firstName = getFirstWord(person.name);
  const isAmbiguous = people.some(
    ({ id, name }) => id !== person.id && getFirstWord(name).toLowerCase() === firstName.toLowerCase(),
  );
  return isAmbiguous ? person.name : firstName;
}
