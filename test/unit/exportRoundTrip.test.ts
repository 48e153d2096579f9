import fc from 'fast-check';
import Papa from 'papaparse';
import { escapeFormulas, unescapeFormulas } from '@/core/exports/formulas';
import { buildExportFileName, buildGroupCsv } from '@/core/exports/groupCsv';
import { mapParticipantIds } from '@/core/imports/entries';
import { newestFirst } from '@/core/ledger/order';
import { LIMITS } from '@/core/limits';
import { LOCALES } from '@/core/locale';
import { CATEGORIES, SPLIT_MODES } from '@/core/model/expense';
import { netOf } from '@/core/people/roster';
import { splitShares } from '@/core/split/shares';
import { ScenarioGroup } from '@/dev/scenario/group';
import { unwrap } from '@/dev/scenario/person';
import { uploadImport } from '@/lib/imports/upload';
import { buildRequest, readGroups, SPLITWISE_CSV } from '../support/importFixtures';
import { createMemoryWorld } from '../support/memoryWorld';

const NAMES = ['Anna', 'Zoé; "Z"', '=Ben', 'Note'];

async function createGroup(options = {}) {
  const world = createMemoryWorld();
  const anna = await world.person('Anna', { pro: true });
  const group = await world.group(anna, { externals: NAMES.slice(1), ...options });
  return { world, anna, group };
}

async function loadHistory(world, groupId) {
  const group = new ScenarioGroup(world, groupId, new Map());
  return {
    group: await group.read(),
    expenses: (await group.rows('expenses')).sort(newestFirst),
    settlements: (await group.rows('settlements')).sort(newestFirst),
  };
}

const exportHistory = (history, locale = 'en') =>
  buildGroupCsv(history, { locale, today: '2026-06-01', formerMemberName: 'Former member' });

async function importHistory(world, importer, csv, settings?) {
  const { groupId } = unwrap(await uploadImport(importer, buildRequest(csv, settings)));
  return loadHistory(world, groupId);
}

/** Returns the balances and entries of `history` with names in place of ids, and without metadata. */
function getContent({ group, expenses, settlements }) {
  const getName = (participantId) => group.people.find(({ id }) => id === participantId).name;
  return {
    balances: group.people.map(({ id, name }) => [name, netOf(group, id)]),
    entries: [...expenses, ...settlements].map(
      ({ id, groupId, seq, createdBy, createdAt, updatedAt, ...fields }) =>
        mapParticipantIds(fields, getName),
    ),
  };
}

const buildTextArbitrary = (characters) =>
  fc.string({ unit: fc.constantFrom(...characters), maxLength: 8 }).map((text) => text.trim());
const TITLE_CHARACTERS = [...'=+-@\'",; aé1🎉'];
const amountArbitrary = fc.integer({ min: 400, max: LIMITS.amountMinor });

const expenseArbitrary = fc.record({
  title: buildTextArbitrary(TITLE_CHARACTERS).filter((title) => title !== ''),
  note: buildTextArbitrary([...TITLE_CHARACTERS, '\n']),
  amountMinor: amountArbitrary,
  category: fc.constantFrom(...CATEGORIES),
  splitMode: fc.constantFrom(...SPLIT_MODES),
  refund: fc.boolean(),
  payer: fc.constantFrom(...NAMES),
  among: fc.subarray(NAMES, { minLength: 1 }),
  units: fc.array(fc.integer({ min: 1, max: 99 }), { minLength: NAMES.length }),
  original: fc.option(
    fc.record({
      amountMinor: amountArbitrary,
      currency: fc.constantFrom('USD', 'KRW'),
      rate: fc.constantFrom(null, '1.085', '160'),
    }),
  ),
});

const groupArbitrary = fc.record({
  locale: fc.constantFrom(...LOCALES),
  currency: fc.constantFrom('EUR', 'JPY'),
  expenses: fc.array(expenseArbitrary, { maxLength: 9 }),
  payment: fc.option(fc.tuple(fc.shuffledSubarray(NAMES, { minLength: 2 }), amountArbitrary)),
});

