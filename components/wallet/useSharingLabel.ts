import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { participantOf } from '@/core/people/roster';
import type { LoyaltyCard } from '@/core/wallet/card';
import { useSession } from '@/lib/session/hooks';
import { findSharedGroup } from '@/lib/wallet/groups';

/** Returns "Shared by <owner>" for `card`, or undefined if it is not shared with any of the user's groups. */
export function useSharingLabel(card: LoyaltyCard): string | undefined {
  const { t } = useTranslation();
  const { ledgers, userId } = useSession();
  const ownerName = useStore(ledgers.store, ({ all }) => {
    const group = findSharedGroup(all, card);
    return group && participantOf(group, card.ownerId)?.name;
  });
  if (ownerName === undefined) return undefined;
  return card.ownerId === userId ? t('wallet.sharedByYou') : t('wallet.sharedBy', { name: ownerName });
}
