import { addDays } from '@/core/days/day';
import { registerDeviceToken } from '@/core/notifications/api';
import { newId, unwrap } from '@/dev/scenario/person';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { sendNotifications } from '@/functions/src/notifications/fanOut';
import { buildTokensQuery } from '@/functions/src/notifications/tokens';
import { buildNewestQuery } from '@/lib/activity/queries';
import { buildEditProposal, deleteAsOwner, editAsOwner, sendSuggestion } from '@/test/support/suggestions';
import { testWorld } from '@/test/support/world';

const send = jest.fn();
const world = testWorld({ push: { send } });
let anna, ben, chloe, group, expense;

async function createRegisteredPerson(name, locale) {
  const person = await world.person(name, { locale });
  unwrap(await person.call(registerDeviceToken, { token: `${name}:${newId()}`, platform: 'ios' }));
  return person;
}

beforeEach(async () => {
  send.mockReset().mockResolvedValue('sent');
  [anna, ben, chloe] = await Promise.all([
    createRegisteredPerson('Anna', 'en'),
    createRegisteredPerson('Ben', 'en'),
    createRegisteredPerson('Chloé', 'it'),
  ]);
  group = await world.group(ben, { members: [anna, chloe] });
  expense = await group.addExpense(anna, { title: 'Dinner', amountMinor: 1000 });
});
afterEach(() => world.travelTo(null));

const readLatestActivity = async () => (await world.query(buildNewestQuery({ groupId: group.id }, 0, 1)))[0];
const runTrigger = async (overrides = {}) =>
  sendNotifications(world.server, { ...(await readLatestActivity()), ...overrides });
const listReceivers = () => send.mock.calls.map(([token]) => token.split(':')[0]).sort();
const getMessage = ({ name }) => send.mock.calls.find(([token]) => token.startsWith(name))[1];

test('a new expense notifies every member but the actor', async () => {
  await runTrigger();
  expect(listReceivers()).toEqual(['Ben', 'Chloé']);
});

test('a message names the group and opens the expense', async () => {
  await runTrigger();
  expect(getMessage(ben)).toMatchObject({
    title: '🏠 Flat',
    path: `/groups/${group.id}/expenses/${expense.id}`,
  });
});

test('each receiver gets their own language and share', async () => {
  await runTrigger();
  expect([getMessage(ben).body, getMessage(chloe).body]).toEqual([
    'Anna added “Dinner”\n€10.00 · your share €3.34',
    'Anna ha aggiunto “Dinner”\n10,00\u00a0€ · la tua quota 3,33\u00a0€',
  ]);
});

test('an edit states the new share', async () => {
  await editAsOwner(anna, expense, { amountMinor: 1200 });
  await runTrigger();
  expect(getMessage(ben).body).toBe('Anna edited “Dinner”\n€12.00 · your share €4.00');
});

test('a deletion opens the expense list', async () => {
  await deleteAsOwner(anna, expense);
  await runTrigger();
  expect(getMessage(ben).path).toBe(`/groups/${group.id}?tab=expenses`);
});

test('a settlement recorded by a third member notifies both parties', async () => {
  await group.pay(chloe, ben, anna, 334);
  await runTrigger();
  expect([getMessage(anna).body, getMessage(ben).body]).toEqual([
    'Ben paid you €3.34\nBank transfer · recorded by Chloé',
    'You paid Anna €3.34\nBank transfer · recorded by Chloé',
  ]);
});

test('a cycle billed by the server notifies every member', async () => {
  const subscriptions = new SubscriptionScenario(world, group);
  const { nextDue } = await subscriptions.add(anna, { startDate: addDays(world.today(), 3) });
  world.travelTo(nextDue);
  await subscriptions.billDueCycles();
  await runTrigger();
  expect(listReceivers()).toEqual(['Anna', 'Ben', 'Chloé']);
});

test('a cycle billed by saving a subscription does not notify the member who saved it', async () => {
  await new SubscriptionScenario(world, group).add(anna);
  await runTrigger();
  expect(listReceivers()).toEqual(['Ben', 'Chloé']);
});

