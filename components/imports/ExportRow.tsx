import type { Ledger } from '@/lib/sync/ledger';

export function ExportRow(_props: { ledger: Ledger }) {
  return null;
}
