import { fieldsOf } from '@/core/model/expense';
import { newId } from '@/dev/scenario/person';
import { refusal, testWorld } from '@/test/support/world';

const world = testWorld();
const callers = {};
let group;
let commands;

beforeAll(async () => {
  for (const role of ['creator', 'owner', 'member', 'outsider', 'formerMember', 'deletedAccount']) {
    callers[role] = await world.person(role, { pro: true });
  }
  const { creator, owner, member, formerMember, deletedAccount } = callers;
  group = await world.group(creator, { members: [owner, member, formerMember, deletedAccount] });
  await formerMember.run({ type: 'person.leave', groupId: group.id });
  await world.patch(`users/${deletedAccount.userId}`, { deletedAt: 1 });
  commands = await createOwnerCommands(owner);
});

/** Creates rows that belong to `owner`, and returns one valid command of each type for them, keyed by type. */
async function createOwnerCommands(owner) {
  const groupId = group.id;
  const expense = await group.addExpense(owner);
  const deletedExpense = await group.addExpense(owner);
  const getReference = ({ id, updatedAt }) => ({ expenseId: id, baseUpdatedAt: updatedAt });
  await owner.run({ type: 'expense.delete', groupId, ...getReference(deletedExpense) });
  const fields = fieldsOf(expense);
  const paymentFields = {
    fromParticipantId: group.idOf('member'),
    toParticipantId: group.idOf(owner),
    amountMinor: 500,
    method: 'cash',
    date: world.today(),
  };
  const payloads = {
    'expense.add': { expenseId: newId(), fields },
    'expense.edit': { ...getReference(expense), fields },
    'expense.delete': getReference(expense),
    'expense.restore': { expenseId: deletedExpense.id, subscriptionId: null, fields },
    'settlement.add': { payments: [{ settlementId: newId(), fields: paymentFields, alikeSeen: null }] },
    'settlement.delete': { settlementId: await group.pay(owner, 'member', owner, 100) },
  };
  return Object.fromEntries(
    Object.entries(payloads).map(([type, payload]) => [type, { type, groupId, ...payload }]),
  );
}

const OWNER_ONLY_TYPES = ['expense.edit', 'expense.delete', 'expense.restore', 'settlement.delete'];

describe.each(['expense.add', 'settlement.add', ...OWNER_ONLY_TYPES])('%s', (type) => {
  test.each([
    ['outsider', 'notMember'],
    ['formerMember', 'notMember'],
    ['deletedAccount', 'accountGone'],
  ])('from the role %s is refused with %s', async (role, expectedCode) => {
    expect(await callers[role].send(commands[type])).toEqual(refusal(expectedCode));
  });

  test('from the owner is accepted', async () => {
    const command = (await createOwnerCommands(callers.owner))[type];
    expect(await callers.owner.send(command)).toMatchObject({ ok: true });
  });
});

describe.each(OWNER_ONLY_TYPES)("%s of another member's row", (type) => {
  test.each(['member', 'creator'])('from the role %s is refused', async (role) => {
    expect(await callers[role].send(commands[type])).toEqual(refusal('notOwner'));
  });

  test("is refused when it is addressed through the caller's own group", async () => {
    const otherGroup = await world.group(callers.outsider);
    const result = await callers.outsider.send({ ...commands[type], groupId: otherGroup.id });
    expect(result).toEqual(refusal('notFound'));
  });
});

test("expense.add cannot overwrite another member's expense", async () => {
  const command = { ...commands['expense.add'], expenseId: commands['expense.edit'].expenseId };
  expect(await callers.member.send(command)).toEqual(refusal('alreadyExists'));
});

test('the creator owns the expenses of a member who has left', async () => {
  const formerMember = await world.person('formerMember');
  await world.join(formerMember, group);
  const command = (await createOwnerCommands(formerMember))['expense.edit'];
  await formerMember.run({ type: 'person.leave', groupId: group.id });

  expect(await callers.creator.send(command)).toMatchObject({ ok: true });
});
