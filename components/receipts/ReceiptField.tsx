export function ReceiptField(_props: {
  groupId: string;
  receiptKey: string | null;
  onChange(receiptKey: string | null): void;
}) {
  return null;
}
