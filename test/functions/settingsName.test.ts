import { syncParticipantNames } from '@/functions/src/account/rename';
import { testWorld } from '../support/world';

const world = testWorld();

let anna, ben, group;
beforeEach(async () => {
  [anna, ben] = await Promise.all([world.person('Anna', { pro: true }), world.person('Ben')]);
  group = await world.group(ben, { members: [anna] });
});

async function renameAccount(person, displayName) {
  await world.patch(`users/${person.userId}`, { displayName });
  await syncParticipantNames(world.server, person.userId);
}

const listNames = async (scenarioGroup) => (await scenarioGroup.read()).people.map(({ name }) => name);

test('a new name reaches every group of the account', async () => {
  const secondGroup = await world.group(anna);
  await renameAccount(anna, 'Annalisa');
  expect(await listNames(group)).toEqual(['Ben', 'Annalisa']);
  expect(await listNames(secondGroup)).toEqual(['Annalisa']);
});

test('a rename leaves the balances unchanged', async () => {
  await group.addExpense(anna, { amountMinor: 3000 });
  await renameAccount(anna, 'Annalisa');
  expect(await group.nets()).toEqual({ Anna: 1500, Ben: -1500 });
});

test('a repeated event writes nothing', async () => {
  await renameAccount(anna, 'Annalisa');
  const expected = await group.read();
  await syncParticipantNames(world.server, anna.userId);
  expect(await group.read()).toEqual(expected);
});

test('a rename does not restore access to a group that the account left', async () => {
  await anna.run({ type: 'person.leave', groupId: group.id });
  await renameAccount(anna, 'Annalisa');
  expect((await group.read()).memberIds).toEqual([ben.userId]);
});

test('a late event does not write the name of a deleted account', async () => {
  await world.patch(`users/${anna.userId}`, { deletedAt: 1 });
  await renameAccount(anna, 'Annalisa');
  expect(await listNames(group)).not.toContain('Annalisa');
});
