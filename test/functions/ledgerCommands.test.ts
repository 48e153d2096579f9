import { sendCommand } from '@/core/api/command';
import { recount } from '@/core/balances/nets';
import { fieldsOf } from '@/core/model/expense';
import { usageOf } from '@/core/store/queries';
import { newId } from '@/dev/scenario/person';
import { refusal, testWorld } from '@/test/support/world';

const world = testWorld();
let ada;
let group;

beforeEach(async () => {
  ada = await world.person('Ada');
  group = await world.group(ada, { externals: ['Ben', 'Cy'] });
});

function buildAddCommand(overrides = {}) {
  const fields = { ...group.expenseFields(ada, { amountMinor: 1000 }), ...overrides };
  return { type: 'expense.add', groupId: group.id, expenseId: newId(), fields };
}

const buildShares = (amounts) =>
  [...group.ids.values()].map((participantId, index) => ({
    participantId,
    shareUnits: null,
    amountMinor: amounts[index],
  }));

test('an expense updates the stored balances', async () => {
  await ada.run(buildAddCommand());
  expect(await group.nets()).toEqual({ Ada: 666, Ben: -333, Cy: -333 });
});

test('an edit writes one activity entry with the fields before and after', async () => {
  const expense = await group.addExpense(ada, { title: 'Diner' });
  const fields = { ...fieldsOf(expense), title: 'Dinner' };

  await ada.run({
    type: 'expense.edit',
    groupId: group.id,
    expenseId: expense.id,
    baseUpdatedAt: expense.updatedAt,
    fields,
  });

  expect(
    await world.query({ collection: 'activity', where: [['subjectId', '==', expense.id]] }),
  ).toMatchObject([
    { event: { type: 'expense.added' } },
    { actorId: group.idOf(ada), event: { before: { title: 'Diner' }, after: { title: 'Dinner' } } },
  ]);
});

test('a command that is sent five times at once is counted once', async () => {
  const [command, commandId] = [buildAddCommand(), newId()];

  const results = await Promise.all(Array.from({ length: 5 }, () => ada.send(command, commandId)));

  expect(results).toEqual(Array(5).fill({ ok: true, value: { seq: (await group.read()).seq } }));
  expect(await world.query(usageOf(ada.userId))).toMatchObject([{ expensesCreated: 1 }]);
});

test('a delayed duplicate of a refused command is refused even though it has become valid', async () => {
  const participantId = newId();
  const command = buildAddCommand({ payerParticipantId: participantId });
  const envelope = { id: newId(), mark: { deviceId: 'phone', number: 1 }, at: 1, currency: 'EUR', command };
  await ada.call(sendCommand, envelope);
  await ada.run({ type: 'person.add', groupId: group.id, participantId, name: 'Di' });

  expect(await ada.call(sendCommand, envelope)).toEqual(refusal('personUnavailable'));
});

test("an amount that was entered in a currency other than the group's is refused", async () => {
  const envelope = { id: newId(), mark: { deviceId: 'phone', number: 1 }, at: 1, currency: 'JPY' };
  const result = await ada.call(sendCommand, { ...envelope, command: buildAddCommand() });
  expect(result).toEqual(refusal('currencyChanged'));
});

test.each([
  ['a blank title', { title: ' ' }],
  ['a title of 101 characters', { title: 'x'.repeat(101) }],
  ['a negative amount', { amountMinor: -1000 }],
  ['a fractional amount', { amountMinor: 10.5 }],
  ['an amount above the limit', { amountMinor: 100_000_001 }],
  ['a date that does not exist', { date: '2027-02-30' }],
  ['no shares', { shares: [] }],
  ['a server-owned field', { createdBy: 'someoneElse' }],
])('an expense with %s is refused as invalid', async (_description, overrides) => {
  expect(await ada.send(buildAddCommand(overrides))).toEqual(refusal('invalid'));
});

test.each([
  ['amounts', [333, 333, 333]],
  ['equal', [0, 500, 500]],
  ['equal', [333, 333, 334]],
])('a split of 1000 in %s mode into %j is refused', async (splitMode, amounts) => {
  const command = buildAddCommand({ splitMode, shares: buildShares(amounts) });
  expect(await ada.send(command)).toEqual(refusal('unbalanced'));
});

test('50 concurrent writers all commit, and the balances equal a recount', async () => {
  const writers = await Promise.all(
    Array.from({ length: 50 }, (_, index) => world.person(`Writer ${index}`)),
  );
  for (const writer of writers) await world.join(writer, group);

  await Promise.all(writers.map((writer, index) => group.addExpense(writer, { amountMinor: 1000 + index })));

  const [storedGroup, expenses] = await Promise.all([group.read(), group.rows('expenses')]);
  expect(expenses).toHaveLength(50);
  expect(storedGroup.nets).toEqual(recount(storedGroup, expenses));
});
