import { createHash } from 'node:crypto';
import { fetchGroupPayouts } from '@/core/payouts/api';
import { listedPeople, netOf } from '@/core/people/roster';
import { getCards } from '@/core/wallet/commands';
import { Person } from '@/dev/scenario/person';
import { openCipher } from '@/lib/storage/cipher';
import { createVault } from '@/lib/storage/vault';
import { createMemoryStorage } from '@/test/support/memoryDevice';
import { openMemorySession } from '@/test/support/memorySession';
import { createMemoryWorld } from '@/test/support/memoryWorld';
import { createMemoryMedia } from '@/test/support/receiptDevice';
import { createMemoryFiles } from '@/test/support/receiptFiles';
import { waitForState } from '@/test/support/stores';
// Version 1.0.0 wrote these two files. Never edit or regenerate them: a later format adds a migration.
import deviceSample from './format1/device.json';
import firestoreSample from './format1/firestore.json';

jest.mock('expo-crypto', () => jest.requireActual('./expoCrypto').nodeExpoCrypto);

const SAMPLE_TIME = Date.parse('2027-01-08T18:00:00Z');
const SAMPLE_KEYRING = new Map([[1, createHash('sha256').update('quotino development key').digest()]]);
const CONFIRMED_NETS = { Ada: 74_700, Ben: -41_600, Cleo: -33_100 };
/** Includes the outbox: Taxi (12.00 among 3), Bread raised by 3.00, and Lamp (30.00 among 3) with a photo. */
const NETS_WITH_OUTBOX = { Ada: 77_700, Ben: -43_100, Cleo: -34_600 };

const getNetsByName = (group) =>
  Object.fromEntries(listedPeople(group).map(({ id, name }) => [name, netOf(group, id)]));

const listSampleDocuments = (collection) =>
  Object.entries(firestoreSample).flatMap(([path, data]) =>
    path.startsWith(`${collection}/`) ? [data] : [],
  );

const [sampleGroup] = listSampleDocuments('groups');
const openSampleCipher = () => openCipher({ get: async (name) => deviceSample.secrets[name] });
const createSampleStorage = () => createMemoryStorage(new Map(Object.entries(deviceSample.storage)));

async function openSampleServer() {
  const { media, admin, storedFiles } = createMemoryMedia(sampleGroup.creatorId, () => SAMPLE_TIME);
  const world = createMemoryWorld({ now: () => SAMPLE_TIME, keyring: () => SAMPLE_KEYRING, media: admin });
  await world.database.commit(Object.entries(firestoreSample).map(([path, data]) => ({ path, data })));
  return { world, media, storedFiles, ada: new Person(world.server, sampleGroup.creatorId, 'Ada', '') };
}

async function openSampleDevice({ connected, storage = createSampleStorage() }) {
  const server = await openSampleServer();
  const files = createMemoryFiles();
  for (const [path, base64] of Object.entries(deviceSample.files))
    await files.write(path, Buffer.from(base64, 'base64'));
  const services = { files, media: server.media, sharing: {} };
  const cipher = await openSampleCipher();
  const session = await openMemorySession(server.world, server.ada, { services, storage, cipher, connected });
  const { all } = await waitForState(session.ledgers.store, (state) => state.all[0]?.complete);
  return { ...server, session, ledger: all[0] };
}

describe('the offline copy', () => {
  test('opens with its balances', async () => {
    const { ledger } = await openSampleDevice({ connected: false });
    expect(getNetsByName(ledger.group)).toEqual(NETS_WITH_OUTBOX);
  });

  test('opens with every row', async () => {
    const { ledger } = await openSampleDevice({ connected: false });
    expect(ledger).toMatchObject({
      expenses: [
        { title: 'Lamp' },
        { title: 'Taxi' },
        { title: 'Netflix', category: 'subscription' },
        { title: 'Bread', amountMinor: 600 },
        { title: 'Deposit', refund: true },
        { title: 'Fondue', note: 'Gruyères', original: { currency: 'CHF', rate: '1.05' } },
        { title: 'Rent' },
      ],
      settlements: [{ amountMinor: 10_000 }],
      subscriptions: [{ name: 'Netflix', nextDue: '2027-02-08' }],
      suggestions: [{ proposal: { kind: 'removeExpense' } }],
    });
  });

  test('opens with its cards', async () => {
    const { session } = await openSampleDevice({ connected: false });
    expect(session.wallet.store.getState().cards).toMatchObject([{ code: '2903734504821' }]);
  });

  test('opens with the last signed-in account', async () => {
    const vault = createVault(createSampleStorage(), await openSampleCipher(), 'device');
    expect(await vault.get('preferences')).toMatchObject({ lastUserId: sampleGroup.creatorId });
  });
});

describe('the outbox', () => {
  test('is accepted by the server', async () => {
    const { session, world } = await openSampleDevice({ connected: true });
    await waitForState(session.outbox.store, ({ items }) => items.length === 0);
    expect(getNetsByName(await world.require(`groups/${sampleGroup.id}`))).toEqual(NETS_WITH_OUTBOX);
  });

  test('uploads its queued photo', async () => {
    const { session, storedFiles } = await openSampleDevice({ connected: true });
    await waitForState(session.outbox.store, ({ items }) => items.length === 0);
    const [{ blob }] = storedFiles.values();
    expect(Buffer.from(await blob.arrayBuffer()).toString('hex')).toMatch(/^ffd8.+ffd9$/);
  });
});

describe('the Firestore documents', () => {
  test('sync to a new device', async () => {
    const { ledger } = await openSampleDevice({ connected: true, storage: createMemoryStorage() });
    expect(ledger.expenses).toHaveLength(5);
    expect(getNetsByName(ledger.group)).toEqual(CONFIRMED_NETS);
  });

  test('hold a card code that decrypts', async () => {
    const { ada } = await openSampleServer();
    const cardIds = listSampleDocuments('loyaltyCards').map(({ id }) => id);
    expect((await ada.call(getCards, { cardIds })).value).toMatchObject([{ code: '2903734504821' }]);
  });

  test('hold an IBAN that decrypts', async () => {
    const { ada } = await openSampleServer();
    const benId = sampleGroup.people.find(({ name }) => name === 'Ben').id;
    const result = await ada.call(fetchGroupPayouts, { groupId: sampleGroup.id, participantIds: [benId] });
    expect(JSON.stringify(result.value[benId])).toContain('IT60X0542811101000000123456');
  });
});
