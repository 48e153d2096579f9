import fc from 'fast-check';
import {
  computeCheckDigit,
  findInvalidCharacter,
  hasSuspectWhitespace,
  isSameCode,
  suggestFormat,
  validateCode,
} from './formats';

test.each([
  ['ean13', '4006381333931'],
  ['ean8', '96385074'],
  ['upca', '036000291452'],
  ['code128', '000417'],
  ['code128', 'ab-C 12/#'],
  ['code39', 'AB-12 $/+%.'],
  ['qr', 'Été à Nîmes 🎟️\nline 2'],
])('%s accepts %j', (format, code) => {
  expect(validateCode({ format, code })).toBeNull();
});

test.each([
  ['qr', '  ', 'empty'],
  ['ean13', '4006381333932', 'wrongCheckDigit'],
  ['ean8', '96385075', 'wrongCheckDigit'],
  ['upca', '036000291453', 'wrongCheckDigit'],
  ['ean13', '036000291452', 'wrongLength'],
  ['ean8', '9638507', 'wrongLength'],
  ['ean13', '4 006381 333931', 'invalidCharacter'],
  ['code39', 'ab12', 'invalidCharacter'],
  ['code39', 'AB*12', 'invalidCharacter'],
  ['code128', 'CAFÉ', 'invalidCharacter'],
  ['code128', '10\u001d21', 'invalidCharacter'],
  ['qr', 'a\ud83c', 'invalidCharacter'],
])('%s rejects %j as %s', (format, code, expected) => {
  expect(validateCode({ format, code })).toBe(expected);
});

test.each([
  ['code39', 32, 'A'],
  ['code128', 48, 'a'],
  ['code128', 94, '7'],
  ['qr', 1000, 'a'],
  ['qr', 777, '€'],
])('%s holds at most %i repetitions of %j', (format, maxLength, character) => {
  expect(validateCode({ format, code: character.repeat(maxLength) })).toBeNull();
  expect(validateCode({ format, code: character.repeat(maxLength + 1) })).toBe('tooLong');
});

test('changing any single digit of an EAN-13 invalidates its check digit', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{12}$/),
      fc.nat(12),
      fc.integer({ min: 1, max: 9 }),
      (payload, index, offset) => {
        const digits = [...payload, computeCheckDigit(payload)].map(Number);
        digits[index] = (digits[index] + offset) % 10;
        expect(validateCode({ format: 'ean13', code: digits.join('') })).toBe('wrongCheckDigit');
      },
    ),
  );
});

test('an invalid emoji is reported as one character', () => {
  expect(findInvalidCharacter({ format: 'code128', code: '12🎟34' })).toBe('🎟');
});

test.each([
  ['4006381333931', 'ean13'],
  ['4006381333932', 'ean13'],
  ['036000291452', 'upca'],
  ['96385074', 'ean8'],
  ['000417', 'code128'],
  ['BK-20937', 'code128'],
  ['https://example.com/7', 'qr'],
  ['café', 'qr'],
  ['a'.repeat(49), 'qr'],
])('the format suggested for %j is %s', (code, expected) => {
  expect(suggestFormat(code)).toBe(expected);
});

test.each([
  ['code128', '6341 7400 12', true],
  ['qr', '6341 7400 12', true],
  ['qr', 'Member 6341', false],
  ['code128', '6341740012', false],
])('whitespace in %s %j is suspect: %s', (format, code, expected) => {
  expect(hasSuspectWhitespace({ format, code })).toBe(expected);
});

test('a UPC-A code equals its EAN-13 form', () => {
  expect(
    isSameCode({ format: 'upca', code: '036000291452' }, { format: 'ean13', code: '0036000291452' }),
  ).toBe(true);
});

test('Code 128 codes that differ in leading zeros are distinct', () => {
  expect(isSameCode({ format: 'code128', code: '000417' }, { format: 'code128', code: '417' })).toBe(false);
});
