export { suggestTransfers } from './balances/transfers';
export { readImport } from './imports/readImport';
export { formatAmount } from './money/format';
export { parseAmount } from './money/parse';
export type { Result } from './result';
export { dueDates } from './schedule/dueDates';
export { splitByUnits } from './split/units';
export { normaliseScan } from './wallet/scan';
