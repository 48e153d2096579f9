import type { Ledger } from '@/lib/sync/ledger';

export function Suggestions(_props: { ledger: Ledger; targetId: string }) {
  return null;
}
