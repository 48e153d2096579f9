import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { createMemoryWorld } from '@/test/support/memoryWorld';
import {
  buildEditProposal,
  buildProposal,
  deleteAsOwner,
  editAsOwner,
  sendSuggestion,
} from '@/test/support/suggestions';

let world, anna, ben, chloe, group, expense;

beforeEach(async () => {
  world = createMemoryWorld();
  [anna, ben, chloe] = await Promise.all(['Anna', 'Ben', 'Chloé'].map((name) => world.person(name)));
  group = await world.group(anna, { members: [ben, chloe], externals: ['Pablo'] });
  expense = await group.addExpense(ben, { title: 'Dinner', amountMinor: 4000 });
});

const suggestEdit = (patch, sender = chloe) =>
  sendSuggestion(sender, group, buildEditProposal(expense, patch));
const sendAnswer = (person, answer, suggestionId) =>
  person.run({ type: `suggestion.${answer}`, groupId: group.id, suggestionId });
const readExpense = () => world.require(`expenses/${expense.id}`);

describe('suggestion.send', () => {
  test('leaves the expense unchanged', async () => {
    await suggestEdit({ amountMinor: 8000 });
    expect(await readExpense()).toEqual(expense);
  });

  test('refuses a proposal based on an older version', async () => {
    await editAsOwner(ben, expense, { title: 'Lunch' });
    await expect(suggestEdit({ amountMinor: 8000 })).rejects.toThrow('conflict');
  });

  test('refuses shares that do not add up to the amount', async () => {
    await expect(suggestEdit({ amountMinor: 8000, shares: expense.shares })).rejects.toThrow('unbalanced');
  });

  test('refuses a different photo', async () => {
    await expect(suggestEdit({ receiptKey: 'other-photo' })).rejects.toThrow('invalid');
  });

  test('refuses to overwrite the proposal of an existing suggestion', async () => {
    const suggestionId = await suggestEdit({ amountMinor: 4400 });
    const proposal = buildEditProposal(expense, { amountMinor: 400 });
    await expect(
      chloe.run({ type: 'suggestion.send', groupId: group.id, suggestionId, proposal }),
    ).rejects.toThrow('alreadyExists');
  });

  test('replaces only the earlier suggestion of the same sender', async () => {
    const annaId = await suggestEdit({ title: 'Pizza' }, anna);
    await suggestEdit({ amountMinor: 4400 });
    const revisedId = await suggestEdit({ amountMinor: 4800 });
    expect((await group.rows('suggestions')).map(({ id }) => id).sort()).toEqual([annaId, revisedId].sort());
  });

  test('refuses a claim to a person who has an account', async () => {
    const claim = { kind: 'claimPerson', targetId: group.idOf(ben) };
    await expect(sendSuggestion(chloe, group, claim)).rejects.toThrow('personUnavailable');
  });

  test('refuses a request to leave a subscription that the sender is not in', async () => {
    const subscription = await new SubscriptionScenario(world, group).add(ben, { among: [anna, ben] });
    await expect(
      sendSuggestion(chloe, group, buildProposal('leaveSubscription', subscription)),
    ).rejects.toThrow('invalid');
  });
});

