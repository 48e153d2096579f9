import type { Ledger } from '@/lib/sync/ledger';

export function BalancesTab(_props: { ledger: Ledger }) {
  return null;
}
