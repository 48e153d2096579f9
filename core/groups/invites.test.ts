import { findExternalByName } from './invites';

const PEOPLE = [
  { id: 'anna', name: 'Anna', isExternal: false },
  { id: 'lea', name: 'Léa', isExternal: true },
  { id: 'leaMartin', name: 'Léa Martin', isExternal: true },
];

test.each([
  ['ignores case and accents', 'LEA', 'lea'],
  ['prefers the full name', 'Lea Martin', 'leaMartin'],
  ['falls back to the first name', 'Léa Dubois', 'lea'],
  ['never matches a member', 'Anna', undefined],
  ['does not match a prefix', 'Leandro', undefined],
])('findExternalByName %s', (_, displayName, expectedId) => {
  expect(findExternalByName(PEOPLE, displayName)?.id).toBe(expectedId);
});
