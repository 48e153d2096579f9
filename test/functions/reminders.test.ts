import { addDays } from '@/core/days/day';
import { sendReminder } from '@/core/reminders/api';
import { reminders } from '@/functions/src/reminders';
import { createFlat } from '../support/payoutsFixtures';
import { refusal, testWorld } from '../support/world';

const world = testWorld();
let creator, member, outsider, group;

const remindDebtor = (caller, debtor) =>
  caller.call(sendReminder, { groupId: group.id, debtorId: group.idOf(debtor) });
const listDocuments = (collection) => world.query({ collection, where: [['groupId', '==', group.id]] });
const listReminderEntries = async () =>
  (await listDocuments('activity')).filter(({ event }) => event.type === 'reminder.sent');

beforeEach(async () => {
  world.travelTo('2027-03-10');
  ({ creator, member, outsider, group } = await createFlat(world));
  await group.addExpense(creator, { amountMinor: 3000 });
});

test('a creditor’s reminder logs the current debt', async () => {
  await remindDebtor(creator, member);
  const debt = { from: group.idOf(member), to: group.idOf(creator), amountMinor: 1000 };
  expect(await listReminderEntries()).toMatchObject([{ actorId: debt.to, event: { debt } }]);
});

test('a second reminder on the same day is refused, even if the amount changed', async () => {
  await remindDebtor(creator, member);
  await group.addExpense(creator);
  expect(await remindDebtor(creator, member)).toEqual(refusal('alreadyReminded'));
});

test('concurrent reminders log one entry', async () => {
  await Promise.all([remindDebtor(creator, member), remindDebtor(creator, member)]);
  expect(await listReminderEntries()).toHaveLength(1);
});

test('a reminder is allowed again on the next day', async () => {
  await remindDebtor(creator, member);
  world.travelTo(addDays(world.today(), 1));
  expect((await remindDebtor(creator, member)).ok).toBe(true);
});

test('the limit applies to each debt separately', async () => {
  await world.join(outsider, group);
  await group.addExpense(creator);
  await remindDebtor(creator, member);
  expect((await remindDebtor(creator, outsider)).ok).toBe(true);
});

test('a debtor cannot remind the creditor', async () => {
  expect(await remindDebtor(member, creator)).toEqual(refusal('conflict'));
});

test('a paid debt gets no reminder', async () => {
  await group.pay(member, member, creator, 1000);
  expect(await remindDebtor(creator, member)).toEqual(refusal('conflict'));
});

test('an external person gets no reminder', async () => {
  expect(await remindDebtor(creator, 'Pablo')).toEqual(refusal('personUnavailable'));
});

test('an outsider cannot send a reminder', async () => {
  expect(await remindDebtor(outsider, member)).toEqual(refusal('notMember'));
});

test('a deleted account cannot send a reminder', async () => {
  await world.patch(`users/${creator.userId}`, { deletedAt: 1 });
  expect(await remindDebtor(creator, member)).toEqual(refusal('accountGone'));
});

test('eraseGroup deletes the group’s reminder documents', async () => {
  await remindDebtor(creator, member);
  expect(await listDocuments('reminders')).toHaveLength(1);
  await reminders.eraseGroup(world.server, group.id);
  expect(await listDocuments('reminders')).toEqual([]);
});
