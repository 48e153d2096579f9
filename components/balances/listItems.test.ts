import { buildBalancesItems } from './listItems';

const GROUP = {
  people: [
    { id: 'me', active: true },
    { id: 'inactiveDebtor', active: false },
    { id: 'inactiveAtZero', active: false },
    { id: 'activeAtZero', active: true },
    { id: 'creditor', active: true },
  ],
  nets: { me: -100, inactiveDebtor: -500, creditor: 600 },
  transfers: [
    { from: 'inactiveDebtor', to: 'creditor', amountMinor: 500 },
    { from: 'me', to: 'creditor', amountMinor: 100 },
  ],
};

const listKeys = (itemType) =>
  buildBalancesItems(GROUP, 'me')
    .filter(({ type }) => type === itemType)
    .map(({ key }) => key);

test('an inactive person is listed only while they have a balance', () => {
  expect(listKeys('net').filter((key) => key.startsWith('inactive'))).toEqual(['inactiveDebtor']);
});

test('people are sorted by descending net', () => {
  expect(listKeys('net')).toEqual(['creditor', 'activeAtZero', 'me', 'inactiveDebtor']);
});

test('transfers that involve the reader come first', () => {
  expect(listKeys('transfer')).toEqual(['me>creditor', 'inactiveDebtor>creditor']);
});
