import { addDays } from '@/core/days/day';
import { beginImport, MAX_ENTRY_COUNT, publishImport, stageImportChunk } from '@/core/imports/api';
import { netOf } from '@/core/people/roster';
import { groupsOf, usageOf } from '@/core/store/queries';
import { unwrap } from '@/dev/scenario/person';
import { imports } from '@/functions/src/imports';
import { MAX_OPEN_IMPORT_COUNT } from '@/functions/src/imports/begin';
import { buildRecordQuery } from '@/functions/src/imports/records';
import { runJob } from '@/functions/src/jobs/jobs';
import { uploadImport } from '@/lib/imports/upload';
import { buildRequest, generateSplitwiseCsv, SPLITWISE_CSV } from '../support/importFixtures';
import { refusal, testWorld } from '../support/world';

const world = testWorld();
afterEach(() => world.travelTo(null));

const TWO_CHUNK_CSV = generateSplitwiseCsv(401);

const createFreeUser = () => world.person('Anna');
const createProUser = () => world.person('Anna', { pro: true });
const listDocuments = (collection, groupId) =>
  world.query({ collection, where: [['groupId', '==', groupId]] });
const listGroups = (person) => world.query(groupsOf(person.userId));
const getUsage = async (person) => (await world.query(usageOf(person.userId)))[0]?.expensesCreated ?? 0;
const getBalances = (group) =>
  Object.fromEntries(group.people.map(({ id, name }) => [name, netOf(group, id)]));

async function listStagedDocuments(groupId) {
  const collections = ['expenses', 'settlements', 'importChunks', 'imports'];
  return (await Promise.all(collections.map((collection) => listDocuments(collection, groupId)))).flat();
}

async function importGroup(person, request = buildRequest(SPLITWISE_CSV)) {
  const { groupId } = unwrap(await uploadImport(person, request));
  return world.require(`groups/${groupId}`);
}

/** Cancels the upload after its first chunk. Returns the unpublished group's id. */
async function stageFirstChunk(person, request = buildRequest(SPLITWISE_CSV)) {
  const controller = new AbortController();
  await uploadImport(person, request, { signal: controller.signal, onProgress: () => controller.abort() });
  return (await world.require(`imports/${person.userId}_${request.importId}`)).groupId;
}

async function runCleanupLater(groupId) {
  world.travelTo(addDays(world.today(), 2));
  await runJob(world.server, `deleteImportStaging_${groupId}`);
}

describe('a published import', () => {
  let carla, group;
  beforeAll(async () => {
    carla = await world.person('Carla R');
    group = await importGroup(carla, buildRequest(SPLITWISE_CSV, { selfIndex: 2 }));
  });

  test('has the nets of the file', () => {
    expect(getBalances(group)).toEqual({ 'Carla R': -43_950, Anna: 75_500, Benoît: -31_550 });
  });

  test('lists who owes whom', () => {
    expect(group.transfers.map(({ amountMinor }) => amountMinor)).toEqual([43_950, 31_550]);
  });

  test('lists the importer first and the others as external people', () => {
    expect(group.people.map(({ userId }) => userId)).toEqual([carla.userId, null, null]);
  });

  test('belongs to the importer', async () => {
    const rows = [
      ...(await listDocuments('expenses', group.id)),
      ...(await listDocuments('settlements', group.id)),
    ];
    expect(rows.map(({ createdBy }) => createdBy)).toEqual(new Array(5).fill(group.people[0].id));
  });

  test('has one activity entry', async () => {
    expect(await listDocuments('activity', group.id)).toMatchObject([
      { event: { type: 'group.imported', entries: 5 } },
    ]);
  });

  test('counts its expenses, but not its payments, toward the plan', async () => {
    expect(await getUsage(carla)).toBe(4);
  });
});

test('an external person with the importer’s display name is renamed', async () => {
  const group = await importGroup(await createFreeUser(), buildRequest(SPLITWISE_CSV, { selfIndex: 1 }));
  expect(getBalances(group)).toEqual({ Anna: -31_550, 'Anna (2)': 75_500, Carla: -43_950 });
});

