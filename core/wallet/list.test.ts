import { searchCards, sortByUsage } from './list';

const CARDS = [
  { id: 'market', storeName: 'Market', code: '1111' },
  { id: 'grocery', storeName: 'Épicerie', code: '2222' },
  { id: 'books', storeName: 'books', code: 'BK-3333' },
];

const getIds = (cards) => cards.map(({ id }) => id);

test('the most used card comes first', () => {
  expect(getIds(sortByUsage(CARDS, { grocery: 5, market: 2 }))).toEqual(['grocery', 'market', 'books']);
});

test('equally used cards are sorted by name, ignoring case and accents', () => {
  expect(getIds(sortByUsage(CARDS, {}))).toEqual(['books', 'grocery', 'market']);
});

test('search matches a store name, ignoring case and accents', () => {
  expect(getIds(searchCards(CARDS, ' EPI'))).toEqual(['grocery']);
});

test('search matches part of a code', () => {
  expect(getIds(searchCards(CARDS, '3333'))).toEqual(['books']);
});
