import type { Transfer } from '@/core/balances/transfers';
import type { PaymentMethod } from '@/core/model/settlement';
import { openSavedStore } from '@/lib/storage/savedStore';
import type { Vault } from '@/lib/storage/vault';

/** A payment that the user left the app to make, and has neither confirmed nor dismissed. */
export interface PendingHandoff extends Transfer {
  groupId: string;
  method: PaymentMethod;
}

/** The store is persisted, because the OS can kill this app while the payment app is in the foreground. */
export const openHandoffStore = (vault: Vault) =>
  openSavedStore<{ pending: PendingHandoff | null }>(vault, 'handoff', { pending: null });
