export function ReceiptPeek(_props: { groupId: string; receiptKey: string }) {
  return null;
}
