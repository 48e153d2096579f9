import { EXPORT_COLLECTIONS, exportGroupEntries } from '@/core/privacy/dataExport';
import { fail } from '@/core/result';
import { fetchDataExport } from '@/lib/privacy/dataExport';
import { createMemoryWorld } from '../support/memoryWorld';

const CALLABLE_LIMIT_BYTES = 10_000_000;

async function createAccount(expenseCount: number, externalCount: number) {
  const world = createMemoryWorld();
  const anna = await world.person('Anna', { pro: true });
  const externals = Array.from({ length: externalCount }, (_, index) => `Guest ${index}`);
  const group = await world.group(anna, { externals });
  await group.fill(anna, expenseCount);
  return anna;
}

test('an export of 12,000 expenses has each of them once', async () => {
  const { groups } = await fetchDataExport(await createAccount(12_000, 2));
  const ids = groups[0].expenses.map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([12_000, 12_000]);
});

test('a page of expenses with 200 shares each stays within its part of the callable limit', async () => {
  const anna = await createAccount(600, 199);
  const responseSizes = [];
  async function call(endpoint, input) {
    const result = await anna.call(endpoint, input);
    responseSizes.push(Buffer.byteLength(JSON.stringify(result)));
    return result;
  }

  expect((await fetchDataExport({ call })).groups[0].expenses).toHaveLength(600);
  expect(Math.max(...responseSizes)).toBeLessThan(CALLABLE_LIMIT_BYTES / EXPORT_COLLECTIONS.length);
});

test('a failed page rejects the export instead of truncating it', async () => {
  const anna = await createAccount(501, 1);
  const call = async (endpoint, input) =>
    endpoint === exportGroupEntries && input.requests[0].cursor !== null
      ? fail({ code: 'offline' })
      : anna.call(endpoint, input);

  await expect(fetchDataExport({ call })).rejects.toMatchObject({ refusal: { code: 'offline' } });
});
