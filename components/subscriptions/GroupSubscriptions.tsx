import type { Ledger } from '@/lib/sync/ledger';

export function GroupSubscriptions(_props: { ledger: Ledger }) {
  return null;
}
