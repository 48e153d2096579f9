import { readdirSync } from 'node:fs';
import { deleteAccount } from '@/core/account/deletion';
import { unique } from '@/core/collections';
import { sendReminder } from '@/core/reminders/api';
import { createCard } from '@/dev/demo/cards';
import { directoryMediaAdmin } from '@/dev/functions/mediaDirectory';
import { newId, unwrap } from '@/dev/scenario/person';
import { runJob, sweepJobs } from '@/functions/src/jobs/jobs';
import { readAllDocuments } from '../support/documents';
import { createMemoryWorld } from '../support/memoryWorld';
import { createUniquePerson, findTraces, populateAccount, purchases } from '../support/privacyFixtures';
import { testWorld } from '../support/world';

const emulatedWorld = testWorld({ purchases });

const readMediaDirectory = () =>
  readdirSync(process.env.QUOTINO_MEDIA_FOLDER).map((fileName) => ({
    path: `media/${fileName}`,
    data: null,
  }));

const findStoredTraces = async (identifiers) =>
  findTraces([...(await readAllDocuments(emulatedWorld)), ...readMediaDirectory()], identifiers);

async function createSoleMember(world) {
  const person = await createUniquePerson(world);
  const group = await world.group(person, { externals: ['Pia'] });
  return { person, group, identifiers: await populateAccount(world, person, group) };
}

/** Adds what needs a second account: a card shared with `person`, a suggestion and a reminder. */
async function createMember(world, { isCreator = false } = {}) {
  const [person, ben] = await Promise.all([createUniquePerson(world), world.person('Ben')]);
  const [creator, member] = isCreator ? [person, ben] : [ben, person];
  const group = await world.group(creator, { members: [member], externals: ['Pia'] });
  const identifiers = await populateAccount(world, person, group);

  await createCard(ben, { sharedGroupIds: [group.id] });
  const { id: targetId, updatedAt: baseUpdatedAt } = await group.addExpense(ben, { amountMinor: 300 });
  const proposal = { kind: 'removeExpense', targetId, baseUpdatedAt };
  await person.run({ type: 'suggestion.send', groupId: group.id, suggestionId: newId(), proposal });
  unwrap(await person.call(sendReminder, { groupId: group.id, debtorId: group.idOf(ben) }));
  return { person, group, identifiers };
}

const createCreator = (world) => createMember(world, { isCreator: true });

async function createDepartedMember(world) {
  const fixture = await createMember(world);
  await fixture.person.run({ type: 'person.leave', groupId: fixture.group.id });
  return fixture;
}

const requestDeletion = async (person) =>
  unwrap(await person.call(deleteAccount, { confirmation: 'DELETE' }));

/** The second sweep runs the jobs that the first one schedules. */
async function finishJobs({ server }) {
  await sweepJobs(server);
  await sweepJobs(server);
}

class InjectedFailure extends Error {}

/** Runs the erasure of `person`, and throws after its `writeCount`th write. Returns whether it was interrupted. */
async function interruptErasure({ server }, person, writeCount: number): Promise<boolean> {
  let remainingCount = writeCount;
  const failAfter = (write) => async (argument) => {
    await write(argument);
    if (--remainingCount === 0) throw new InjectedFailure();
  };
  const { db, auth, media } = server;
  const failingServer = {
    ...server,
    db: { getAll: db.getAll.bind(db), query: db.query.bind(db), commit: failAfter(db.commit.bind(db)) },
    auth: { deleteUser: failAfter(auth.deleteUser.bind(auth)) },
    media: { ...media, delete: failAfter(media.delete) },
  };
  try {
    await runJob(failingServer, `eraseAccount_${person.userId}`);
    return false;
  } catch (error) {
    if (error instanceof InjectedFailure) return true;
    throw error;
  }
}

test('the sweep finds an undeleted account in every location that stores personal data', async () => {
  const { identifiers } = await createDepartedMember(emulatedWorld);
  const locations = unique((await findStoredTraces(identifiers)).map((path) => path.split('/')[0]));
  expect(locations.sort()).toEqual([
    'commandLog',
    'deviceTokens',
    'expenses',
    'groups',
    'imports',
    'inviteAttempts',
    'jobs',
    'loyaltyCards',
    'media',
    'notices',
    'participants',
    'purchases',
    'receipts',
    'supportRequests',
    'usageCounters',
    'users',
  ]);
});

describe.each([
  ['a member', createMember],
  ['a creator', createCreator],
  ['someone who left earlier', createDepartedMember],
])('deleting %s', (_role, createFixture) => {
  let person, group, identifiers, expectedNets;
  beforeAll(async () => {
    ({ person, group, identifiers } = await createFixture(emulatedWorld));
    expectedNets = await group.nets();
    await requestDeletion(person);
    await finishJobs(emulatedWorld);
  });

  test('leaves no trace in any collection or in the media directory', async () => {
    expect(await findStoredTraces(identifiers)).toEqual([]);
  });

  test('changes no balance', async () => {
    expect(await group.nets()).toEqual(expectedNets);
  });

  test('deletes the Auth user', async () => {
    expect((await emulatedWorld.auth.getUsers([{ uid: person.userId }])).users).toEqual([]);
  });
});

test('deleting a sole member leaves no trace of the account or of its group', async () => {
  const { person, group, identifiers } = await createSoleMember(emulatedWorld);
  await requestDeletion(person);
  await finishJobs(emulatedWorld);
  expect(await findStoredTraces([...identifiers, group.id])).toEqual([]);
});

test('an erasure that is interrupted repeatedly leaves no trace', async () => {
  const { person, identifiers } = await createCreator(emulatedWorld);
  await requestDeletion(person);
  let writeCount = 1;
  while (await interruptErasure(emulatedWorld, person, writeCount)) writeCount++;
  await finishJobs(emulatedWorld);

  expect(writeCount).toBeGreaterThan(5);
  expect(await findStoredTraces(identifiers)).toEqual([]);
});

// Each failure point needs a new account, so this test uses the in-memory database.
test.each([
  ['a member', createMember],
  ['a creator', createCreator],
  ['someone who left earlier', createDepartedMember],
  ['a sole member', createSoleMember],
])('the erasure of %s recovers from a failure after any one of its writes', async (_role, createFixture) => {
  let writeCount = 0;
  let isInterrupted = true;
  while (isInterrupted) {
    const auth = { getUsers: async (users) => ({ users }), deleteUser: jest.fn() };
    const world = createMemoryWorld({ auth, purchases, media: directoryMediaAdmin });
    const { person, identifiers } = await createFixture(world);
    await requestDeletion(person);
    isInterrupted = await interruptErasure(world, person, ++writeCount);
    await finishJobs(world);

    const traces = findTraces([...world.database.documents.values(), ...readMediaDirectory()], identifiers);
    expect({ writeCount, traces }).toEqual({ writeCount, traces: [] });
    expect(auth.deleteUser).toHaveBeenCalledWith(person.userId);
  }
  expect(writeCount).toBeGreaterThan(20);
});
