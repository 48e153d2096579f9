import { findSelfIndex, getDefaultGroupName } from './defaults';

test.each([
  ['casa-navigli_2026-03-11_export.csv', 'Casa navigli'],
  ['Week-end à Nîmes 2026-03-11.csv', 'Week-end à Nîmes'],
])('the default group name for %s is %s', (fileName, expected) => {
  expect(getDefaultGroupName(null, fileName)).toBe(expected);
});

test.each([
  ['Lea', 1],
  ['Annabel Grey', 0],
  ['Anna', null],
  ['Ben', null],
])('the display name %s preselects the person at index %s', (displayName, expected) => {
  const people = ['Annabel', 'Léa Martin', 'Ben A', 'Ben B'].map((name) => ({ name, net: 0 }));
  expect(findSelfIndex(people, displayName)).toBe(expected);
});
