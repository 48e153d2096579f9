import { isIndexed } from '@/test/support/indexes';
import { buildNoticesQuery } from './notices';

test('the notices query is indexed', () => {
  expect(isIndexed(buildNoticesQuery('anna'))).toBe(true);
});
