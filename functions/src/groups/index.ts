import { buildNoticesQuery } from '@/core/groups/notices';
import { deleteAll } from '../db/bulk';
import { Work } from '../db/transact';
import type { Feature } from '../feature';
import { getAttemptsPath, type InviteAttempts } from './inviteAttempts';
import { serveJoin, servePreview } from './join';
import { createAccessNotices, deleteObsoleteNotices, handleDismissNotice } from './notices';

export const groups: Feature = {
  endpoints: [servePreview, serveJoin],
  commands: [handleDismissNotice],
  consequences: [createAccessNotices, deleteObsoleteNotices],

  eraseGroup: ({ db }, groupId) =>
    deleteAll(db, { collection: 'notices', where: [['groupId', '==', groupId]] }),

  async eraseAccount({ db }, userId) {
    await deleteAll(db, buildNoticesQuery(userId));
    await db.commit([{ path: getAttemptsPath(userId), data: null }]);
  },

  async exportAccount({ db }, userId) {
    const work = new Work(db);
    const attempts = await work.get<InviteAttempts>(getAttemptsPath(userId));
    return {
      notices: await work.query(buildNoticesQuery(userId)),
      failedInviteAttempts: attempts?.failedAt ?? [],
    };
  },
};
