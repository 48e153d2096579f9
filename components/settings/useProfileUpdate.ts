import { useOutcome } from '@/components/common/useOutcome';
import { updateProfile } from '@/core/account/open';
import type { Profile } from '@/core/model/user';
import { useSession } from '@/lib/session/hooks';

/** Returns a function that enqueues `patch` and resolves to whether it was stored. A failure shows a toast. */
export function useProfileUpdate() {
  const session = useSession();
  const checkOutcome = useOutcome();
  return async (patch: Partial<Profile>) => checkOutcome(await session.enqueue(updateProfile, { patch }));
}
