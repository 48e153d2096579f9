import { activePeople } from '@/core/people/roster';
import { newId } from '@/dev/scenario/person';
import { createGroupFixture } from '../support/groups';
import { refusal, testWorld } from '../support/world';

const world = testWorld();
let creator, member, secondMember, outsider, group, groupId, buildPersonCommand, readPerson;

beforeEach(async () => {
  ({ creator, member, secondMember, outsider, group, groupId, buildPersonCommand, readPerson } =
    await createGroupFixture(world));
});

const leaveGroup = (person) => person.run({ type: 'person.leave', groupId });

describe('external people', () => {
  test('a name that differs only in case and accents is taken', async () => {
    const result = await creator.send({
      type: 'person.add',
      groupId,
      participantId: newId(),
      name: ' PÁBLO ',
    });
    expect(result).toEqual(refusal('nameTaken'));
  });

  test('the creator renames one', async () => {
    await creator.run({ ...buildPersonCommand('rename', 'Pablo'), name: 'Paolo' });
    expect(await readPerson('Pablo')).toMatchObject({ name: 'Paolo' });
  });

  test('the creator cannot rename a member', async () => {
    expect(await creator.send({ ...buildPersonCommand('rename', member), name: 'Benji' })).toEqual(
      refusal('notOwner'),
    );
  });

  test('removing one keeps the invite code', async () => {
    const { inviteCode } = await group.read();
    await creator.run(buildPersonCommand('remove', 'Pablo'));
    expect(await group.read()).toMatchObject({ inviteCode });
  });

  test('a removed one cannot be reactivated once the name is reused', async () => {
    await creator.run(buildPersonCommand('remove', 'Pablo'));
    await creator.run({ type: 'person.add', groupId, participantId: newId(), name: 'Pablo' });
    expect(await creator.send(buildPersonCommand('reactivate', 'Pablo'))).toEqual(refusal('nameTaken'));
  });
});

describe.each(['remove', 'deactivate'])('person.%s', (verb) => {
  test('ends the member’s access', async () => {
    await creator.run(buildPersonCommand(verb, member));
    expect((await group.read()).memberIds).toEqual([creator.userId, secondMember.userId]);
  });

  test('renews the invite code', async () => {
    const { inviteCode } = await group.read();
    await creator.run(buildPersonCommand(verb, member));
    expect((await group.read()).inviteCode).not.toBe(inviteCode);
  });

  test('omits the person from those offered for new splits', async () => {
    await creator.run(buildPersonCommand(verb, member));
    expect(activePeople(await group.read()).map(({ name }) => name)).toEqual(['Anna', 'Cleo', 'Pablo']);
  });

  test('frees the member’s group quota', async () => {
    await creator.run(buildPersonCommand(verb, member));
    const otherGroup = await world.group(member);
    expect((await otherGroup.read()).memberIds).toEqual([member.userId]);
  });

  test('refuses the creator as its target', async () => {
    expect(await creator.send(buildPersonCommand(verb, creator))).toEqual(refusal('personUnavailable'));
  });

  test('is refused when it was already applied', async () => {
    await creator.run(buildPersonCommand(verb, member));
    expect(await creator.send(buildPersonCommand(verb, member))).toEqual(refusal('conflict'));
  });
});

describe('balances', () => {
  test('a person with a balance cannot be removed', async () => {
    await group.addExpense(creator);
    expect(await creator.send(buildPersonCommand('remove', member))).toEqual(refusal('balanceNotZero'));
  });

  test('an inactive person at −5.00 keeps that debt', async () => {
    await group.addExpense(creator, { amountMinor: 1000, among: [creator, member] });
    await creator.run(buildPersonCommand('deactivate', member));
    expect((await group.read()).transfers).toEqual([
      { from: group.idOf(member), to: group.idOf(creator), amountMinor: 500 },
    ]);
  });

  test('editing an old expense of a removed person lists them again, without access', async () => {
    const among = [creator, member];
    const expense = await group.addExpense(creator, { amountMinor: 1000, among });
    await group.settleAll(creator);
    await creator.run(buildPersonCommand('remove', member));

    const fields = group.expenseFields(creator, { amountMinor: 1400, among });
    await creator.run({
      type: 'expense.edit',
      groupId,
      expenseId: expense.id,
      baseUpdatedAt: expense.updatedAt,
      fields,
    });

    expect(await readPerson(member)).toMatchObject({ removed: false, active: false });
    expect(await group.nets()).toMatchObject({ Ben: -200 });
    expect((await group.read()).memberIds).not.toContain(member.userId);
  });
});

describe('person.reactivate', () => {
  beforeEach(() => creator.run(buildPersonCommand('deactivate', member)));

  test('restores the member’s access', async () => {
    await creator.run(buildPersonCommand('reactivate', member));
    expect((await group.read()).memberIds).toContain(member.userId);
  });

  test('is refused when the member’s free plan has no quota', async () => {
    await world.group(member);
    expect(await creator.send(buildPersonCommand('reactivate', member))).toEqual(refusal('memberAtLimit'));
  });
});

describe('person.leave', () => {
  test('keeps the balance of the member who leaves', async () => {
    await group.addExpense(member, { amountMinor: 4000 });
    await leaveGroup(member);
    expect(await group.nets()).toEqual({ Anna: -1000, Ben: 3000, Cleo: -1000, Pablo: -1000 });
  });

  test('passes the member’s entries to the creator', async () => {
    const expense = await group.addExpense(member);
    await leaveGroup(member);
    await creator.run({
      type: 'expense.delete',
      groupId,
      expenseId: expense.id,
      baseUpdatedAt: expense.updatedAt,
    });
    expect(await group.rows('expenses')).toEqual([]);
  });

  test('passes the creator role to the longest-standing member', async () => {
    await leaveGroup(creator);
    expect((await group.read()).creatorId).toBe(member.userId);
  });

  test('closes the group when the last member leaves', async () => {
    for (const person of [creator, member, secondMember]) await leaveGroup(person);
    expect(await group.read()).toMatchObject({
      deletedAt: expect.any(Number),
      memberIds: [],
      inviteCode: '',
    });
  });

  test('is refused for an outsider', async () => {
    expect(await outsider.send({ type: 'person.leave', groupId })).toEqual(refusal('notMember'));
  });

  test('removing a member who has left renews the invite code', async () => {
    await leaveGroup(member);
    const { inviteCode } = await group.read();
    await creator.run(buildPersonCommand('remove', member));
    expect((await group.read()).inviteCode).not.toBe(inviteCode);
  });
});
