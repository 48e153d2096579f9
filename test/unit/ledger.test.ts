import fc from 'fast-check';
import { recount } from '@/core/balances/nets';
import { sum } from '@/core/collections';
import { newId } from '@/dev/scenario/person';
import { seededRandom } from '@/dev/scenario/random';
import { createMemoryWorld } from '@/test/support/memoryWorld';
import { generateCommand } from './simulation/commands';

const COMMANDS_PER_HISTORY = 40;

async function createGroup(externals: string[]) {
  const world = createMemoryWorld();
  const creator = await world.person('A', { pro: true });
  return { creator, group: await world.group(creator, { externals }) };
}

/** Runs `check` on groups whose histories are random commands applied by the server's handler. */
function checkRandomHistories(check) {
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    const random = seededRandom(seed);
    const { creator, group } = await createGroup(['B', 'C']);
    for (let index = 0; index < COMMANDS_PER_HISTORY; index++) {
      const ledger = {
        group: await group.read(),
        me: { id: group.idOf(creator) },
        expenses: await group.rows('expenses'),
        settlements: await group.rows('settlements'),
      };
      await creator.send(generateCommand({ ledger, random, createId: newId }));
    }
    await check(group, creator);
  });
  return fc.assert(property, { numRuns: 25 });
}

test('net balances sum to zero', () =>
  checkRandomHistories(async (group) => {
    expect(sum(Object.values((await group.read()).nets))).toBe(0);
  }));

test('stored balances equal a recount of the rows', () =>
  checkRandomHistories(async (group) => {
    const storedGroup = await group.read();
    const entries = [...(await group.rows('expenses')), ...(await group.rows('settlements'))];
    expect(storedGroup.nets).toEqual(recount(storedGroup, entries));
  }));

test('paying the stored transfers clears every balance', () =>
  checkRandomHistories(async (group, creator) => {
    await group.settleAll(creator);
    expect((await group.read()).nets).toEqual({});
  }));

test('a payment along a listed transfer leaves the other transfers unchanged', async () => {
  const { creator, group } = await createGroup(['B', 'C', 'D', 'E']);
  await group.addExpense(creator, { payer: 'A', among: ['D'], amountMinor: 4000 });
  await group.addExpense(creator, { payer: 'B', among: ['E'], amountMinor: 3000 });
  await group.addExpense(creator, { payer: 'C', among: ['E'], amountMinor: 2000 });

  await group.pay(creator, 'E', 'C', 1000);

  expect((await group.read()).transfers).toEqual([
    { from: group.idOf('E'), to: group.idOf('A'), amountMinor: 4000 },
    { from: group.idOf('D'), to: group.idOf('B'), amountMinor: 3000 },
    { from: group.idOf('D'), to: group.idOf('C'), amountMinor: 1000 },
  ]);
});

test('a refund reverses an expense with the same split', async () => {
  const { creator, group } = await createGroup(['B', 'C']);
  await group.addExpense(creator, { amountMinor: 1000 });

  await group.addExpense(creator, { amountMinor: 1000, refund: true });

  expect(await group.nets()).toEqual({ A: 0, B: 0, C: 0 });
});
