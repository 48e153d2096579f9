import { sum } from '@/core/collections';
import { LIMITS } from '@/core/limits';
import {
  CSV_HEADER,
  generateSplitwiseCsv,
  readGroups,
  rewriteDates,
  SPLITWISE_CSV,
  TWO_CURRENCY_CSV,
} from '@/test/support/importFixtures';
import { readImport } from '../readImport';

const getNets = (group) => group.people.map(({ net }) => net);
const getShareAmounts = (expense) => expense.shares.map(({ amountMinor }) => amountMinor);

/** Reads a file with one entry row and a matching total row. */
const readSingleRow = ({ title = 'Lunch', category = 'General', cost = '9.00', nets = '6.00,-3.00,-3.00' }) =>
  readGroups(`${CSV_HEADER}\n2026-03-02,${title},${category},${cost},EUR,${nets}\n,Total,,,EUR,${nets}`)[0];

describe('a Splitwise file', () => {
  const [group] = readGroups(SPLITWISE_CSV);

  test('yields each person’s net in minor units', () => {
    expect(group.people).toEqual([
      { name: 'Anna', net: 75_500 },
      { name: 'Benoît', net: -31_550 },
      { name: 'Carla', net: -43_950 },
    ]);
  });

  test('keeps the date, title and category', () => {
    expect(group.entries[1]).toMatchObject({ date: '2026-03-04', title: 'Crêpes', category: 'food' });
  });

  test('gives the payer the part of the cost that nobody owes', () => {
    expect(getShareAmounts(group.entries[4])).toEqual([1450, 1450]);
  });

  test('reads a negative cost as a refund to the person with the negative net', () => {
    expect(group.entries[2]).toMatchObject({ refund: true, amountMinor: 3000, payerParticipantId: '0' });
  });

  test('keeps a payment without its title', () => {
    const expected = { fromParticipantId: '1', toParticipantId: '0', amountMinor: 5000 };
    expect(group.entries[3]).toEqual({ ...expected, date: '2026-03-07', method: 'cash' });
  });
});

describe('a row with several payers', () => {
  const group = readSingleRow({ cost: '50.01', nets: '10.00,6.67,-16.67' });

  test('keeps its nets', () => expect(getNets(group)).toEqual([1000, 667, -1667]));
  test('keeps its cost', () => expect(sum(group.entries.map((entry) => entry.amountMinor))).toBe(5001));
});

test.each(['Pagamento', 'Pago', 'Zahlung', 'Paiement'])('the category %s marks a payment', (category) => {
  expect(readSingleRow({ category, nets: '9.00,-9.00,0' }).entries).toMatchObject([
    { fromParticipantId: '0' },
  ]);
});

test.each([
  ['Gas/fuel', 'Shell', 'transport'],
  ['Heat/gas', 'March', 'utilities'],
  ['Ristorante', 'Da Gino', 'food'],
  ['General', 'Taxi home', 'transport'],
  ['General', 'Sundries', 'other'],
])('the category %s with the title %s maps to %s', (category, title, expected) => {
  expect(readSingleRow({ category, title }).entries).toMatchObject([{ category: expected }]);
});

test('a title over the length limit is kept in the note', () => {
  const title = 'x'.repeat(130);
  expect(readSingleRow({ title }).entries).toMatchObject([{ title: 'x'.repeat(100), note: title }]);
});

test('people with the same name stay distinct', () => {
  const [{ people }] = readGroups(SPLITWISE_CSV.replace('Carla', 'anna'));
  expect(people.map(({ name }) => name)).toEqual(['Anna', 'Benoît', 'anna (2)']);
});

test('each currency becomes one group', () => {
  expect(readGroups(TWO_CURRENCY_CSV).map((group) => [group.currency, ...getNets(group)])).toEqual([
    ['EUR', 75_500, -31_550, -43_950],
    ['GBP', -1200, -1200, 2400],
  ]);
});

test.each([
  ['noBalanceChange', TWO_CURRENCY_CSV, 11, 'Postcards'],
  ['unsupportedCurrency', TWO_CURRENCY_CSV.replaceAll('GBP', 'BTC'), 10, 'Museum'],
  ['notAnEntry', `${SPLITWISE_CSV}Sum,,,1354.00,,1510.00,-631.00,-879.00`, 10, 'Sum'],
])('a row skipped as %s is listed', (reason, csv, row, title) => {
  expect(readGroups(csv)[0].skippedRows).toContainEqual({ row, title, reason });
});

const SEMICOLON_CSV = SPLITWISE_CSV.replace(/,(?! March)/g, ';').replaceAll('.', ',');

