import { findService, getServiceKey, getServiceStyle, searchServices, SERVICES } from './catalogue';

test('every service is found by its own name', () => {
  expect(SERVICES.map(({ name }) => findService(name))).toEqual(SERVICES);
});

test.each([
  ['Spotify Family', 'Spotify'],
  ['disney plus', 'Disney+'],
  ['Our NETFLIX (4K)', 'Netflix'],
  ['YouTube Music duo', 'YouTube Music'],
  ['youtube', 'YouTube Premium'],
])('findService matches %s to %s', (name, expected) => {
  expect(findService(name).name).toBe(expected);
});

test.each(['Whisky club', 'Snow pass', 'Canal boat mooring', 'Pay now', '', '電気'])(
  'findService does not match "%s"',
  (name) => {
    expect(findService(name)).toBeUndefined();
  },
);

test('two names of one service have the same key', () => {
  expect(getServiceKey('Spotify Duo')).toBe(getServiceKey('spotify family'));
});

test('a name outside the catalogue gets the glyph of its keyword', () => {
  expect(getServiceStyle('Électricité').glyph).toBe('flash');
});

test('searchServices matches part of an alias', () => {
  expect(searchServices('offi').map(({ name }) => name)).toEqual(['Microsoft 365']);
});
