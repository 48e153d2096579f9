import { createSubscriptionWorld } from '../support/subscriptionWorld';

let world, anna, ben, group, subscriptions, listExpenses, runBillingOn, sendAction;

beforeEach(async () => {
  ({ world, anna, ben, group, subscriptions, listExpenses, runBillingOn, sendAction } =
    await createSubscriptionWorld('2030-01-10'));
});

const leaveGroup = (person) => person.run({ type: 'person.leave', groupId: group.id });
const listShareCounts = async () => (await listExpenses()).map(({ shares }) => shares.length);

const requestToLeave = (person, { id: targetId, updatedAt: baseUpdatedAt }) =>
  person.run({
    type: 'suggestion.send',
    groupId: group.id,
    suggestionId: 'request',
    proposal: { kind: 'leaveSubscription', targetId, baseUpdatedAt },
  });

describe('ownership', () => {
  test.each([
    ['pause', {}],
    ['resume', {}],
    ['delete', {}],
    ['skip', { day: '2030-02-10' }],
    ['unskip', { day: '2030-02-10' }],
  ])('the group creator cannot %s another member’s subscription', async (action, input) => {
    const { id } = await subscriptions.add(ben);
    expect((await sendAction(anna, action, id, input)).error.code).toBe('notOwner');
  });

  test('the payer cannot edit another member’s subscription', async () => {
    const { id } = await subscriptions.add(ben, { payer: anna });
    await expect(subscriptions.edit(anna, id, { amountMinor: 1 })).rejects.toThrow('notOwner');
  });

  test('an expense billed by the job belongs to the subscription’s owner', async () => {
    await subscriptions.add(ben, { payer: anna, startDate: '2030-02-01' });
    await runBillingOn('2030-02-01');
    expect(await listExpenses()).toMatchObject([{ createdBy: group.idOf(ben) }]);
  });
});

describe('free plan', () => {
  let first;
  beforeEach(async () => {
    first = await subscriptions.add(anna, { endDate: '2030-02-10' });
    await subscriptions.add(anna);
  });

  test('a third active subscription is refused', async () => {
    await expect(subscriptions.add(anna)).rejects.toThrow('planLimit');
  });

  test('subscriptions count against their owner only', async () => {
    expect((await subscriptions.add(ben)).active).toBe(true);
  });

  test('resuming counts as creating', async () => {
    await subscriptions.pause(anna, first.id);
    await subscriptions.add(anna);
    expect((await sendAction(anna, 'resume', first.id)).error).toEqual({
      code: 'planLimit',
      gate: 'subscriptions',
    });
  });

  test('extending an ended subscription counts as creating', async () => {
    await runBillingOn('2030-02-10');
    await subscriptions.add(anna);
    await expect(subscriptions.edit(anna, first.id, { endDate: null })).rejects.toThrow('planLimit');
  });

  test('billed expenses do not count against the monthly limit', async () => {
    expect(await world.get(`usageCounters/${anna.userId}_2030-01`)).toBeUndefined();
  });

  test('after a downgrade, a subscription beyond the limit is still edited and billed', async () => {
    await world.patch(`users/${anna.userId}`, { plan: 'pro', proUntil: Date.parse('2030-01-20') });
    const third = await subscriptions.add(anna, { startDate: '2030-02-15' });
    world.travelTo('2030-02-01');
    await subscriptions.edit(anna, third.id, { amountMinor: 900 });
    await runBillingOn('2030-02-15');
    expect((await listExpenses()).at(-1)).toMatchObject({ subscriptionId: third.id, amountMinor: 900 });
  });
});

describe('leaving the group', () => {
  test('a participant is billed for overdue cycles and left out of later ones', async () => {
    await subscriptions.add(anna);
    world.travelTo('2030-02-10');
    await leaveGroup(ben);
    await runBillingOn('2030-03-10');
    expect(await listShareCounts()).toEqual([3, 3, 2]);
  });

  test('the owner’s subscription passes to the creator, paused', async () => {
    const { id } = await subscriptions.add(ben, { payer: anna });
    await leaveGroup(ben);
    expect(await subscriptions.read(id)).toMatchObject({ createdBy: group.idOf(anna), active: false });
  });

  test('a subscription whose payer left cannot resume with that payer', async () => {
    const { id } = await subscriptions.add(anna, { payer: ben });
    await leaveGroup(ben);
    expect((await sendAction(anna, 'resume', id)).error.code).toBe('personUnavailable');
  });

  test('a subscription is paused when its last participant leaves', async () => {
    const { id } = await subscriptions.add(anna, { among: [ben] });
    await leaveGroup(ben);
    expect(await subscriptions.read(id)).toMatchObject({ participantIds: [], active: false });
  });
});

describe('request to be left out', () => {
  test('accepting bills overdue cycles with the sender and later ones without', async () => {
    await requestToLeave(ben, await subscriptions.add(anna));
    world.travelTo('2030-02-10');
    await anna.run({ type: 'suggestion.accept', groupId: group.id, suggestionId: 'request' });
    await runBillingOn('2030-03-10');
    expect(await listShareCounts()).toEqual([3, 3, 2]);
  });

  test('an edit that removes the sender deletes the request', async () => {
    const subscription = await subscriptions.add(anna);
    await requestToLeave(ben, subscription);
    await subscriptions.edit(anna, subscription.id, { participantIds: [group.idOf(anna)] });
    expect(await group.rows('suggestions')).toEqual([]);
  });
});
