import { buildNoticesQuery } from '@/core/groups/notices';
import { newId } from '@/dev/scenario/person';

/** Creates a group of `creator` (Anna), `member` (Ben), `secondMember` (Cleo) and the external Pablo, and an `outsider`. */
export async function createGroupFixture(world) {
  const [creator, member, secondMember, outsider] = await Promise.all(
    ['Anna', 'Ben', 'Cleo', 'Omar'].map((name) => world.person(name)),
  );
  const group = await world.group(creator, { members: [member, secondMember], externals: ['Pablo'] });
  return {
    creator,
    member,
    secondMember,
    outsider,
    group,
    groupId: group.id,
    buildPersonCommand: (verb: string, person) => ({
      type: `person.${verb}`,
      groupId: group.id,
      participantId: group.idOf(person),
    }),
    readPerson: async (person) => (await group.read()).people.find(({ id }) => id === group.idOf(person)),
    readNotices: (person) => world.query(buildNoticesQuery(person.userId)),
  };
}

export const GROUP_FIELDS = { name: 'Lisbon', icon: '✈️', currency: 'EUR' };

export const buildCreateGroupCommand = (overrides = {}) => ({
  type: 'group.create',
  groupId: newId(),
  participantId: newId(),
  timeZone: 'Europe/Lisbon',
  fields: GROUP_FIELDS,
  externals: [],
  ...overrides,
});
