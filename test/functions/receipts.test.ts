import { addDays } from '@/core/days/day';
import { buildReceiptEdit } from '@/core/receipts/edit';
import { registerReceipt } from '@/core/receipts/endpoints';
import { PHOTO_MAX_BYTES } from '@/core/receipts/photo';
import { uploadFile, uploadReceipt } from '@/dev/demo/receipts';
import { readMediaFile, writeMediaFile } from '@/dev/functions/mediaDirectory';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { sweepJobs } from '@/functions/src/jobs/jobs';
import { receipts } from '@/functions/src/receipts';
import { getReceiptPath } from '@/functions/src/receipts/record';
import { buildDeleteCommand, buildRestoreCommand } from '../support/expenseCommands';
import { refusal, testWorld } from '../support/world';

const JPEG = Buffer.from('photo');
const world = testWorld();
const worldWithoutMedia = testWorld({ media: undefined });
let ada, ben, group, key, expense;

beforeEach(async () => {
  world.travelTo(null);
  [ada, ben] = await Promise.all(['Ada', 'Ben'].map((name) => world.person(name, { pro: true })));
  group = await world.group(ben, { members: [ada] });
  key = await uploadReceipt(ada, JPEG);
  expense = await group.addExpense(ada, { receiptKey: key, among: [ada] });
});

const readExpense = () => world.require(`expenses/${expense.id}`);
const downgradePlan = (person) => world.patch(`users/${person.userId}`, { plan: 'free', proUntil: null });
const attachToNewExpense = async (person, receiptKey) =>
  person.send(buildReceiptEdit(await group.addExpense(person), receiptKey));

function runJobsAfterDays(dayCount: number) {
  world.travelTo(addDays(world.today(), dayCount));
  return sweepJobs(world.server);
}

describe('registration', () => {
  test('is idempotent for an attached photo', async () => {
    expect((await ada.call(registerReceipt, { key })).ok).toBe(true);
    expect(await world.get(getReceiptPath(key))).toMatchObject({ status: 'attached', expenseId: expense.id });
  });

  test('refuses another account’s file', async () => {
    const foreignKey = await uploadFile(ben, JPEG);
    expect(await ada.call(registerReceipt, { key: foreignKey })).toEqual(refusal('receiptNotYours'));
  });

  test('refuses a file over 2 MB', async () => {
    const largeKey = writeMediaFile(ada.userId, Buffer.alloc(PHOTO_MAX_BYTES + 1), Date.now());
    expect(await ada.call(registerReceipt, { key: largeKey })).toEqual(refusal('invalid'));
  });

  test('is unavailable without a MediaAdmin', async () => {
    const cy = await worldWithoutMedia.person('Cy', { pro: true });
    expect(await cy.call(registerReceipt, { key })).toEqual(refusal('unavailable'));
  });
});

