import fc from 'fast-check';
import { EMPTY_PAYOUT_DETAILS, payoutDetailsSchema } from './details';
import { formatPayoutForm, parsePayoutForm } from './form';
import { parseHandle } from './handles';
import { maskIban, parseIban } from './iban';

const IBAN = 'IT60X0542811101000000123456';
const BLANK_FORM = formatPayoutForm(EMPTY_PAYOUT_DETAILS);

describe('parseHandle', () => {
  test.each([
    ['paypal', ' Marco88 '],
    ['paypal', '@Marco88'],
    ['paypal', 'PayPal.Me/Marco88'],
    ['paypal', 'https://paypal.me/Marco88?country.x=IT&locale.x=it_IT'],
    ['paypal', 'https://www.paypal.com/paypalme/Marco88/12.50EUR'],
    ['revolut', 'Send me money on Revolut: https://revolut.me/Marco88.'],
    ['satispay', 'https://tag.satispay.com/Marco88/'],
  ])('%s: extracts the handle from %j', (app, text) => {
    expect(parseHandle(app, text)).toEqual({ ok: true, value: 'Marco88' });
  });

  test.each([
    'marco@example.com',
    '+39 333 1234567',
    'Marco Ferri',
    'https://revolut.me/marco',
    'https://example.com/paypal.me/marco',
    'https://paypal.me/',
    'paypal.me',
    'marco/999EUR',
    '..',
    'm'.repeat(41),
  ])('rejects %j as a PayPal handle', (text) => {
    expect(parseHandle('paypal', text)).toEqual({ ok: false, error: 'invalidHandle' });
  });
});

describe('parseIban', () => {
  test.each([
    'it60 x054 2811 1010 0000 0123 456',
    'IBAN: IT60-X054-2811-1010-0000-0123-456',
    '\u202aIT60\u00a0X054\u202f2811101000000123456\u202c\n',
  ])('normalises %j', (text) => {
    expect(parseIban(text)).toEqual({ ok: true, value: IBAN });
  });

  test.each([
    ['0542811101000000123456', 'unknownCountry'],
    ['IT60X054281110100000012345', 'wrongLength'],
    ['IT60X0542811101000000123465', 'mistyped'],
    ['IBAN', 'mistyped'],
  ])('rejects %s with %s', (text, error) => {
    expect(parseIban(text)).toEqual({ ok: false, error });
  });

  test('detects any single wrong digit', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: IBAN.length - 1 }), fc.nat(9), (index, digit) => {
        const mistyped = IBAN.slice(0, index) + digit + IBAN.slice(index + 1);
        expect(parseIban(mistyped).ok).toBe(mistyped === IBAN);
      }),
    );
  });
});

test('maskIban keeps the first and last four characters', () => {
  expect(maskIban(IBAN)).toBe('IT60 •••• 3456');
});

describe('parsePayoutForm', () => {
  test('a blank form clears every field', () => {
    expect(parsePayoutForm(BLANK_FORM)).toEqual({ ok: true, value: EMPTY_PAYOUT_DETAILS });
  });

  test('reports each invalid field', () => {
    expect(parsePayoutForm({ ...BLANK_FORM, revolutHandle: 'a b', iban: 'IT60' })).toEqual({
      ok: false,
      error: { revolutHandle: 'invalidHandle', iban: 'wrongLength' },
    });
  });

  test('whatever it accepts passes the command schema', () => {
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(BLANK_FORM)), fc.string({ maxLength: 4 }), (field, text) => {
        const result = parsePayoutForm({ ...BLANK_FORM, [field]: text });
        fc.pre(result.ok);
        expect(payoutDetailsSchema.parse(result.value)).toEqual(result.value);
      }),
    );
  });
});
