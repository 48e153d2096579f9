import { getShortName } from './shortName';

const marco = { id: 'marco', userId: 'marco', name: 'Marco De Santis' };

test('a member is shown by first name', () => {
  expect(getShortName(marco, [marco, { id: 'anna', userId: 'anna', name: 'Anna' }])).toBe('Marco');
});

test('a member keeps the full name if another person has the same first name', () => {
  expect(getShortName(marco, [marco, { id: 'other', userId: null, name: 'marco' }])).toBe('Marco De Santis');
});

test('an external person keeps the full name', () => {
  const external = { id: 'bob', userId: null, name: 'Uncle Bob' };
  expect(getShortName(external, [marco, external])).toBe('Uncle Bob');
});