describe('attaching', () => {
  test('works on a billed expense', async () => {
    const { id } = await new SubscriptionScenario(world, group).add(ada);
    const billed = (await group.rows('expenses')).find(({ subscriptionId }) => subscriptionId === id);
    const receiptKey = await uploadReceipt(ada, JPEG);
    await ada.run(buildReceiptEdit(billed, receiptKey));
    expect(await world.get(`expenses/${billed.id}`)).toMatchObject({ receiptKey, subscriptionId: id });
  });

  test.each([
    ['another member’s upload', () => uploadReceipt(ben, JPEG)],
    ['an unregistered upload', () => uploadFile(ada, JPEG)],
    ['the photo of another expense', () => key],
    ['a local key', () => 'local:1'],
  ])('refuses %s', async (_title, getKey) => {
    expect(await attachToNewExpense(ada, await getKey())).toEqual(refusal('receiptNotYours'));
  });

  test('is refused on the free plan', async () => {
    await downgradePlan(ada);
    expect(await attachToNewExpense(ada, await uploadReceipt(ada, JPEG))).toEqual(
      refusal('planLimit', 'receipts'),
    );
  });

  test('one photo to two groups concurrently succeeds once', async () => {
    const receiptKey = await uploadReceipt(ada, JPEG);
    const groups = [group, await world.group(ada)];
    const results = await Promise.allSettled(groups.map((target) => target.addExpense(ada, { receiptKey })));
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('is not required again for an edit after a downgrade', async () => {
    await downgradePlan(ada);
    await ada.run(buildReceiptEdit({ ...expense, title: 'Market' }, key));
    expect(await readExpense()).toMatchObject({ title: 'Market', receiptKey: key });
  });
});

describe('restoring a deleted expense', () => {
  beforeEach(() => ada.run(buildDeleteCommand(expense)));

  test('returns its photo permanently, also on the free plan', async () => {
    await downgradePlan(ada);
    await runJobsAfterDays(0);
    await ada.run(buildRestoreCommand(expense));
    await runJobsAfterDays(40);
    expect(readMediaFile((await readExpense()).receiptKey)).toEqual(JPEG);
  });

  test('does not attach a new photo on the free plan', async () => {
    await downgradePlan(ada);
    const command = buildRestoreCommand(expense, await uploadReceipt(ada, JPEG));
    expect(await ada.send(command)).toEqual(refusal('planLimit', 'receipts'));
  });

  test('is the only way to reuse its photo', async () => {
    expect(await attachToNewExpense(ada, key)).toEqual(refusal('receiptNotYours'));
  });
});

describe('deleting files', () => {
  test.each([
    ['replaced', async () => buildReceiptEdit(expense, await uploadReceipt(ada, JPEG)), 0],
    ['removed', () => buildReceiptEdit(expense, null), 0],
    ['deleted with its expense', () => buildDeleteCommand(expense), 2],
  ])('a photo that was %s leaves no file and no record', async (_title, buildCommand, dayCount) => {
    await ada.run(await buildCommand());
    await runJobsAfterDays(dayCount);
    expect(readMediaFile(key)).toBeUndefined();
    expect(await world.get(getReceiptPath(key))).toBeUndefined();
  });

  test('a photo that is never attached is kept for 30 days', async () => {
    const unattachedKey = await uploadReceipt(ada, JPEG);
    await runJobsAfterDays(28);
    expect(readMediaFile(unattachedKey)).toEqual(JPEG);
    await runJobsAfterDays(3);
    expect(readMediaFile(unattachedKey)).toBeUndefined();
  });

  test('an unregistered upload is deleted, and the attached one is kept', async () => {
    await uploadFile(ada, JPEG);
    await runJobsAfterDays(2);
    expect(await world.server.media.listFiles(ada.userId)).toMatchObject([{ key }]);
  });

  test('deleting a group deletes its photos', async () => {
    await ben.run({ type: 'group.delete', groupId: group.id });
    await runJobsAfterDays(0);
    expect(readMediaFile(key)).toBeUndefined();
  });
});

describe('account data', () => {
  test('eraseAccount deletes attached, unattached and unregistered files', async () => {
    await Promise.all([uploadReceipt(ada, JPEG), uploadFile(ada, JPEG)]);
    await receipts.eraseAccount(world.server, ada.userId);
    expect(await world.server.media.listFiles(ada.userId)).toEqual([]);
  });

  test('eraseAccount leaves no record or job that names the account', async () => {
    await receipts.eraseAccount(world.server, ada.userId);
    const documents = await Promise.all(
      ['receipts', 'jobs'].map((collection) => world.query({ collection, where: [] })),
    );
    expect(JSON.stringify(documents)).not.toContain(ada.userId);
  });

  test('eraseAccount clears the key on an expense in a group that the uploader left', async () => {
    await ada.run({ type: 'person.leave', groupId: group.id });
    await receipts.eraseAccount(world.server, ada.userId);
    expect(await readExpense()).toMatchObject({ receiptKey: null, shares: expense.shares });
  });

  test('eraseAccount keeps other members’ photos', async () => {
    await receipts.eraseAccount(world.server, ben.userId);
    expect(readMediaFile(key)).toEqual(JPEG);
  });

  test('exportAccount lists the account’s uploads', async () => {
    expect(await receipts.exportAccount(world.server, ada.userId)).toEqual({
      receipts: [
        { key, status: 'attached', groupId: group.id, expenseId: expense.id, uploadedAt: expect.any(Number) },
      ],
    });
  });
});
