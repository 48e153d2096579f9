import fc from 'fast-check';
import { pickCardFields } from '@/core/wallet/card';
import { sortByUsage } from '@/core/wallet/list';
import { createCard, DEFAULT_CARD_FIELDS } from '@/dev/demo/cards';
import { decryptCard } from '@/functions/src/wallet/documents';
import { openWallet } from '@/lib/wallet/open';
import { buildVisibleCardsQuery } from '@/lib/wallet/queries';
import { isIndexed } from '../support/indexes';
import { createSimulation } from './simulation/setup';

const MAX_RETRY_DELAY_MS = 60_000;

async function restartWithWallet(device) {
  device.walletDisposers?.forEach((dispose) => dispose());
  device.walletDisposers = [];
  await device.restart();
  device.wallet = await openWallet({
    engine: device.engine,
    onClose: (dispose) => device.walletDisposers.push(dispose),
  });
}

const listCards = (device) => device.wallet.store.getState().cards;

async function startDevices(seed = 1) {
  const simulation = await createSimulation(seed);
  const { scheduler, devices } = simulation;
  for (const device of devices) await restartWithWallet(device);
  await scheduler.drainTasks();

  async function runUntilSynced(afterEachTask?) {
    for (let round = 0; round < 3; round++) {
      await scheduler.advanceTime(MAX_RETRY_DELAY_MS);
      await scheduler.drainTasks(afterEachTask);
    }
  }
  const [adaPhone, adaTablet, benPhone] = devices;
  return { ...simulation, adaPhone, adaTablet, benPhone, runUntilSynced };
}

test('the wallet query is indexed', () => {
  expect(isIndexed(buildVisibleCardsQuery('user'))).toBe(true);
});

test('a card added offline counts against the plan', async () => {
  const { adaPhone, runUntilSynced } = await startDevices();
  adaPhone.network.connected = false;
  void adaPhone.wallet.addCard('card', DEFAULT_CARD_FIELDS);
  await runUntilSynced();
  expect(adaPhone.engine.plan.store.getState().cards).toBe(1);
});

test('a card shared by someone else does not count against the plan', async () => {
  const { ada, group, benPhone, runUntilSynced } = await startDevices();
  await createCard(ada, { sharedGroupIds: [group.id] });
  await runUntilSynced();
  expect(listCards(benPhone)).toHaveLength(1);
  expect(benPhone.engine.plan.store.getState().cards).toBe(0);
});

test('rapid offline share toggles sync without a conflict', async () => {
  const { ada, group, adaPhone, benPhone, runUntilSynced } = await startDevices();
  const cardId = await createCard(ada);
  await runUntilSynced();
  adaPhone.network.connected = false;
  for (const isShared of [true, false, true]) void adaPhone.wallet.setCardShared(cardId, group.id, isShared);
  await runUntilSynced();
  adaPhone.network.connected = true;
  await runUntilSynced();
  expect(adaPhone.getOutboxItems()).toEqual([]);
  expect(listCards(benPhone)).toMatchObject([{ id: cardId }]);
});

test('a card is removed from the storage of other members when its owner leaves', async () => {
  const { ada, group, benPhone, runUntilSynced } = await startDevices();
  const readStoredCards = async () => (await benPhone.engine.vault.get('wallet/cards')).cards;
  await createCard(ada, { sharedGroupIds: [group.id] });
  await runUntilSynced();
  expect(await readStoredCards()).toHaveLength(1);
  await ada.run({ type: 'person.leave', groupId: group.id });
  await runUntilSynced();
  expect(await readStoredCards()).toEqual([]);
});

test('a refused edit does not block the deletion of its card', async () => {
  const { world, ada, adaPhone, adaTablet, runUntilSynced } = await startDevices();
  const cardId = await createCard(ada);
  await runUntilSynced();
  for (const device of [adaPhone, adaTablet]) void device.wallet.editCard(cardId, DEFAULT_CARD_FIELDS);
  await runUntilSynced();
  const refusedDevice = [adaPhone, adaTablet].find((device) => device.getOutboxItems().length > 0);
  void refusedDevice.wallet.deleteCard(cardId);
  await runUntilSynced();
  expect(await world.get(`loyaltyCards/${cardId}`)).toBeUndefined();
});

const SEEDS = fc.noBias(fc.integer({ min: 1, max: 2 ** 31 - 2 }));

test('queued cards never disappear while they sync, in any order of replies and snapshots', () =>
  fc.assert(
    fc.asyncProperty(SEEDS, async (seed) => {
      const { scheduler, adaPhone, runUntilSynced } = await startDevices(seed);
      adaPhone.network.connected = false;
      for (const cardId of ['a', 'b', 'c']) void adaPhone.wallet.addCard(cardId, DEFAULT_CARD_FIELDS);
      await runUntilSynced();
      adaPhone.network.connected = true;
      scheduler.faultsEnabled = true;
      await runUntilSynced(() => expect(listCards(adaPhone)).toHaveLength(3));
    }),
    { numRuns: 30, endOnFailure: true },
  ));

function runRandomAction({ scheduler: { random }, group }, device) {
  const card = random.pick(listCards(device).filter(({ ownerId }) => ownerId === device.engine.userId));
  const cardCode = { format: random.pick(['qr', 'code128']), code: device.createId() };
  const action = card ? random.pick(['add', 'edit', 'share', 'share', 'delete']) : 'add';
  if (action === 'add')
    return device.wallet.addCard(device.createId(), { ...DEFAULT_CARD_FIELDS, ...cardCode });
  if (action === 'edit') return device.wallet.editCard(card.id, { ...pickCardFields(card), ...cardCode });
  if (action === 'share')
    return device.wallet.setCardShared(card.id, group.id, card.sharedGroupIds.length === 0);
  return device.wallet.deleteCard(card.id);
}

/** Unblocks the commands that depend on a refused one, and returns the discarded items. */
function discardRefusedItems(device) {
  const refusedItems = device.getOutboxItems().filter(({ refusal }) => refusal);
  for (const { id } of refusedItems) void device.engine.outbox.discard(id);
  return refusedItems;
}

test('three devices converge on the cards of the server under random faults', () =>
  fc.assert(
    fc.asyncProperty(SEEDS, async (seed) => {
      const simulation = await startDevices(seed);
      const { scheduler, world, devices, runUntilSynced } = simulation;
      scheduler.faultsEnabled = true;
      for (let step = 0; step < 400; step++) {
        const device = scheduler.random.pick(devices);
        const percentile = scheduler.random.below(100);
        if (percentile < 1) await restartWithWallet(device);
        else if (percentile < 6) await scheduler.advanceTime(scheduler.random.below(20_000));
        else if (percentile < 12) void runRandomAction(simulation, device);
        await scheduler.runNextTask();
      }
      scheduler.faultsEnabled = false;
      do await runUntilSynced();
      while (devices.flatMap(discardRefusedItems).length > 0);

      for (const device of devices) {
        const documents = await world.query(buildVisibleCardsQuery(device.engine.userId));
        const expectedCards = documents.map((document) => decryptCard(world.server, document));
        expect(sortByUsage(listCards(device), {})).toEqual(sortByUsage(expectedCards, {}));
      }
    }),
    { numRuns: 60, endOnFailure: true },
  ));
