import { PAYMENT_METHODS } from '@/core/model/settlement';
import { newParticipant } from '@/core/people/membership';
import { getMethodAvailability, listMethodsByAvailability } from './availability';
import { EMPTY_PAYOUT_DETAILS } from './details';

const MEMBER = newParticipant({ id: 'member', groupId: 'group', userId: 'user', name: 'Marco' });
const EXTERNAL = { ...MEMBER, userId: null };
const DEPARTED = { ...MEMBER, active: false };
const ALL_DETAILS = {
  payPalHandle: 'a',
  revolutHandle: 'b',
  satispayPhoneTag: 'c',
  iban: 'IT60',
  ibanHolder: null,
};

test.each([
  ['a member with all details', {}, PAYMENT_METHODS],
  ['a member with no details', { details: EMPTY_PAYOUT_DETAILS }, ['cash']],
  ['outdated details', { details: undefined }, ['cash']],
  ['a group in francs', { currency: 'CHF' }, ['paypal', 'revolut', 'iban', 'cash']],
  ['a group in lira', { currency: 'TRY' }, ['revolut', 'iban', 'cash']],
  ['an external payer', { payer: EXTERNAL }, ['iban', 'cash']],
  ['an external payee without an IBAN', { payee: EXTERNAL, details: EMPTY_PAYOUT_DETAILS }, ['iban', 'cash']],
  ['a payee who left', { payee: DEPARTED, details: EMPTY_PAYOUT_DETAILS }, ['iban', 'cash']],
])('the selectable methods for %s', (_label, overrides, expected) => {
  const context = { payer: MEMBER, payee: MEMBER, currency: 'EUR', details: ALL_DETAILS, ...overrides };
  expect(PAYMENT_METHODS.filter((method) => getMethodAvailability(method, context).isSelectable)).toEqual(
    expected,
  );
});

test('selectable methods are listed before unavailable ones', () => {
  const context = { payer: EXTERNAL, payee: MEMBER, currency: 'EUR', details: ALL_DETAILS };
  expect(listMethodsByAvailability(context)).toEqual(['iban', 'cash', 'paypal', 'revolut', 'satispay']);
});
