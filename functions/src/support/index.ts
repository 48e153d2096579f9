import { buildSupportQuery } from '@/core/support/requests';
import { deleteAll } from '../db/bulk';
import { Work } from '../db/transact';
import type { Feature } from '../feature';
import { serveSupportRequest } from './send';

export const support: Feature = {
  endpoints: [serveSupportRequest],
  eraseAccount: ({ db }, userId) => deleteAll(db, buildSupportQuery(userId)),
  exportAccount: async ({ db }, userId) => ({
    supportRequests: await new Work(db).query(buildSupportQuery(userId)),
  }),
};
