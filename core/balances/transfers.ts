export interface Balance {
  id: string;
  net: number;
}

export interface Transfer {
  from: string;
  to: string;
  amountMinor: number;
}

/** Matches the largest debtor with the largest creditor until all are at zero. Ties go by list order. */
export function suggestTransfers(balances: readonly Balance[]): Transfer[] {
  const open = balances.filter(({ net }) => net !== 0).map((balance) => ({ ...balance }));
  const transfers: Transfer[] = [];
  while (open.length > 0) {
    const creditor = open.reduce((most, next) => (next.net > most.net ? next : most));
    const debtor = open.reduce((most, next) => (next.net < most.net ? next : most));
    const amountMinor = Math.min(creditor.net, -debtor.net);
    if (amountMinor <= 0) break;
    transfers.push({ from: debtor.id, to: creditor.id, amountMinor });
    creditor.net -= amountMinor;
    debtor.net += amountMinor;
  }
  return transfers;
}

/** The list after a payment along one of its lines, or null if the payment fits no line. */
export function payAlong(transfers: readonly Transfer[], payment: Transfer): Transfer[] | null {
  const line = transfers.find(({ from, to }) => from === payment.from && to === payment.to);
  if (!line || line.amountMinor < payment.amountMinor) return null;
  return transfers
    .map((other) =>
      other === line ? { ...line, amountMinor: line.amountMinor - payment.amountMinor } : other,
    )
    .filter(({ amountMinor }) => amountMinor > 0);
}