describe('suggestion.accept', () => {
  test('applies an edit to the balances', async () => {
    await sendAnswer(ben, 'accept', await suggestEdit({ amountMinor: 8000 }));
    expect(await group.nets()).toEqual({ Anna: -2000, Ben: 6000, Chloé: -2000, Pablo: -2000 });
  });

  test('deletes the suggestion', async () => {
    await sendAnswer(ben, 'accept', await suggestEdit({ title: 'Pizza' }));
    expect(await group.rows('suggestions')).toEqual([]);
  });

  test('keeps the photo of the expense', async () => {
    await world.patch(`expenses/${expense.id}`, { receiptKey: 'photo' });
    await sendAnswer(ben, 'accept', await suggestEdit({ title: 'Pizza', receiptKey: null }));
    expect(await readExpense()).toMatchObject({ title: 'Pizza', receiptKey: 'photo' });
  });

  test('refuses a suggestion that its sender has since revised', async () => {
    const seenId = await suggestEdit({ amountMinor: 4400 });
    await suggestEdit({ amountMinor: 400 });
    await expect(sendAnswer(ben, 'accept', seenId)).rejects.toThrow('notFound');
  });

  test('refuses an edit once the expense has a newer version', async () => {
    const suggestionId = await suggestEdit({ amountMinor: 8000 });
    await editAsOwner(ben, expense, { title: 'Lunch' });
    await expect(sendAnswer(ben, 'accept', suggestionId)).rejects.toThrow('conflict');
  });

  test('passes to the creator when the owner leaves', async () => {
    const suggestionId = await suggestEdit({ title: 'Pizza' });
    await ben.run({ type: 'person.leave', groupId: group.id });
    await sendAnswer(anna, 'accept', suggestionId);
    expect((await readExpense()).title).toBe('Pizza');
  });

  test('deletes the expense of a removal request', async () => {
    await sendAnswer(
      ben,
      'accept',
      await sendSuggestion(chloe, group, buildProposal('removeExpense', expense)),
    );
    expect(await group.rows('expenses')).toEqual([]);
  });

  test('deletes the settlement of a removal request', async () => {
    const settlement = await world.require(`settlements/${await group.pay(chloe, chloe, ben, 1000)}`);
    await sendAnswer(
      chloe,
      'accept',
      await sendSuggestion(ben, group, buildProposal('removeSettlement', settlement)),
    );
    expect(await group.rows('settlements')).toEqual([]);
  });

  test('applies two requests to leave that started from the same subscription version', async () => {
    const subscriptions = new SubscriptionScenario(world, group);
    const subscription = await subscriptions.add(ben, { among: [anna, ben, chloe] });
    const proposal = buildProposal('leaveSubscription', subscription);
    const suggestionIds = [
      await sendSuggestion(anna, group, proposal),
      await sendSuggestion(chloe, group, proposal),
    ];
    for (const suggestionId of suggestionIds) await sendAnswer(ben, 'accept', suggestionId);
    expect((await subscriptions.read(subscription.id)).participantIds).toEqual([group.idOf(ben)]);
  });

  test('merges the balance of a claimed external person into the sender', async () => {
    const claim = { kind: 'claimPerson', targetId: group.idOf('Pablo') };
    await sendAnswer(anna, 'accept', await sendSuggestion(chloe, group, claim));
    expect(await group.nets()).toEqual({ Anna: -1000, Ben: 3000, Chloé: -2000, Pablo: 0 });
  });

  test('bills a due cycle with both shares before merging a claimed person', async () => {
    const { nextDue } = await new SubscriptionScenario(world, group).add(ben, { amountMinor: 1200 });
    world.travelTo(nextDue);
    const claim = { kind: 'claimPerson', targetId: group.idOf('Pablo') };
    await sendAnswer(anna, 'accept', await sendSuggestion(chloe, group, claim));
    expect((await group.nets()).Chloé).toBe(-2 * (1000 + 300 + 300));
  });

  test('deletes competing claims to the same external person', async () => {
    const claim = { kind: 'claimPerson', targetId: group.idOf('Pablo') };
    await sendSuggestion(ben, group, claim);
    await sendAnswer(anna, 'accept', await sendSuggestion(chloe, group, claim));
    expect(await group.rows('suggestions')).toEqual([]);
  });
});

test.each(['accept', 'decline'])(
  'suggestion.%s refuses everyone but the owner of the target',
  async (answer) => {
    const suggestionId = await suggestEdit({ amountMinor: 8000 });
    for (const person of [anna, chloe])
      await expect(sendAnswer(person, answer, suggestionId)).rejects.toThrow('notOwner');
  },
);

test('suggestion.decline keeps the suggestion with the status declined', async () => {
  await sendAnswer(ben, 'decline', await suggestEdit({ amountMinor: 8000 }));
  expect(await group.rows('suggestions')).toMatchObject([{ status: 'declined' }]);
});

test('suggestion.withdraw deletes the suggestion', async () => {
  await sendAnswer(chloe, 'withdraw', await suggestEdit({ amountMinor: 8000 }));
  expect(await group.rows('suggestions')).toEqual([]);
});

test('suggestion.withdraw refuses everyone but the sender', async () => {
  const suggestionId = await suggestEdit({ amountMinor: 8000 });
  for (const person of [anna, ben])
    await expect(sendAnswer(person, 'withdraw', suggestionId)).rejects.toThrow('notOwner');
});

test('deleting an expense deletes its suggestions', async () => {
  await suggestEdit({ amountMinor: 8000 });
  await deleteAsOwner(ben, expense);
  expect(await group.rows('suggestions')).toEqual([]);
});
