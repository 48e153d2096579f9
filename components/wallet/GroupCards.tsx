import type { Ledger } from '@/lib/sync/ledger';

export function GroupCards(_props: { ledger: Ledger }) {
  return null;
}
