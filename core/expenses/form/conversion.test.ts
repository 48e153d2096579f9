import { findLastRate } from './conversion';

test('the remembered rate is the newest typed one for that currency', () => {
  const originals = [
    null,
    { currency: 'GBP', rate: '1.2' },
    { currency: 'CHF', rate: null },
    { currency: 'CHF', rate: '1.06' },
    { currency: 'CHF', rate: '1.05' },
  ];
  expect(
    findLastRate(
      originals.map((original) => ({ original })),
      'CHF',
    ),
  ).toBe('1.06');
});
