import { CONFIRMATION_WORD, deleteAccount } from '@/core/account/deletion';
import { recount } from '@/core/balances/nets';
import { addDays } from '@/core/days/day';
import { joinGroup } from '@/core/groups/invites';
import { activePeople, hasAccess, listedPeople, personOf } from '@/core/people/roster';
import { equalShares } from '@/core/split/shares';
import { newId } from '@/dev/scenario/person';
import { seededRandom } from '@/dev/scenario/random';
import { sweepJobs } from '@/functions/src/jobs/jobs';
import { runBillingJob } from '@/functions/src/subscriptions/billingJob';
import { createMemoryWorld } from '../support/memoryWorld';
import { buildEditProposal, buildProposal } from '../support/suggestions';

const SEEDS = Array.from({ length: 10 }, (_, index) => index + 1);
const STEP_COUNT = 120;

/** Returns commands for the current state of `group`. The server refuses those that the sender may not issue. */
async function listCommands(world, group, random) {
  const stored = await group.read();
  const pickRow = async (kind) => {
    const rows = (await group.rows(kind)).sort((a, b) => a.seq - b.seq);
    return rows.length > 0 ? random.pick(rows) : undefined;
  };
  const expense = await pickRow('expenses');
  const settlement = await pickRow('settlements');
  const subscription = await pickRow('subscriptions');
  const suggestion = await pickRow('suggestions');
  const activeIds = activePeople(stored).map(({ id }) => id);
  const participantIds = activeIds.filter(() => random.below(4) > 0);
  const participantId = random.pick(stored.people).id;
  const payerParticipantId = random.pick(activeIds);
  const amountMinor = 1 + random.below(5000);
  const shares = equalShares(amountMinor, participantIds);
  const date = world.today();
  const terms = { name: 'Music', amountMinor, cycle: 'weekly', startDate: date, endDate: null };
  const payments = stored.transfers.map(({ from, to, ...transfer }) => ({
    settlementId: newId(),
    fields: { ...transfer, fromParticipantId: from, toParticipantId: to, method: 'cash', date },
    alikeSeen: null,
  }));
  const version = { subscriptionId: subscription?.id, baseUpdatedAt: subscription?.updatedAt };
  const proposals = [
    { kind: 'claimPerson', targetId: participantId },
    expense && buildEditProposal(expense, { amountMinor, splitMode: 'equal' }),
    expense && buildProposal('removeExpense', expense),
    settlement && buildProposal('removeSettlement', settlement),
    subscription && buildProposal('leaveSubscription', subscription),
  ];

  return [
    {
      type: 'expense.add',
      expenseId: newId(),
      fields: group.expenseFields('Anna', { amountMinor, payerParticipantId, shares }),
    },
    { type: 'settlement.add', payments },
    {
      type: 'subscription.add',
      subscriptionId: newId(),
      fields: { ...terms, payerParticipantId, participantIds },
      backfill: true,
    },
    { type: `subscription.${random.pick(['pause', 'resume', 'delete'])}`, ...version },
    { type: `person.${random.pick(['remove', 'deactivate', 'reactivate'])}`, participantId },
    { type: 'suggestion.send', suggestionId: newId(), proposal: random.pick(proposals.filter(Boolean)) },
    { type: 'suggestion.accept', suggestionId: suggestion?.id },
    { type: `suggestion.${random.pick(['accept', 'decline', 'withdraw'])}`, suggestionId: suggestion?.id },
  ];
}

async function runRandomStep(world, group, person, random) {
  const { inviteCode: code, memberIds } = await group.read();
  const percentile = random.below(100);
  const canDepart = memberIds.length > 1;
  if (percentile < 1 && canDepart) {
    await person.call(deleteAccount, { confirmation: CONFIRMATION_WORD });
    return sweepJobs(world.server);
  }
  if (percentile < 5 && canDepart) return person.send({ type: 'person.leave', groupId: group.id });
  if (percentile < 20) return person.call(joinGroup, { code });
  if (percentile < 28) return world.travelTo(addDays(world.today(), 1 + random.below(9)));
  if (percentile < 32) return runBillingJob(world.server);
  return person.send({ ...random.pick(await listCommands(world, group, random)), groupId: group.id });
}

async function expectConsistentGroup(group) {
  const stored = await group.read();
  const entries = [...(await group.rows('expenses')), ...(await group.rows('settlements'))];
  const reversedTransfers = stored.transfers.map(({ from, to, amountMinor }) => ({
    fromParticipantId: to,
    toParticipantId: from,
    amountMinor,
  }));
  const ownedRows = [...(await group.rows('subscriptions')), ...(await group.rows('suggestions'))];

  expect(stored.nets).toEqual(recount(stored, entries));
  expect(stored.nets).toEqual(recount({ people: [] }, reversedTransfers));
  expect(listedPeople(stored).map(({ id }) => id)).toEqual(expect.arrayContaining(Object.keys(stored.nets)));
  expect(stored.memberIds).toContain(stored.creatorId);
  expect(ownedRows.filter(({ createdBy }) => !hasAccess(personOf(stored, createdBy)))).toEqual([]);
}

test.each(SEEDS)(
  'a group stays consistent through takeovers, departures and billing (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const world = createMemoryWorld();
    const people = await Promise.all(
      ['Anna', 'Ben', 'Cleo', 'Dan'].map((name) => world.person(name, { pro: true })),
    );
    const group = await world.group(people[0], {
      members: people.slice(1),
      externals: ['Eva', 'Fay', 'Gus'],
    });

    for (let step = 0; step < STEP_COUNT; step++) {
      await runRandomStep(world, group, random.pick(people), random);
      await expectConsistentGroup(group);
    }
  },
);
