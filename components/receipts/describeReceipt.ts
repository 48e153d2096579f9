import type { Format } from '@/components/ui/useFormat';
import type { ExpenseWithReceipt } from '@/core/receipts/grid';
import type { ViewedReceipt } from './ReceiptViewer';

/** Returns the viewer's caption and key for the receipt of an expense. */
export const describeReceipt = (
  { receiptKey, title, amountMinor, date }: ExpenseWithReceipt,
  currency: string,
  format: Format,
): Required<ViewedReceipt> => ({
  receiptKey,
  title,
  subtitle: `${format.money(amountMinor, currency)} · ${format.day(date)}`,
  date,
});
