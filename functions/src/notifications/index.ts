import { deleteAll } from '../db/bulk';
import { Work } from '../db/transact';
import type { Feature } from '../feature';
import { buildTokensQuery, serveRegisterToken, serveUnregisterToken } from './tokens';

export const notifications: Feature = {
  endpoints: [serveRegisterToken, serveUnregisterToken],
  eraseGroup: ({ db }, groupId) =>
    deleteAll(db, { collection: 'pushLog', where: [['groupId', '==', groupId]] }),
  eraseAccount: ({ db }, userId) => deleteAll(db, buildTokensQuery(userId)),
  async exportAccount({ db }, userId) {
    const tokens = await new Work(db).query(buildTokensQuery(userId));
    return {
      deviceTokens: tokens.map(({ token, platform, registeredAt }) => ({ token, platform, registeredAt })),
    };
  },
};
