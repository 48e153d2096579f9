import type { User } from '@/core/model/user';
import { refuse } from '@/core/refusal';
import type { Work } from '../db/transact';

/** A token outlives its account by up to an hour, so every request checks the account itself. */
export async function loadUser(work: Work, userId: string): Promise<User> {
  const user = await work.get<User>(`users/${userId}`);
  return user && user.deletedAt === null ? user : refuse('accountGone');
}
