import { sendCommand } from '@/core/api/command';
import { joinGroup } from '@/core/groups/invites';
import { getBilledExpenseId } from '@/core/subscriptions/billing';
import { newId } from '@/dev/scenario/person';
import { createSubscriptionWorld } from '../support/subscriptionWorld';
import { sendSuggestion } from '../support/suggestions';

const buildRefusal = (code) => ({ ok: false, error: { code } });

/** Ben takes over the external person Cleo. */
async function mergeExternal({ anna, ben, group }) {
  const proposal = { kind: 'claimPerson', targetId: group.idOf('Cleo') };
  const suggestionId = await sendSuggestion(ben, group, proposal);
  await anna.run({ type: 'suggestion.accept', groupId: group.id, suggestionId });
}

test('a member cannot create an expense under the id of a future cycle', async () => {
  const { anna, ben, group, subscriptions } = await createSubscriptionWorld('2030-01-10');
  const { id } = await subscriptions.add(anna);

  const result = await ben.send({
    type: 'expense.add',
    groupId: group.id,
    expenseId: getBilledExpenseId(id, '2030-02-10'),
    fields: group.expenseFields(ben),
  });

  expect(result).toEqual(buildRefusal('invalid'));
});

test('a subscription id too long to append the day for its expense ids is refused', async () => {
  const { anna, subscriptions } = await createSubscriptionWorld();

  const result = await anna.send({ ...subscriptions.buildAddCommand(anna), subscriptionId: 'a'.repeat(90) });

  expect(result).toEqual(buildRefusal('invalid'));
});

test('a payment recorded for an external person is detected as a duplicate after the takeover', async () => {
  const scenario = await createSubscriptionWorld();
  const { world, anna, ben, group } = scenario;
  const { seq: syncedSeq } = await group.read();
  await group.pay(anna, 'Cleo', anna, 2000);
  await mergeExternal(scenario);
  const fields = {
    fromParticipantId: group.idOf('Cleo'),
    toParticipantId: group.idOf(anna),
    amountMinor: 2000,
    method: 'cash',
    date: world.today(),
  };

  const result = await ben.send({
    type: 'settlement.add',
    groupId: group.id,
    payments: [{ settlementId: newId(), fields, syncedSeq, alikeSeen: 0 }],
  });

  expect(result).toEqual(buildRefusal('possibleDuplicate'));
});

test.each([
  ['the external person', ['Anna', 'Cleo']],
  ['both merged people', ['Anna', 'Ben', 'Cleo']],
])('a delayed pause retracts a cycle that was billed to %s before a takeover', async (_title, among) => {
  const scenario = await createSubscriptionWorld('2030-01-10');
  const { anna, group, subscriptions, runBillingOn, listBilledDays } = scenario;
  const { id, updatedAt } = await subscriptions.add(anna, { among, amountMinor: 1001 });
  await runBillingOn('2030-02-10');
  await mergeExternal(scenario);

  await anna.call(sendCommand, {
    id: newId(),
    mark: { deviceId: 'phone', number: 1 },
    at: Date.parse('2030-02-08T11:00:00Z'),
    currency: null,
    command: { type: 'subscription.pause', groupId: group.id, subscriptionId: id, baseUpdatedAt: updatedAt },
  });

  expect(await listBilledDays()).toEqual(['2030-01-10']);
});

test('reactivating a member whose account is being deleted reports that member as unavailable', async () => {
  const { world, anna, ben, group } = await createSubscriptionWorld();
  const target = { groupId: group.id, participantId: group.idOf(ben) };
  await anna.run({ type: 'person.deactivate', ...target });
  await world.patch(`users/${ben.userId}`, { deletedAt: world.server.now() });

  const result = await anna.send({ type: 'person.reactivate', ...target });

  expect(result).toEqual(buildRefusal('personUnavailable'));
});

describe('after a member has left', () => {
  async function createGroupAfterLeave() {
    const scenario = await createSubscriptionWorld();
    const { ben, group } = scenario;
    await ben.run({ type: 'person.leave', groupId: group.id });
    return { ...scenario, target: { groupId: group.id, participantId: group.idOf(ben) } };
  }

  test('the creator cannot reactivate them', async () => {
    const { anna, target } = await createGroupAfterLeave();

    const result = await anna.send({ type: 'person.reactivate', ...target });

    expect(result).toEqual(buildRefusal('personUnavailable'));
  });

  test('and joined again, a deactivation can be undone', async () => {
    const { world, anna, ben, group, target } = await createGroupAfterLeave();
    await world.join(ben, group);
    await anna.run({ type: 'person.deactivate', ...target });

    await anna.run({ type: 'person.reactivate', ...target });

    expect((await group.read()).memberIds).toContain(ben.userId);
  });
});

test('a join that races with its own retry is not refused for the group limit', async () => {
  const { world, group } = await createSubscriptionWorld();
  const dan = await world.person('Dan');
  const { inviteCode: code } = await group.read();
  const { database } = world;
  const querySpy = jest.spyOn(database, 'query').mockImplementation(async (query) => {
    const isGroupCount = query.where.some(([field]) => field === 'memberIds');
    if (isGroupCount) {
      querySpy.mockRestore();
      await dan.call(joinGroup, { code });
    }
    return database.querySync(query);
  });

  expect(await dan.call(joinGroup, { code })).toMatchObject({ ok: true });
});
