import { ROW_KINDS } from '@/core/model/rows';
import { groupsOf } from '@/core/store/queries';
import { recentUsage } from '@/lib/account/queries';
import { isIndexed } from '@/test/support/indexes';
import { changesAfter, newestExpenses } from './queries';

test.each([
  ...ROW_KINDS.map((kind) => [`changed ${kind}`, changesAfter(kind, 'group', [0], 1)]),
  ['the newest expenses', newestExpenses('group')],
  ["an account's groups", groupsOf('user')],
  ['recent usage counters', recentUsage('user')],
])('firestore.indexes.json serves the query for %s', (_name, query) => {
  expect(isIndexed(query)).toBe(true);
});

test('isIndexed detects a query that has no index', () => {
  expect(isIndexed({ ...newestExpenses('group'), orderBy: [['amountMinor', 'desc']] })).toBe(false);
});
