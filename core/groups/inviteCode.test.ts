import fc from 'fast-check';
import { formatInviteCode, INVITE_ALPHABET, makeInviteCode, parseInviteCode } from './inviteCode';

test('the alphabet has no look-alike characters', () => {
  expect(INVITE_ALPHABET).not.toMatch(/[0O1IL5S2Z8BUV]/);
});

test('every generated code parses back from its display form', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), (numbers) => {
      const code = makeInviteCode((bound) => numbers.next().value % bound);
      expect(parseInviteCode(formatInviteCode(code))).toBe(code);
    }),
  );
});

test.each([
  'acde3467',
  ' ACDE\u00a03467\n',
  'acde-3467',
  'quotino://invite/ACDE3467',
  'exp://127.0.0.1:8081/--/invite/acde3467?source=chat',
  'Join “Flat” on Quotino: quotino://invite/ACDE3467\nOr enter the code ACDE 3467 in the app.',
])('parses the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe('ACDE3467');
});

test.each(['', 'ACDE346', 'ACDE34677', 'ACDE/467', 'quotino://invite/', 'https://example.com/ACDE3467'])(
  'finds no code in %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
