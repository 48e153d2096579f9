import { exportGroupEntries } from '@/core/privacy/dataExport';
import { newId } from '@/dev/scenario/person';
import { fetchDataExport } from '@/lib/privacy/dataExport';
import { createUniquePerson, IBAN, populateAccount, purchases } from '../support/privacyFixtures';
import { refusal, testWorld } from '../support/world';

const world = testWorld({ purchases });

const findGroup = (dataExport, group) => dataExport.groups.find(({ id }) => id === group.id);
const listTitles = ({ expenses }) => expenses.map(({ title }) => title).sort();

async function createSharedGroup() {
  const [ben, person] = await Promise.all([world.person('Ben'), createUniquePerson(world)]);
  return { ben, person, group: await world.group(ben, { members: [person], externals: ['Pia'] }) };
}

describe('the export of an account that has used every feature', () => {
  let ben, person, group, dataExport;
  beforeAll(async () => {
    ({ ben, person, group } = await createSharedGroup());
    await populateAccount(world, person, group);
    await group.addExpense(ben, { title: 'Shared' });
    await group.addExpense(ben, { title: 'Unrelated', among: [ben, 'Pia'] });
    dataExport = await fetchDataExport(person);
  });

  test('has the profile', () => {
    expect(dataExport.profile).toMatchObject({
      id: person.userId,
      email: person.email,
      displayName: person.name,
    });
  });

  test.each([
    'usageCounters',
    'failedInviteAttempts',
    'receipts',
    'deviceTokens',
    'supportRequests',
    'imports',
    'purchases',
  ])('has %s', (key) => expect(dataExport[key].length).toBeGreaterThan(0));

  test('has the IBAN and the card code decrypted', () => {
    expect(dataExport).toMatchObject({
      payoutDetails: { iban: IBAN },
      loyaltyCards: [{ code: `${person.name} code` }],
    });
  });

  test('has exactly the undeleted expenses that involve the account', () => {
    expect(listTitles(findGroup(dataExport, group))).toEqual(['Groceries', 'Netflix', 'Shared']);
  });

  test.each(['settlements', 'subscriptions'])('has the group’s %s', (collection) => {
    expect(findGroup(dataExport, group)[collection]).toHaveLength(1);
  });

  test('has only the account’s own activity', () => {
    const actorIds = findGroup(dataExport, group).activity.map(({ actorId }) => actorId);
    expect(new Set(actorIds)).toEqual(new Set([group.idOf(person)]));
  });

  test('has no id of another account', () => {
    expect(JSON.stringify(dataExport)).not.toContain(ben.userId);
  });
});

describe('the export of a group that the account has left', () => {
  let person, group, groupExport;
  beforeAll(async () => {
    let ben;
    ({ ben, person, group } = await createSharedGroup());
    await group.addExpense(ben, { title: 'Before' });
    await person.run({ type: 'person.leave', groupId: group.id });
    await group.addExpense(ben, { title: 'After', among: [ben, 'Pia'] });
    groupExport = findGroup(await fetchDataExport(person), group);
  });

  test('has only the entries that involve the account', () => {
    expect(listTitles(groupExport)).toEqual(['Before']);
  });

  test('names no other person', () => {
    expect(groupExport.people).toEqual([{ id: group.idOf(person), name: person.name }]);
  });

  test('omits the invite code', async () => {
    expect(JSON.stringify(groupExport)).not.toContain((await group.read()).inviteCode);
  });
});

test('the export has the entries of an external person whom the account took over', async () => {
  const { ben, person, group } = await createSharedGroup();
  await group.addExpense(ben, { title: 'For Pia', among: ['Pia'] });
  const ids = { groupId: group.id, suggestionId: newId() };
  await person.run({
    type: 'suggestion.send',
    ...ids,
    proposal: { kind: 'claimPerson', targetId: group.idOf('Pia') },
  });
  await ben.run({ type: 'suggestion.accept', ...ids });

  expect(listTitles(findGroup(await fetchDataExport(person), group))).toEqual(['For Pia']);
});

test('an account that was never in a group cannot export its entries', async () => {
  const [{ group }, outsider] = await Promise.all([createSharedGroup(), world.person('Olga')]);
  const input = { groupId: group.id, requests: [{ collection: 'expenses', cursor: null }] };
  expect(await outsider.call(exportGroupEntries, input)).toEqual(refusal('notMember'));
});

test('a page starts after its cursor', async () => {
  const { person, group } = await createSharedGroup();
  const [firstId, secondId] = [
    (await group.addExpense(person)).id,
    (await group.addExpense(person)).id,
  ].sort();
  const result = await person.call(exportGroupEntries, {
    groupId: group.id,
    requests: [{ collection: 'expenses', cursor: firstId }],
  });
  expect(result.value).toMatchObject([{ entries: [{ id: secondId }], nextCursor: null }]);
});
