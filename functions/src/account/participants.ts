import type { Participant } from '@/core/model/group';
import type { Work } from '../db/transact';

/** Returns the participants of `userId` in every group, including those to which it no longer has access. */
export const listParticipants = (work: Work, userId: string): Promise<Participant[]> =>
  work.query<Participant>({ collection: 'participants', where: [['userId', '==', userId]] });
