import { fieldsOf } from '@/core/model/expense';
import { buildExpense } from '@/test/support/expenseFixtures';
import { getParkedExpense, getParkedFields } from './parkedExpense';

const fields = fieldsOf(buildExpense());
const ADD_COMMAND = { type: 'expense.add', expenseId: 'expense', fields };

const getParkedFromCommand = (command, overrides = {}) =>
  getParkedExpense({
    id: 'item',
    currency: 'EUR',
    refusal: { code: 'conflict' },
    about: null,
    command,
    ...overrides,
  });

test('a parked add keeps its expense id', () => {
  expect(getParkedFromCommand(ADD_COMMAND)).toMatchObject({
    itemId: 'item',
    newExpenseId: 'expense',
    fields,
  });
});

test('a parked suggestion gives its proposed fields and base version', () => {
  const command = { type: 'suggestion.send', proposal: { kind: 'editExpense', baseUpdatedAt: 7, fields } };
  expect(getParkedFromCommand(command)).toMatchObject({ baseUpdatedAt: 7, fields });
});

test('an item that is still queued is not returned', () => {
  expect(getParkedFromCommand(ADD_COMMAND, { refusal: null })).toBeUndefined();
});

test('a command without expense fields is not returned', () => {
  expect(getParkedFromCommand({ type: 'expense.delete', expenseId: 'expense' })).toBeUndefined();
});

test.each([
  ['old', 'current'],
  ['replacement', 'replacement'],
  [null, null],
])('an edit of the photo from old to %s is fixed with %s', (receiptKey, expected) => {
  const parked = { fields: { ...fields, receiptKey }, baseFields: { ...fields, receiptKey: 'old' } };
  expect(getParkedFields(parked, 'current').receiptKey).toBe(expected);
});