test('each collection head is the highest seq of its rows', async () => {
  const request = buildRequest(generateSplitwiseCsv(400));
  request.entries.push(buildRequest(SPLITWISE_CSV).entries.at(-1));
  request.manifest.settlementCount = 1;

  const group = await importGroup(await createProUser(), request);

  for (const collection of ['expenses', 'settlements']) {
    const rows = await listDocuments(collection, group.id);
    expect(group.heads[collection]).toBe(Math.max(...rows.map(({ seq }) => seq)));
  }
});

describe('retries', () => {
  test('an import with a missing chunk cannot be published', async () => {
    const [anna, request] = [await createProUser(), buildRequest(TWO_CHUNK_CSV)];
    await stageFirstChunk(anna, request);
    expect(await anna.call(publishImport, { importId: request.importId })).toEqual(refusal('invalid'));
    expect(await listGroups(anna)).toEqual([]);
  });

  test('an interrupted import resumes at its missing chunks', async () => {
    const [anna, request] = [await createProUser(), buildRequest(TWO_CHUNK_CSV)];
    await stageFirstChunk(anna, request);
    const { importId, manifest } = request;
    expect(unwrap(await anna.call(beginImport, { importId, manifest }))).toEqual({
      missingChunkIndexes: [1],
    });
  });

  test('concurrent uploads of one request count once', async () => {
    const [anna, request] = [await createProUser(), buildRequest(SPLITWISE_CSV)];
    await Promise.all([importGroup(anna, request), importGroup(anna, request)]);
    expect(await listGroups(anna)).toHaveLength(1);
    expect(await getUsage(anna)).toBe(4);
  });

  test('a retry days after publication returns the same group', async () => {
    const [anna, request] = [await createFreeUser(), buildRequest(SPLITWISE_CSV)];
    const group = await importGroup(anna, request);
    await runCleanupLater(group.id);
    expect(await importGroup(anna, request)).toEqual(group);
  });

  test('a changed request discards the earlier staging', async () => {
    const anna = await createFreeUser();
    const groupId = await stageFirstChunk(anna, buildRequest(SPLITWISE_CSV, { importId: 'a' }));
    await importGroup(anna, buildRequest(SPLITWISE_CSV, { importId: 'a', entriesVersion: '2' }));
    expect(await listStagedDocuments(groupId)).toEqual([]);
  });
});

describe('the free plan', () => {
  test('allows 30 expenses', async () => {
    const anna = await createFreeUser();
    await importGroup(anna, buildRequest(generateSplitwiseCsv(30)));
    expect(await getUsage(anna)).toBe(30);
  });

  test('refuses 31 expenses', async () => {
    const result = await uploadImport(await createFreeUser(), buildRequest(generateSplitwiseCsv(31)));
    expect(result).toEqual(refusal('planLimit', 'expenses'));
  });

  test('refuses a second group', async () => {
    const anna = await createFreeUser();
    await world.group(anna);
    expect(await uploadImport(anna, buildRequest(SPLITWISE_CSV))).toEqual(refusal('planLimit', 'groups'));
  });

  test.each([
    ['expenses', async () => {}],
    ['groups', (person) => world.group(person)],
  ])('checks the limit on %s again at publication', async (gate, prepareAccount) => {
    const [anna, request] = [await createProUser(), buildRequest(generateSplitwiseCsv(31))];
    await stageFirstChunk(anna, request);
    await prepareAccount(anna);
    await world.patch(`users/${anna.userId}`, { plan: 'free' });
    expect(await anna.call(publishImport, { importId: request.importId })).toEqual(
      refusal('planLimit', gate),
    );
  });

  test('allows opening balances without counting them', async () => {
    const anna = await createFreeUser();
    const group = await importGroup(anna, buildRequest(SPLITWISE_CSV, { scope: 'openingBalances' }));
    expect(getBalances(group)).toEqual({ Anna: 75_500, Benoît: -31_550, Carla: -43_950 });
    expect(await getUsage(anna)).toBe(0);
  });

  test('refuses expenses that the manifest declares as payments', async () => {
    const request = buildRequest(generateSplitwiseCsv(31));
    Object.assign(request.manifest, { expenseCount: 0, settlementCount: 31 });
    expect(await uploadImport(await createFreeUser(), request)).toEqual(refusal('invalid'));
  });
});

