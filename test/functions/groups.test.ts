import { newId } from '@/dev/scenario/person';
import { runJob } from '@/functions/src/jobs/jobs';
import { buildCreateGroupCommand, createGroupFixture, GROUP_FIELDS } from '../support/groups';
import { refusal, testWorld } from '../support/world';

const world = testWorld();

const buildExternals = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ id: newId(), name: `Guest ${index}` }));

describe('the creator’s commands', () => {
  const COMMAND_BUILDERS = {
    'group.edit': () => ({ fields: GROUP_FIELDS }),
    'group.renewCode': () => ({}),
    'group.delete': () => ({}),
    'person.add': () => ({ participantId: newId(), name: 'Zoe' }),
    'person.rename': (participantId) => ({ participantId, name: 'Zoe' }),
    'person.remove': (participantId) => ({ participantId }),
    'person.deactivate': (participantId) => ({ participantId }),
    'person.reactivate': (participantId) => ({ participantId }),
  };
  let group;
  let callers;

  beforeAll(async () => {
    const fixture = await createGroupFixture(world);
    await fixture.creator.run(fixture.buildPersonCommand('deactivate', fixture.secondMember));
    group = fixture.group;
    callers = {
      'a member': fixture.member,
      'a deactivated member': fixture.secondMember,
      'an outsider': fixture.outsider,
    };
  });

  describe.each(Object.keys(COMMAND_BUILDERS))('%s', (type) => {
    test.each([
      ['a member', 'notCreator'],
      ['a deactivated member', 'notMember'],
      ['an outsider', 'notMember'],
    ])('from %s is refused with %s', async (caller, expectedCode) => {
      const command = { type, groupId: group.id, ...COMMAND_BUILDERS[type](group.idOf('Pablo')) };
      expect(await callers[caller].send(command)).toEqual(refusal(expectedCode));
    });
  });
});

describe('group.create', () => {
  let anna;
  beforeEach(async () => {
    anna = await world.person('Anna');
  });

  test('stores the group with its creator first and an invite code', async () => {
    const command = buildCreateGroupCommand({ externals: buildExternals(1) });
    await anna.run(command);
    expect(await world.get(`groups/${command.groupId}`)).toMatchObject({
      ...GROUP_FIELDS,
      creatorId: anna.userId,
      memberIds: [anna.userId],
      inviteCode: expect.stringMatching(/^[A-Z0-9]{8}$/),
      people: [{ name: 'Anna' }, { name: 'Guest 0', userId: null }],
    });
  });

  test.each([
    ['a blank name', { name: '  ' }],
    ['a name of 41 characters', { name: 'x'.repeat(41) }],
    ['an unknown currency', { currency: 'ABC' }],
  ])('refuses %s', async (_, patch) => {
    expect(await anna.send(buildCreateGroupCommand({ fields: { ...GROUP_FIELDS, ...patch } }))).toEqual(
      refusal('invalid'),
    );
  });

  test('refuses a second group on the free plan', async () => {
    await anna.run(buildCreateGroupCommand());
    expect(await anna.send(buildCreateGroupCommand())).toEqual(refusal('planLimit', 'groups'));
  });

  test('refuses the id of an existing group', async () => {
    const group = await world.group(await world.person('Ben'));
    expect(await anna.send(buildCreateGroupCommand({ groupId: group.id }))).toEqual(refusal('alreadyExists'));
  });

  test('a group of 200 refuses a 201st person', async () => {
    const command = buildCreateGroupCommand({ externals: buildExternals(199) });
    await anna.run(command);
    const result = await anna.send({
      type: 'person.add',
      groupId: command.groupId,
      participantId: newId(),
      name: 'Zoe',
    });
    expect(result).toEqual(refusal('tooManyPeople'));
  });
});

describe('group.edit', () => {
  test('changes the name, icon and currency of a group without entries', async () => {
    const { creator, group, groupId } = await createGroupFixture(world);
    const fields = { ...GROUP_FIELDS, currency: 'CHF' };
    await creator.run({ type: 'group.edit', groupId, fields });
    expect(await group.read()).toMatchObject(fields);
  });

  test('refuses another currency once the group has an entry', async () => {
    const { creator, group, groupId } = await createGroupFixture(world);
    await group.addExpense(creator);
    const result = await creator.send({
      type: 'group.edit',
      groupId,
      fields: { ...GROUP_FIELDS, currency: 'CHF' },
    });
    expect(result).toEqual(refusal('currencyFixed'));
  });
});

describe('group.delete', () => {
  test('is refused while a balance is not zero', async () => {
    const { creator, group, groupId } = await createGroupFixture(world);
    await group.addExpense(creator);
    expect(await creator.send({ type: 'group.delete', groupId })).toEqual(refusal('balanceNotZero'));
  });

  test('erases a settled group and every document that refers to it', async () => {
    const { creator, member, group, groupId } = await createGroupFixture(world);
    await group.addExpense(creator);
    await group.settleAll(creator);
    await member.run({ type: 'person.leave', groupId });

    await creator.run({ type: 'group.delete', groupId });
    await runJob(world.server, `eraseGroup_${groupId}`);

    expect(await world.get(`groups/${groupId}`)).toBeUndefined();
    for (const collection of ['expenses', 'settlements', 'participants', 'activity', 'notices']) {
      expect(await world.query({ collection, where: [['groupId', '==', groupId]] })).toEqual([]);
    }
  });
});
