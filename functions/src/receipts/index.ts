import type { Feature } from '../feature';
import { hashActivityKeys } from './activity';
import { trackAttachments } from './attachments';
import { eraseAccountReceipts, eraseGroupReceipts } from './erase';
import { deleteReceiptJob } from './lifecycle';
import { findReceipts } from './record';
import { deleteOrphansJob, serveRegistration } from './register';

export const receipts: Feature = {
  endpoints: [serveRegistration],
  consequences: [trackAttachments, hashActivityKeys],
  jobs: [deleteReceiptJob, deleteOrphansJob],
  eraseGroup: eraseGroupReceipts,
  eraseAccount: eraseAccountReceipts,
  exportAccount: async (server, userId) => ({
    receipts: (await findReceipts(server, 'userId', userId)).map(
      ({ key, uploadedAt, status, groupId, expenseId }) => ({ key, uploadedAt, status, groupId, expenseId }),
    ),
  }),
};
