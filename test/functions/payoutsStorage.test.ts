import { inspect } from 'node:util';
import { fetchOwnPayouts } from '@/core/payouts/api';
import { EMPTY_PAYOUT_DETAILS } from '@/core/payouts/details';
import { buildExternalIbanCommand, buildOwnPayoutsCommand, SAMPLE_IBANS } from '@/dev/demo/payouts';
import { payouts } from '@/functions/src/payouts';
import { readAllDocuments } from '../support/documents';
import { createFlat } from '../support/payoutsFixtures';
import { refusal, testWorld } from '../support/world';

const logError = jest.fn();
const world = testWorld({ logError });
const worldWithoutKey = testWorld({ keyring: () => undefined });
const IBAN = SAMPLE_IBANS.IT;
const SAVE_COMMAND = buildOwnPayoutsCommand({ iban: IBAN, revolutHandle: 'anna' });

afterEach(() => jest.restoreAllMocks());

test('no document contains a plaintext IBAN, after accepted and refused commands', async () => {
  const { creator, member, group } = await createFlat(world);
  await creator.run(SAVE_COMMAND);
  await creator.run(buildExternalIbanCommand(group, 'Pablo', IBAN));
  await member.send(buildExternalIbanCommand(group, 'Pablo', IBAN));
  await group.pay(member, member, creator, 100);

  const dump = JSON.stringify(await readAllDocuments(world));
  for (const collection of ['users', 'externalPayouts', 'commandLog', 'activity'])
    expect(dump).toContain(`"${collection}/`);
  expect(dump).not.toContain(IBAN.slice(4));
});

test('the error logged for a failed write does not contain the IBAN', async () => {
  const owner = await world.person('Anna');
  jest.spyOn(world.server.db, 'commit').mockImplementation(async (writes) => {
    throw new Error(`Commit failed: ${JSON.stringify(writes)}`);
  });
  await owner.send(SAVE_COMMAND);
  const log = inspect(logError.mock.calls, { depth: null });
  expect(log).toContain('Commit failed');
  expect(log).not.toContain(IBAN.slice(4));
});

test('a ciphertext copied to another account does not decrypt', async () => {
  const { creator, member } = await createFlat(world);
  await creator.run(SAVE_COMMAND);
  const { iban } = await world.require(`users/${creator.userId}`);
  await world.patch(`users/${member.userId}`, { iban });
  expect(await member.call(fetchOwnPayouts, {})).toEqual(refusal('serverFault'));
});

test('an IBAN is refused when the server has no key', async () => {
  const owner = await worldWithoutKey.person('Anna');
  expect(await owner.send(SAVE_COMMAND)).toEqual(refusal('unavailable'));
});

test('exportAccount returns the plaintext details', async () => {
  const owner = await world.person('Anna');
  await owner.run(SAVE_COMMAND);
  expect(await payouts.exportAccount(world.server, owner.userId)).toEqual({
    payoutDetails: SAVE_COMMAND.details,
  });
});

test('eraseAccount clears every payout field', async () => {
  const owner = await world.person('Anna');
  await owner.run(SAVE_COMMAND);
  await payouts.eraseAccount(world.server, owner.userId);
  expect(await world.require(`users/${owner.userId}`)).toMatchObject(EMPTY_PAYOUT_DETAILS);
});

test('eraseGroup deletes the IBANs of external people', async () => {
  const { creator, group } = await createFlat(world);
  await creator.run(buildExternalIbanCommand(group, 'Pablo', IBAN));
  await payouts.eraseGroup(world.server, group.id);
  expect(await world.get(`externalPayouts/${group.idOf('Pablo')}`)).toBeUndefined();
});
