import { unique } from '@/core/collections';
import { CATEGORY_KEYWORDS } from './categoryKeywords';
import { buildCategoryHistory, suggestCategory } from './suggestCategory';

const EMPTY_HISTORY = buildCategoryHistory([]);

test.each([
  ['Dinner at Luigi’s', 'food'],
  ['Bolletta della luce', 'utilities'],
  ['Péage de l’A7', 'transport'],
  ['ALQUILER enero', 'rent'],
  ['Flights', 'transport'],
  ['Taxi to dinner', 'transport'],
  ['Uber Eats', 'food'],
  ['Carpet', 'other'],
  ['', 'other'],
])('suggests for "%s" the category %s', (title, expected) => {
  expect(suggestCategory(title, EMPTY_HISTORY)).toBe(expected);
});

test.each(Object.entries(CATEGORY_KEYWORDS))(
  'every keyword of %s suggests that category',
  (category, keywords) => {
    const words = Object.values(keywords).join(' ').split(' ');
    expect(unique(words.map((word) => suggestCategory(word, EMPTY_HISTORY)))).toEqual([category]);
  },
);

test('the group’s category for a word outranks the keyword', () => {
  const history = buildCategoryHistory([{ title: 'Groceries', category: 'shopping' }]);
  expect(suggestCategory('groceries at Lidl', history)).toBe('shopping');
});

test('the newest use of a title wins', () => {
  const history = buildCategoryHistory([
    { title: 'Da Gino', category: 'entertainment' },
    { title: 'Da Gino', category: 'food' },
  ]);
  expect(suggestCategory('da gino', history)).toBe('entertainment');
});

test('the first word of a past title is learned', () => {
  const history = buildCategoryHistory([{ title: 'Padel with Sam', category: 'entertainment' }]);
  expect(suggestCategory('Sunday padel', history)).toBe('entertainment');
});

test('a past expense left in Other does not suppress a keyword', () => {
  expect(suggestCategory('Taxi', buildCategoryHistory([{ title: 'Taxi', category: 'other' }]))).toBe(
    'transport',
  );
});
