import type { Ledger } from '@/lib/sync/ledger';

export function EntryHistory(_props: { ledger: Ledger; subjectId: string }) {
  return null;
}
