import { validateAuthFields } from './validation';

test.each(['anna@example.com', "d'arcy+trip@mail.example.co.uk", 'A_B@EXAMPLE.IT'])(
  '%s is a valid address',
  (email) => {
    expect(validateAuthFields({ email })).toEqual([]);
  },
);

test.each(['anna', 'anna@example', 'an na@example.com', 'anna@example,com'])(
  '%s is an invalid address',
  (email) => {
    expect(validateAuthFields({ email })).toEqual(['invalidEmail']);
  },
);

test('every invalid field is reported at once', () => {
  const errors = validateAuthFields({ name: '  ', email: '', newPassword: '1234567' });
  expect(errors).toEqual(['nameRequired', 'emailRequired', 'shortPassword']);
});

test('the minimum length does not apply to an existing password', () => {
  expect(validateAuthFields({ password: '123456' })).toEqual([]);
});