test.each(
  Object.entries({
    'semicolons and decimal commas': SEMICOLON_CSV,
    'quoted decimal commas': SPLITWISE_CSV.replace(/(-?\d+)\.(\d\d)/g, '"$1,$2"'),
    tabs: SEMICOLON_CSV.replaceAll(';', '\t'),
    'a space after each delimiter': SEMICOLON_CSV.replaceAll(';', '; '),
    'a byte-order mark and CRLF': `\ufeff${SPLITWISE_CSV.replaceAll('\n', '\r\n')}`,
    'a title row': `sep=;\nOur flat, 2026;;;;;;;\n;;;;;;;\n${SEMICOLON_CSV}`,
    'rows of delimiters': SPLITWISE_CSV.replaceAll('\n\n', '\n,,,,,,,\n'),
    'a translated header': SPLITWISE_CSV.replace(
      /^.*Currency/,
      'Datum,Beschreibung,Kategorie,Kosten,Währung',
    ),
    'a column of comments': SPLITWISE_CSV.replace(/(.)\n/g, '$1,checked\n'),
    'the currency moved to the front': SEMICOLON_CSV.replace(/^(.*);(Currency|EUR)/gm, '$2;$1'),
    'a header in an unlisted language': SPLITWISE_CSV.replace(/^.*Currency/, '日付,説明,カテゴリ,費用,通貨'),
    'dropped trailing zeros': SPLITWISE_CSV.replaceAll('.00', '').replaceAll('.50', '.5'),
    'a thousands separator without decimals': SEMICOLON_CSV.replace('1260,00', '1.260'),
    'dates with a time': rewriteDates(SPLITWISE_CSV, '$1/$2/$3 00:00'),
    'dates with a month name': rewriteDates(SPLITWISE_CSV, '$3-Mar-26'),
  }),
)('a file with %s gives the same result', (_, csv) => {
  expect(readGroups(csv)).toEqual(readGroups(SPLITWISE_CSV));
});

describe('dates that end with the year', () => {
  const csv = rewriteDates(SPLITWISE_CSV, '$2/$3/$1');

  test('are flagged if every date is valid in both orders', () => {
    const expected = { text: '03/02/2026', dayFirst: '2026-02-03', monthFirst: '2026-03-02' };
    expect(readGroups(csv)[0].ambiguousDate).toEqual(expected);
  });

  test('follow the dateOrder option', () => {
    expect(readGroups(csv, { dateOrder: 'monthFirst' })[0].entries).toEqual(
      readGroups(SPLITWISE_CSV)[0].entries,
    );
  });

  test('need no option if one date determines the order', () => {
    expect(readGroups(csv.replace('03/11', '03/31'))).toEqual(readGroups(SPLITWISE_CSV));
  });
});

test.each([
  [{ code: 'emptyFile' }, '\ufeff \n'],
  [{ code: 'unknownFormat' }, 'Name,Phone\nAnna,555'],
  [
    { code: 'unknownFormat' },
    'Date,Payee,Type,Out,In,Balance\n2026-03-02,Shop,Card,5,,95\n2026-03-03,Bar,Card,5,,90',
  ],
  [{ code: 'truncatedFile', row: 3 }, SPLITWISE_CSV.split('.00')[0]],
  [{ code: 'noEntries' }, CSV_HEADER],
  [
    { code: 'spliitCsv' },
    'Date,Description,Category,Currency,Cost,Is Reimbursement\n2026-03-02,a,b,EUR,1,No',
  ],
  [{ code: 'truncatedFile', row: 7 }, SPLITWISE_CSV.split('\n\n2026-03-11')[0]],
  [{ code: 'missingTotal', row: 10, value: 'GBP' }, TWO_CURRENCY_CSV.replace(/.*\n$/, '')],
  [{ code: 'invalidQuotes', row: 3 }, SPLITWISE_CSV.replace('March"', 'March')],
  [{ code: 'rowTooLong', row: 7 }, SPLITWISE_CSV.replace('Night bus', 'x'.repeat(20_000))],
  [{ code: 'missingName', row: 1 }, SPLITWISE_CSV.replace('Benoît', '')],
  [{ code: 'invalidDate', row: 4, value: '2026-02-30' }, SPLITWISE_CSV.replace('03-04', '02-30')],
  [{ code: 'invalidCurrency', row: 3, value: 'EURO' }, SPLITWISE_CSV.replace('EUR', 'Euro')],
  [{ code: 'invalidAmount', row: 4, value: '#REF!' }, SPLITWISE_CSV.replace('45.00', '#REF!')],
  [{ code: 'tooManyDecimals', row: 7, value: '14.50' }, SPLITWISE_CSV.replaceAll('EUR', 'JPY')],
  [{ code: 'amountTooLarge', row: 4, value: '1000000.01' }, SPLITWISE_CSV.replace('45.00', '1000000.01')],
  [{ code: 'unbalancedRow', row: 3 }, SPLITWISE_CSV.replace('840.00', '840.01')],
  [{ code: 'unbalancedRow', row: 4 }, SPLITWISE_CSV.replace('45.00', '4.50')],
  [{ code: 'totalsMismatch', row: 8, value: 'Benoît' }, SPLITWISE_CSV.replace(/.*Night bus.*\n/, '')],
])('an invalid file fails with %j', (error, csv) => {
  expect(readImport(csv)).toEqual({ ok: false, error });
});

test('no truncation of a file yields different nets', () => {
  const results = [...SPLITWISE_CSV].map((_, length) => readImport(SPLITWISE_CSV.slice(0, length)));
  const acceptedNets = results.filter((result) => result.ok).map(({ value }) => getNets(value[0]).join());
  expect(new Set(acceptedNets)).toEqual(new Set(['75500,-31550,-43950']));
});

test('a file at the row limit is accepted', () => {
  expect(readGroups(generateSplitwiseCsv(LIMITS.importRows))[0].entries).toHaveLength(LIMITS.importRows);
});

test.each([
  ['tooManyRows', () => generateSplitwiseCsv(LIMITS.importRows + 1)],
  ['tooManyPeople', () => generateSplitwiseCsv(1, { names: new Array(LIMITS.people + 1).fill('Guest') })],
  ['fileTooLarge', () => SPLITWISE_CSV.padEnd(LIMITS.importBytes + 1)],
])('a file over a limit fails with %s', (code, generateCsv) => {
  expect(readImport(generateCsv())).toEqual({ ok: false, error: { code } });
});