describe('validation', () => {
  test.each([
    ['shares that differ from the amount', 0, { amountMinor: 1 }, 'unbalanced'],
    ['an unknown payer', 0, { payerParticipantId: '3' }, 'personUnavailable'],
    ['a receipt', 0, { receiptKey: 'receipts/1' }, 'invalid'],
    ['a payment to oneself', 4, { fromParticipantId: '0', toParticipantId: '0' }, 'invalid'],
  ])('refuses an entry with %s', async (_, entryIndex, patch, code) => {
    const request = buildRequest(SPLITWISE_CSV);
    Object.assign(request.entries[entryIndex], patch);
    expect(await uploadImport(await createFreeUser(), request)).toEqual(refusal(code));
  });

  test('refuses a chunk beyond the manifest', async () => {
    const [anna, request] = [await createFreeUser(), buildRequest(SPLITWISE_CSV)];
    await stageFirstChunk(anna, request);
    const input = {
      importId: request.importId,
      chunkIndex: 1,
      entriesVersion: '1',
      entries: request.entries,
    };
    expect(await anna.call(stageImportChunk, input)).toEqual(refusal('invalid'));
  });

  test('refuses more entries than the limit', async () => {
    const { importId, manifest } = buildRequest(SPLITWISE_CSV);
    const input = { importId, manifest: { ...manifest, settlementCount: MAX_ENTRY_COUNT } };
    expect(await (await createProUser()).call(beginImport, input)).toEqual(refusal('invalid'));
  });

  test('refuses to publish another account’s import', async () => {
    const request = buildRequest(SPLITWISE_CSV);
    await stageFirstChunk(await createFreeUser(), request);
    const ben = await world.person('Ben');
    expect(await ben.call(publishImport, { importId: request.importId })).toEqual(refusal('notFound'));
  });

  test('limits the number of open imports per account', async () => {
    const anna = await createFreeUser();
    for (let count = 0; count < MAX_OPEN_IMPORT_COUNT; count++) await stageFirstChunk(anna);
    expect(await uploadImport(anna, buildRequest(SPLITWISE_CSV))).toEqual(refusal('tooManyTries'));
  });
});

describe('cleanup', () => {
  test('the delayed job deletes an abandoned import', async () => {
    const groupId = await stageFirstChunk(await createFreeUser());
    await runCleanupLater(groupId);
    expect(await listStagedDocuments(groupId)).toEqual([]);
  });

  test('the delayed job keeps the rows of a published import', async () => {
    const group = await importGroup(await createFreeUser());
    await runCleanupLater(group.id);
    expect(await listDocuments('expenses', group.id)).toHaveLength(4);
  });

  test('eraseAccount deletes an unpublished import', async () => {
    const anna = await createFreeUser();
    const groupId = await stageFirstChunk(anna);
    await imports.eraseAccount(world.server, anna.userId);
    expect(await listStagedDocuments(groupId)).toEqual([]);
  });

  test('eraseAccount leaves only the rows of a published import', async () => {
    const anna = await createFreeUser();
    const group = await importGroup(anna);
    await imports.eraseAccount(world.server, anna.userId);
    expect(await listStagedDocuments(group.id)).toMatchObject(new Array(5).fill({ seq: 1 }));
  });

  test('eraseGroup deletes the import’s record', async () => {
    const group = await importGroup(await createFreeUser());
    await imports.eraseGroup(world.server, group.id);
    expect(await world.query(buildRecordQuery({ groupId: group.id }))).toEqual([]);
  });
});

test('exportAccount lists the account’s imports', async () => {
  const anna = await createFreeUser();
  const group = await importGroup(anna);
  expect(await imports.exportAccount(world.server, anna.userId)).toEqual({
    imports: [{ status: 'published', groupId: group.id }],
  });
});

test('exportAccount does not reveal the id of an unpublished group', async () => {
  const anna = await createFreeUser();
  const groupId = await stageFirstChunk(anna);
  expect(JSON.stringify(await imports.exportAccount(world.server, anna.userId))).not.toContain(groupId);
});
