import fc from 'fast-check';
import { sum } from '@/core/collections';
import { expenseFieldsSchema, SPLIT_MODES } from '@/core/model/expense';
import { formatPlain } from '@/core/money/format';
import { equalShares } from '@/core/split/shares';
import { buildExpense, buildFormContext } from '@/test/support/expenseFixtures';
import { buildCategoryHistory } from '../suggestCategory';
import { createConversionValues } from './conversion';
import { evaluateForm, findRoundedUpIds } from './evaluate';
import { createBlankValues, loadValues } from './values';

const context = buildFormContext();
const VALID_VALUES = { ...createBlankValues(context), title: 'Dinner', amountText: '100' };
const FRANCS = createConversionValues('CHF', '1.05', 'en');

const evaluateValues = (overrides, stored?) =>
  evaluateForm(
    { ...VALID_VALUES, ...overrides },
    { group: context.group, categoryHistory: buildCategoryHistory([]), stored },
  );

/** Builds a split of the participants in `texts`, each with that text as their units or amount. */
function buildSplit(mode, texts: Record<string, string>) {
  const portions = Object.entries(texts).map(([id, text]) => [
    id,
    { isSelected: true, unitsText: text, amountText: text },
  ]);
  return { mode, portions: Object.fromEntries(portions) };
}

const getShareAmounts = ({ fields }) => fields.shares.map(({ amountMinor }) => amountMinor);

test('leftover cents follow list order, not the order of selection', () => {
  const { fields } = evaluateValues({
    amountText: '0.03',
    split: buildSplit('equal', { chloe: '', ben: '' }),
  });
  expect(fields.shares).toMatchObject([
    { participantId: 'ben', amountMinor: 2 },
    { participantId: 'chloe', amountMinor: 1 },
  ]);
});

test('the shares that hold a leftover cent are identified', () => {
  expect(findRoundedUpIds(equalShares(1001, ['anna', 'ben', 'chloe']))).toEqual(new Set(['anna', 'ben']));
});

test.each([
  ['39.99', 1],
  ['40.01', -1],
])('amounts of %s and 60 out of 100 leave a remainder of %i', (amountText, remainderMinor) => {
  const evaluation = evaluateValues({ split: buildSplit('amounts', { anna: amountText, ben: '60' }) });
  expect(evaluation).toMatchObject({ fields: null, split: { remainderMinor } });
});

test.each(['', '0', '100', '1.5', '-1'])('share units "%s" are an error at that person', (unitsText) => {
  const { fields, split } = evaluateValues({ split: buildSplit('shares', { anna: '1', ben: unitsText }) });
  expect(fields).toBeNull();
  expect([...split.errors]).toEqual([['ben', 'unitsInvalid']]);
});

test.each([
  ['a blank title', { title: '  ' }],
  ['no amount', { amountText: '' }],
  ['nobody selected', { split: buildSplit('equal', {}) }],
  ['a malformed amount for one person', { split: buildSplit('amounts', { anna: '100', ben: 'x' }) }],
])('%s gives no fields to save', (_, overrides) => {
  expect(evaluateValues(overrides).fields).toBeNull();
});

test('a chosen category outranks the suggested one', () => {
  expect(evaluateValues({ title: 'Dinner', category: 'other' }).fields.category).toBe('other');
});

test('an edit that leaves the split alone keeps a leftover cent that is out of list order', () => {
  const stored = buildExpense({ amountMinor: 1000, shares: equalShares(1000, ['chloe', 'anna', 'ben']) });
  const { fields } = evaluateValues({ ...loadValues(stored, context), title: 'Market' }, stored);
  expect(fields.shares).toEqual(stored.shares);
});

describe('another currency', () => {
  test('a rate converts the total and keeps the original', () => {
    expect(evaluateValues({ conversion: FRANCS }).fields).toMatchObject({
      amountMinor: 10_500,
      original: { amountMinor: 10_000, currency: 'CHF', rate: '1.05' },
    });
  });

  test('a charged sum is stored without a rate', () => {
    const conversion = { ...FRANCS, method: 'charged', chargedText: '106,12' };
    expect(evaluateValues({ conversion }).fields).toMatchObject({
      amountMinor: 10_612,
      original: { rate: null },
    });
  });

  test.each([
    ['', 'rateMissing'],
    ['0.00001', 'zero'],
    ['20000', 'tooLarge'],
  ])('the rate "%s" gives the error %s', (rateText, conversionError) => {
    expect(evaluateValues({ conversion: { ...FRANCS, rateText } })).toMatchObject({
      fields: null,
      conversionError,
    });
  });

  test('amounts typed in the original currency are converted in proportion', () => {
    const split = buildSplit('amounts', { anna: '20', ben: '', chloe: '80' });
    expect(getShareAmounts(evaluateValues({ conversion: FRANCS, split }))).toEqual([2100, 0, 8400]);
  });
});

describe('any valid input', () => {
  const valuesArbitrary = fc
    .record({
      mode: fc.constantFrom(...SPLIT_MODES),
      ids: fc.shuffledSubarray(['anna', 'ben', 'chloe'], { minLength: 1 }),
      amounts: fc.array(fc.integer({ min: 1000, max: 3000 }), { minLength: 3, maxLength: 3 }),
      currency: fc.constantFrom('EUR', 'CHF', 'JPY'),
      rateText: fc.stringMatching(/^[1-9]\d?,\d{0,5}$/),
      isRateInverted: fc.boolean(),
    })
    .map(({ mode, ids, amounts, currency, ...rate }) => {
      const formatInput = (amount) =>
        mode === 'amounts' ? formatPlain(amount, currency, 'en') : String(1 + (amount % 99));
      return {
        amountText: formatPlain(sum(amounts.slice(0, ids.length)), currency, 'it'),
        split: buildSplit(
          mode,
          Object.fromEntries(ids.map((id, index) => [id, formatInput(amounts[index])])),
        ),
        conversion: currency === 'EUR' ? null : { ...FRANCS, currency, ...rate },
      };
    });

  const assertForAll = (check) =>
    fc.assert(fc.property(valuesArbitrary, (values) => void check(evaluateValues(values))));

  test('passes the command’s schema', () => {
    assertForAll(({ fields }) => expect(expenseFieldsSchema.parse(fields)).toEqual(fields));
  });

  test('gives shares that sum to the total', () => {
    assertForAll((evaluation) =>
      expect(sum(getShareAmounts(evaluation))).toBe(evaluation.fields.amountMinor),
    );
  });

  test('is unchanged by loading it into the form and saving it again', () => {
    assertForAll(({ fields }) => expect(evaluateValues(loadValues(fields, context)).fields).toEqual(fields));
  });
});
