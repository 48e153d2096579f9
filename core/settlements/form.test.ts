import { newParticipant } from '@/core/people/membership';
import { createPaymentForm, setParty } from './form';
import { getDefaultMethod } from './methods';

const createPerson = (id, userId = id) => newParticipant({ id, userId, groupId: 'group', name: id });
const [ANNA, BRUNO, EXTERNAL] = [createPerson('anna'), createPerson('bruno'), createPerson('external', null)];
const GROUP = { people: [ANNA, BRUNO, EXTERNAL] };
const FORM = { fromParticipantId: 'anna', toParticipantId: 'bruno', method: 'paypal', date: '2027-01-08' };

test('the payee is preselected in a group of two', () => {
  expect(createPaymentForm({ people: [ANNA, BRUNO] }, 'anna', FORM.date).toParticipantId).toBe('bruno');
});

test('no payee is preselected in a larger group', () => {
  expect(createPaymentForm(GROUP, 'anna', FORM.date).toParticipantId).toBeNull();
});

test('choosing the payee as payer swaps the parties', () => {
  expect(setParty(GROUP, FORM, 'fromParticipantId', 'bruno')).toEqual({
    ...FORM,
    fromParticipantId: 'bruno',
    toParticipantId: 'anna',
  });
});

test('choosing an external person resets a payment app to cash', () => {
  expect(setParty(GROUP, FORM, 'toParticipantId', 'external').method).toBe('cash');
});

describe('getDefaultMethod', () => {
  test('repeats the latest method of the same payer and payee', () => {
    const settlements = [
      { ...FORM, toParticipantId: 'external', method: 'iban' },
      FORM,
      { ...FORM, method: 'cash' },
    ];
    expect(getDefaultMethod(settlements, ANNA, BRUNO)).toBe('paypal');
  });

  test('does not repeat a payment app once the payee has left', () => {
    expect(getDefaultMethod([FORM], ANNA, { ...BRUNO, active: false })).toBe('cash');
  });
});
