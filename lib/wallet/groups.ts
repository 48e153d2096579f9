import type { Group } from '@/core/model/group';
import type { LoyaltyCard } from '@/core/wallet/card';
import type { Ledger } from '@/lib/sync/ledger';

/** Returns the first group in `card.sharedGroupIds` that is among `ledgers`, or undefined if there is none. */
export const findSharedGroup = (ledgers: readonly Ledger[], card: LoyaltyCard): Group | undefined =>
  card.sharedGroupIds.flatMap((id) => ledgers.find(({ group }) => group.id === id) ?? [])[0]?.group;
