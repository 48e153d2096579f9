import { fetchGroupPayouts, fetchOwnPayouts } from '@/core/payouts/api';
import { personOf } from '@/core/people/roster';
import { buildExternalIbanCommand, buildOwnPayoutsCommand, SAMPLE_IBANS } from '@/dev/demo/payouts';
import { newId, unwrap } from '@/dev/scenario/person';
import { createFlat, fetchPayoutDetails } from '../support/payoutsFixtures';
import { refusal, testWorld } from '../support/world';

const world = testWorld();
const SAVE_COMMAND = buildOwnPayoutsCommand({
  payPalHandle: 'bruno',
  iban: SAMPLE_IBANS.IT,
  ibanHolder: 'Bruno Neri',
});

const readVersion = async (group, person) => personOf(await group.read(), group.idOf(person)).payoutVersion;

describe('a member’s payout details', () => {
  let flat;
  beforeEach(async () => {
    flat = await createFlat(world);
    await flat.member.run(SAVE_COMMAND);
  });

  test('are returned to their owner', async () => {
    expect(unwrap(await flat.member.call(fetchOwnPayouts, {})).details).toEqual(SAVE_COMMAND.details);
  });

  test('are returned to a fellow member', async () => {
    expect(await fetchPayoutDetails(flat.creator, flat.group, flat.member)).toEqual(SAVE_COMMAND.details);
  });

  test('are refused to an outsider', async () => {
    await expect(fetchPayoutDetails(flat.outsider, flat.group, flat.member)).rejects.toThrow('notMember');
  });

  test('are omitted when requested through another group', async () => {
    const { id: groupId } = await world.group(flat.outsider);
    const participantIds = [flat.group.idOf(flat.member)];
    expect(unwrap(await flat.outsider.call(fetchGroupPayouts, { groupId, participantIds }))).toEqual({});
  });

  test('are refused to a member who left', async () => {
    await flat.creator.run({ type: 'person.leave', groupId: flat.group.id });
    await expect(fetchPayoutDetails(flat.creator, flat.group, flat.member)).rejects.toThrow('notMember');
  });

  test('are refused to a deleted account', async () => {
    await world.patch(`users/${flat.creator.userId}`, { deletedAt: 1 });
    await expect(fetchPayoutDetails(flat.creator, flat.group, flat.member)).rejects.toThrow('accountGone');
  });

  test('are omitted once their owner has left', async () => {
    await flat.member.run({ type: 'person.leave', groupId: flat.group.id });
    expect(await fetchPayoutDetails(flat.creator, flat.group, flat.member)).toBeUndefined();
  });

  test.each([
    { iban: 'IT60X0542811101000000123457' },
    { payPalHandle: 'bruno/999EUR' },
    { ibanHolder: 'B'.repeat(71) },
    { plan: 'pro' },
  ])('cannot be saved with %j', async (details) => {
    expect(await flat.member.send(buildOwnPayoutsCommand(details))).toEqual(refusal('invalid'));
  });
});

describe('payoutVersion', () => {
  test('increases in each of the account’s groups with every save', async () => {
    const owner = await world.person('Anna', { pro: true });
    const groups = [await world.group(owner), await world.group(owner)];
    await owner.run(SAVE_COMMAND);
    const firstVersion = await readVersion(groups[0], owner);
    await owner.run(buildOwnPayoutsCommand({}));
    for (const group of groups) expect(await readVersion(group, owner)).toBeGreaterThan(firstVersion);
  });

  test('is set when an account with details creates a group', async () => {
    const owner = await world.person('Anna');
    await owner.run(SAVE_COMMAND);
    expect(await readVersion(await world.group(owner), owner)).toBeGreaterThan(0);
  });

  test('is set when an account with details joins', async () => {
    const { outsider, group } = await createFlat(world);
    await outsider.run(SAVE_COMMAND);
    await world.join(outsider, group);
    expect(await readVersion(group, outsider)).toBeGreaterThan(0);
  });

  test('is set when a save and a join run concurrently', async () => {
    const { outsider, group } = await createFlat(world);
    await Promise.all([world.join(outsider, group), outsider.run(SAVE_COMMAND)]);
    expect(await readVersion(group, outsider)).toBeGreaterThan(0);
  });

  test('is set when a member who saved details while deactivated is reactivated', async () => {
    const { creator, member, group } = await createFlat(world);
    const target = { groupId: group.id, participantId: group.idOf(member) };
    await creator.run({ type: 'person.deactivate', ...target });
    await member.run(SAVE_COMMAND);
    await creator.run({ type: 'person.reactivate', ...target });
    expect(await readVersion(group, member)).toBeGreaterThan(0);
  });
});

describe('an external person’s IBAN', () => {
  let flat;
  const readDocument = () => world.get(`externalPayouts/${flat.group.idOf('Pablo')}`);
  beforeEach(async () => {
    flat = await createFlat(world);
    await flat.creator.run(buildExternalIbanCommand(flat.group, 'Pablo', SAMPLE_IBANS.ES));
  });

  test('is returned to a member', async () => {
    expect((await fetchPayoutDetails(flat.member, flat.group, 'Pablo')).iban).toBe(SAMPLE_IBANS.ES);
  });

  test.each([
    ['member', 'notCreator'],
    ['outsider', 'notMember'],
  ])('cannot be changed by the %s', async (role, code) => {
    const command = buildExternalIbanCommand(flat.group, 'Pablo', SAMPLE_IBANS.DE);
    expect(await flat[role].send(command)).toEqual(refusal(code));
  });

  test('cannot be changed by the creator of another group', async () => {
    const { id: groupId } = await world.group(flat.outsider);
    const command = { ...buildExternalIbanCommand(flat.group, 'Pablo', SAMPLE_IBANS.DE), groupId };
    expect(await flat.outsider.send(command)).toEqual(refusal('personUnavailable'));
  });

  test('cannot be set for a member', async () => {
    const command = buildExternalIbanCommand(flat.group, flat.member, SAMPLE_IBANS.DE);
    expect(await flat.creator.send(command)).toEqual(refusal('notOwner'));
  });

  test('is deleted when it is cleared', async () => {
    await flat.creator.run(buildExternalIbanCommand(flat.group, 'Pablo', null));
    expect(await readDocument()).toBeUndefined();
  });

  test('is deleted when the person is removed', async () => {
    const { creator, group } = flat;
    await creator.run({ type: 'person.remove', groupId: group.id, participantId: group.idOf('Pablo') });
    expect(await readDocument()).toBeUndefined();
  });

  test('is kept when the person is deactivated', async () => {
    const { creator, group } = flat;
    await creator.run({ type: 'person.deactivate', groupId: group.id, participantId: group.idOf('Pablo') });
    expect((await fetchPayoutDetails(creator, group, 'Pablo')).iban).toBe(SAMPLE_IBANS.ES);
  });

  test('is deleted when a member takes the person over', async () => {
    const { creator, member, group } = flat;
    const suggestion = { groupId: group.id, suggestionId: newId() };
    const proposal = { kind: 'claimPerson', targetId: group.idOf('Pablo') };
    await member.run({ type: 'suggestion.send', ...suggestion, proposal });
    await creator.run({ type: 'suggestion.accept', ...suggestion });
    expect(await readDocument()).toBeUndefined();
  });
});
