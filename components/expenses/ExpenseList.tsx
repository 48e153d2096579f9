import type { Ledger } from '@/lib/sync/ledger';

export function ExpenseList(_props: { ledger: Ledger }) {
  return null;
}
