import { findNextItem } from './item';

const buildItem = (type, groupId, overrides = {}) => ({
  command: { type, groupId },
  groupId,
  writes: [],
  mark: null,
  seq: null,
  refusal: null,
  ...overrides,
});

const expense = buildItem('expense.add', 'flat', { writes: ['dinner'] });
const isUploading = (item) => item === expense;

test('leaving a group waits for an expense whose photo is uploading', () => {
  expect(findNextItem([expense, buildItem('person.leave', 'flat')], isUploading)).toBeUndefined();
});

test('leaving a group waits for an expense whose upload failed', () => {
  const failedExpense = { ...expense, refusal: { code: 'uploadFailed' } };
  expect(findNextItem([failedExpense, buildItem('person.leave', 'flat')], () => false)).toBeUndefined();
});

test('leaving a group does not wait for an upload in another group', () => {
  const leave = buildItem('person.leave', 'trip');
  expect(findNextItem([expense, leave], isUploading)).toBe(leave);
});

test('leaving a group does not wait for a command that the server refused', () => {
  const leave = buildItem('person.leave', 'flat');
  expect(findNextItem([{ ...expense, refusal: { code: 'planLimit' } }, leave], () => false)).toBe(leave);
});