describe('an edited subscription', () => {
  async function editSubscription(options, patch) {
    const subscriptions = new SubscriptionScenario(world, group);
    const { id } = await subscriptions.add(anna, { name: 'Netflix', amountMinor: 1400, ...options });
    await subscriptions.edit(anna, id, patch);
    await runTrigger();
  }

  test('notifies only its other participants of a new price', async () => {
    await editSubscription({ among: [anna, ben] }, { amountMinor: 1800 });
    expect(listReceivers()).toEqual(['Ben']);
  });

  test('states the old price, the new price and the share of the recipient', async () => {
    await editSubscription({ among: [anna, ben] }, { amountMinor: 1800 });
    expect(getMessage(ben).body).toBe(
      'Anna edited the subscription “Netflix”\nNew price: €18.00 a month (was €14.00 a month). Your share is €9.00.',
    );
  });

  test('states only the prices to a payer without a share', async () => {
    await editSubscription({ payer: ben, among: [anna] }, { amountMinor: 1800 });
    expect(getMessage(ben).body).toMatch(/\(was €14\.00 a month\)\.$/);
  });

  test('notifies nobody if its price is unchanged', async () => {
    await editSubscription({}, { name: 'Netflix Premium' });
    expect(send).not.toHaveBeenCalled();
  });
});

test('a reminder notifies only the debtor', async () => {
  const debt = { from: group.idOf(ben), to: group.idOf(anna), amountMinor: 334 };
  await runTrigger({ event: { type: 'reminder.sent', debt } });
  expect(send.mock.calls.map(([, { body }]) => body)).toEqual([
    'Anna sent you a reminder\nYou owe Anna €3.34',
  ]);
});

test('a suggestion notifies only the owner of its target', async () => {
  await sendSuggestion(chloe, group, buildEditProposal(expense, { title: 'Pizza' }));
  await runTrigger();
  expect(listReceivers()).toEqual(['Anna']);
});

test('a declined suggestion notifies only its sender', async () => {
  const suggestionId = await sendSuggestion(chloe, group, buildEditProposal(expense, { title: 'Pizza' }));
  await anna.run({ type: 'suggestion.decline', groupId: group.id, suggestionId });
  await runTrigger();
  expect(listReceivers()).toEqual(['Chloé']);
});

test('an import notifies nobody', async () => {
  await runTrigger({ event: { type: 'group.imported', entries: 500 } });
  expect(listReceivers()).toEqual([]);
});

test.each([
  ['expenses', ['Chloé']],
  ['settlements', ['Ben', 'Chloé']],
])('with Ben’s %s toggle off, a new expense reaches %j', async (kind, expected) => {
  const { notifications } = await world.require(`users/${ben.userId}`);
  await world.patch(`users/${ben.userId}`, { notifications: { ...notifications, [kind]: false } });
  await runTrigger();
  expect(listReceivers()).toEqual(expected);
});

test('a member who lost access before the trigger ran is not notified', async () => {
  const activity = await readLatestActivity();
  await chloe.run({ type: 'person.leave', groupId: group.id });
  await sendNotifications(world.server, activity);
  expect(listReceivers()).toEqual(['Ben']);
});

test('repeated and concurrent runs send each message once', async () => {
  await Promise.all([runTrigger(), runTrigger(), runTrigger()]);
  await runTrigger();
  expect(listReceivers()).toEqual(['Ben', 'Chloé']);
});

test('a retry after a failed send reaches only the failed device', async () => {
  send.mockImplementation(async (token) =>
    token.startsWith('Ben') ? Promise.reject(new Error('503')) : 'sent',
  );
  await expect(runTrigger()).rejects.toThrow('push deliveries failed');
  send.mockReset().mockResolvedValue('sent');
  await runTrigger();
  expect(listReceivers()).toEqual(['Ben']);
});

test('an entry older than a day is not sent', async () => {
  world.travelTo(addDays(world.today(), 2));
  await runTrigger();
  expect(listReceivers()).toEqual([]);
});

test('a token reported as deadToken is deleted', async () => {
  send.mockResolvedValue('deadToken');
  await runTrigger();
  expect(await world.query(buildTokensQuery(ben.userId))).toEqual([]);
});
