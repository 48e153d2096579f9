import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { LoyaltyCard } from '@/core/wallet/card';
import { sortByUsage } from '@/core/wallet/list';
import { useSession } from '@/lib/session/hooks';

export const useWallet = () => useStore(useSession().wallet.store);

/** Returns every readable card, most used first. */
export function useCardsByUsage(): LoyaltyCard[] {
  const { cards } = useWallet();
  const { useCounts } = useStore(useSession().wallet.usageStore);
  return useMemo(() => sortByUsage(cards, useCounts), [cards, useCounts]);
}
