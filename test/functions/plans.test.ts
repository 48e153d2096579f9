import { openAccount } from '@/core/account/open';
import { sendCommand } from '@/core/api/command';
import { syncPlan } from '@/core/billing/api';
import { DAY_MS } from '@/core/days/day';
import { fieldsOf } from '@/core/model/expense';
import { createCard, DEFAULT_CARD_FIELDS } from '@/dev/demo/cards';
import { newId } from '@/dev/scenario/person';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { buildCreateGroupCommand } from '@/test/support/groups';
import { readExpenseCount, readPlanStatus, setExpenseCount } from '@/test/support/plans';
import { refusal, testWorld } from '@/test/support/world';

const ACCEPTED = { ok: true };

let serverTime, anna, ben, group;
const world = testWorld({ now: () => serverTime });

const buildAddExpense = (person, fields?) => ({
  type: 'expense.add',
  groupId: group.id,
  expenseId: newId(),
  fields: group.expenseFields(person, fields),
});
const buildExpenseCommand = (type, { id, updatedAt }) => ({
  type,
  groupId: group.id,
  expenseId: id,
  baseUpdatedAt: updatedAt,
});
const sendExpense = (person, fields?) => person.send(buildAddExpense(person, fields));
const patchUser = (person, fields) => world.patch(`users/${person.userId}`, fields);

beforeEach(async () => {
  serverTime = Date.parse('2030-01-15T12:00:00Z');
  [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
  group = await world.group(anna, { members: [ben] });
});

test('ten parallel saves at 28 expenses let exactly two through', async () => {
  await setExpenseCount(world, anna, 28);
  const results = await Promise.all(Array.from({ length: 10 }, () => sendExpense(anna)));
  expect(results.filter(({ ok }) => !ok)).toEqual(Array(8).fill(refusal('planLimit', 'expenses')));
  expect(await group.rows('expenses')).toHaveLength(2);
  expect(await readExpenseCount(world, anna)).toBe(30);
});

test('only one of five parallel groups is created on the free plan', async () => {
  const cleo = await world.person('Cleo');
  const results = await Promise.all(Array.from({ length: 5 }, () => cleo.send(buildCreateGroupCommand())));
  expect(results.filter(({ ok }) => !ok)).toEqual(Array(4).fill(refusal('planLimit', 'groups')));
});

test('an expense counts against its creator, not its payer', async () => {
  await group.addExpense(anna, { payer: ben });
  expect([await readExpenseCount(world, anna), await readExpenseCount(world, ben)]).toEqual([1, 0]);
});

test('an expense that is refused for its receipt is not counted', async () => {
  expect(await sendExpense(anna, { receiptKey: 'photo' })).toEqual(refusal('planLimit', 'receipts'));
  expect(await readExpenseCount(world, anna)).toBe(0);
});

describe('at 30 expenses in January', () => {
  let lastExpense;

  beforeEach(async () => {
    await setExpenseCount(world, anna, 29);
    lastExpense = await group.addExpense(anna);
  });

  test('deleting an expense gives nothing back', async () => {
    await anna.run(buildExpenseCommand('expense.delete', lastExpense));
    expect(await sendExpense(anna)).toEqual(refusal('planLimit', 'expenses'));
  });

  test('moving to a new group does not reset the count', async () => {
    await anna.run({ type: 'person.leave', groupId: group.id });
    group = await world.group(anna);
    expect(await sendExpense(anna)).toEqual(refusal('planLimit', 'expenses'));
  });

  test('opening the account again does not reset the count', async () => {
    await anna.call(openAccount, { displayName: 'Anna', locale: 'en', theme: 'system', timeZone: 'UTC' });
    expect(await sendExpense(anna)).toEqual(refusal('planLimit', 'expenses'));
  });

  test('an expense dated in another month is refused', async () => {
    expect(await sendExpense(anna, { date: '2029-12-01' })).toEqual(refusal('planLimit', 'expenses'));
  });

  test('a command stamped in another month by the device clock is refused', async () => {
    const mark = { deviceId: 'device', number: 1 };
    const envelope = {
      id: newId(),
      mark,
      at: serverTime + 30 * DAY_MS,
      currency: null,
      command: buildAddExpense(anna),
    };
    expect(await anna.call(sendCommand, envelope)).toEqual(refusal('planLimit', 'expenses'));
  });

  test.each([
    ['Pacific/Auckland', '2030-01-31T11:00:00Z'],
    ['America/Los_Angeles', '2030-02-01T08:00:00Z'],
  ])('the count in %s resets at %s', async (timeZone, localMidnight) => {
    await patchUser(anna, { timeZone });
    serverTime = Date.parse(localMidnight) - 1;
    expect(await sendExpense(anna)).toEqual(refusal('planLimit', 'expenses'));
    serverTime += 1;
    expect(await sendExpense(anna)).toMatchObject(ACCEPTED);
  });

  test('Pro lifts the limit until proUntil by the server clock', async () => {
    await patchUser(anna, { plan: 'pro', proUntil: serverTime + 1 });
    expect(await sendExpense(anna)).toMatchObject(ACCEPTED);
    serverTime += 1;
    expect(await sendExpense(anna)).toEqual(refusal('planLimit', 'expenses'));
  });
});

describe('after a downgrade with every limit exceeded', () => {
  let expense, subscriptions;

  beforeEach(async () => {
    await patchUser(anna, { plan: 'pro', proUntil: serverTime + 1 });
    await setExpenseCount(world, anna, 30);
    expense = await group.addExpense(anna);
    subscriptions = new SubscriptionScenario(world, group);
    for (const name of ['Video', 'Music', 'Storage']) await subscriptions.add(anna, { name });
    await Promise.all([world.group(anna), createCard(anna), createCard(anna)]);
    serverTime += 1;
  });

  test.each([
    ['groups', buildCreateGroupCommand],
    ['expenses', () => buildAddExpense(anna)],
    ['subscriptions', () => subscriptions.buildAddCommand(anna)],
    ['cards', () => ({ type: 'card.add', cardId: newId(), fields: DEFAULT_CARD_FIELDS })],
  ])('adding to %s is refused', async (gate, buildCommand) => {
    expect(await anna.send(buildCommand())).toEqual(refusal('planLimit', gate));
  });

  test('editing an expense is accepted', async () => {
    const fields = { ...fieldsOf(expense), title: 'Dinner' };
    expect(await anna.send({ ...buildExpenseCommand('expense.edit', expense), fields })).toMatchObject(
      ACCEPTED,
    );
  });

  test('deleting an expense is accepted', async () => {
    expect(await anna.send(buildExpenseCommand('expense.delete', expense))).toMatchObject(ACCEPTED);
  });

  test('settling is accepted', async () => {
    await group.settleAll(anna);
    expect(await group.nets()).toEqual({ Anna: 0, Ben: 0 });
  });
});

describe('plan fields sent by a client', () => {
  const proFields = { plan: 'pro', proUntil: 4e12 };
  const profile = { displayName: 'Anna', locale: 'en', theme: 'system', timeZone: 'UTC' };

  test.each([
    ['syncPlan', () => anna.call(syncPlan, { proof: null, ...proFields })],
    ['openAccount', () => anna.call(openAccount, { ...profile, ...proFields })],
    ['profile.update', () => anna.send({ type: 'profile.update', patch: proFields })],
    ['expense.add', () => anna.send({ ...buildAddExpense(anna), ...proFields })],
  ])('are refused by %s', async (_name, sendRequest) => {
    expect(await sendRequest()).toEqual(refusal('invalid'));
    expect(await readPlanStatus(world, anna)).toEqual({ plan: 'free', proUntil: null });
  });
});
