import { HttpsError, onCall } from 'firebase-functions/https';
import { accountStatusRequestSchema, type AccountStatus } from '@/core/account/deletion';
import type { User } from '@/core/model/user';
import { Work } from '../db/transact';
import type { Server } from '../feature';

/** An erased account leaves no record, so an unknown `userId` counts as deleted. */
export async function getAccountStatus({ db }: Server, userId: string): Promise<AccountStatus> {
  const user = await new Work(db).get<User>(`users/${userId}`);
  return { isDeleted: !user || user.deletedAt !== null };
}

export const defineAccountStatusFunctions = (server: Server) => ({
  getAccountStatus: onCall({ maxInstances: 1, secrets: [] }, ({ data }) => {
    const request = accountStatusRequestSchema.safeParse(data).data;
    if (!request) throw new HttpsError('invalid-argument', 'userId must be a valid id.');
    return getAccountStatus(server, request.userId);
  }),
});
