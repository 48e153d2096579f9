import type { Expense } from '@/core/model/expense';
import type { Ledger } from '@/lib/sync/ledger';

export function ReceiptCard(_props: { ledger: Ledger; expense: Expense }) {
  return null;
}