function buildShares(group, { amountMinor, splitMode, among }, units) {
  const portions = among.map((name, index) => ({ participantId: group.idOf(name), value: units[index] }));
  const shares = splitShares(amountMinor, splitMode === 'equal' ? 'equal' : 'shares', portions).value;
  return splitMode === 'amounts' ? shares.map((share) => ({ ...share, shareUnits: null })) : shares;
}

test('exporting and importing a group preserves its entries and balances', async () => {
  const property = fc.asyncProperty(groupArbitrary, async ({ locale, currency, expenses, payment }) => {
    const { world, anna, group } = await createGroup({ currency });
    for (const [index, { units, ...expense }] of expenses.entries()) {
      const shares = buildShares(group, expense, units);
      await group.addExpense(anna, { ...expense, shares, date: `2026-01-0${index + 1}` });
    }
    if (payment) {
      const [[payerName, payeeName], amountMinor] = payment;
      await group.pay(anna, payerName, payeeName, amountMinor);
    }
    const original = await loadHistory(world, group.id);

    const imported = await importHistory(world, anna, exportHistory(original, locale));

    expect(getContent(imported)).toEqual(getContent(original));
  });
  await fc.assert(property, { seed: 10, numRuns: 150 });
});

test('opening balances stay marked after an export and an import', async () => {
  const { world, anna } = await createGroup();
  const original = await importHistory(world, anna, SPLITWISE_CSV, { scope: 'openingBalances' });
  const { settlements } = await importHistory(world, anna, exportHistory(original));
  expect(settlements).toMatchObject([{ isOpeningBalance: true }, { isOpeningBalance: true }]);
});

test('a leftover cent stays with its person when someone else imports the export', async () => {
  const { world, anna, group } = await createGroup({ externals: ['Ben', 'Carla'] });
  await group.addExpense(anna, { amountMinor: 1000 });
  const csv = exportHistory(await loadHistory(world, group.id));

  const imported = await importHistory(world, await world.person('Carla'), csv, { selfIndex: 2 });

  expect(Object.fromEntries(getContent(imported).balances)).toEqual({ Anna: 666, Ben: -333, Carla: -333 });
});

test('a removed person keeps a column while an entry names them', async () => {
  const { world, anna, group } = await createGroup({ externals: ['Ben'] });
  await group.addExpense(anna);
  await group.settleAll(anna);
  await anna.run({ type: 'person.remove', groupId: group.id, participantId: group.idOf('Ben') });

  const [{ people }] = readGroups(exportHistory(await loadHistory(world, group.id)));

  expect(people.map(({ name }) => name)).toEqual(['Anna', 'Ben']);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the title %s is exported as text', async (title) => {
  const { world, anna, group } = await createGroup();
  await group.addExpense(anna, { title });
  const { data: rows } = Papa.parse(exportHistory(await loadHistory(world, group.id)), { delimiter: ',' });
  expect(rows[1][1]).toBe(`'${title}`);
});

test('a formula after a delimiter is escaped', () => {
  expect(escapeFormulas('Taxi;=1+1')).toBe("Taxi;'=1+1");
});

test('unescapeFormulas inverts escapeFormulas', () => {
  const property = fc.property(buildTextArbitrary([...'=-\'",\na']), (text) => {
    expect(unescapeFormulas(escapeFormulas(text))).toBe(text);
  });
  fc.assert(property, { seed: 10, numRuns: 1000 });
});

test('a French export uses semicolons and decimal commas', async () => {
  const { world, anna, group } = await createGroup({ externals: ['Léa'] });
  await group.addExpense(anna, { title: 'Marché', amountMinor: 1250, date: '2026-05-14' });
  expect(exportHistory(await loadHistory(world, group.id), 'fr').split('\r\n')[1]).toBe(
    '2026-05-14;Marché;Achats;12,50;EUR;6,25;-6,25;Anna;Parts égales;;;;;',
  );
});

test.each([
  ['Été à Nîmes', 'Été à Nîmes 2026-06-01.csv'],
  ['../50% a/b?', '50 a b 2026-06-01.csv'],
])('the group %s is exported as %s', (groupName, expected) => {
  expect(buildExportFileName(groupName, '2026-06-01')).toBe(expected);
});
