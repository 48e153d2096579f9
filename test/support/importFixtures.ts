import { addDays } from '@/core/days/day';
import { readImport } from '@/core/imports/readImport';
import { buildImportRequest } from '@/core/imports/request';
import { formatPlain } from '@/core/money/format';
import { splitByUnits } from '@/core/split/units';
import { newId } from '@/dev/scenario/person';
import { everydayPurchase } from '@/dev/scenario/purchases';
import { seededRandom } from '@/dev/scenario/random';

export const CSV_HEADER = 'Date,Description,Category,Cost,Currency,Anna,Benoît,Carla';

/** Nets: Anna +755.00, Benoît −315.50, Carla −439.50. */
export const SPLITWISE_CSV = `${CSV_HEADER}

2026-03-02,"Rent, March",Rent,1260.00,EUR,840.00,-420.00,-420.00
2026-03-04,Crêpes,Dining out,45.00,EUR,-15.00,30.00,-15.00
2026-03-05,Returned lamp,Furniture,-30.00,EUR,-20.00,10.00,10.00
2026-03-07,Benoît paid Anna,Payment,50.00,EUR,-50.00,50.00,0.00
2026-03-09,Night bus,Bus/train,29.00,EUR,0.00,14.50,-14.50

2026-03-11,Total balance, , ,EUR,755.00,-315.50,-439.50
`;

/** `SPLITWISE_CSV` with a second currency and a row of zeros (row 11). */
export const TWO_CURRENCY_CSV = `${SPLITWISE_CSV}2026-03-10,Museum,Entertainment,36.00,GBP,-12.00,-12.00,24.00
2026-03-10,Postcards,Gifts,4.00,GBP,0.00,0.00,0.00
2026-03-11,Total balance, , ,GBP,-12.00,-12.00,24.00
`;

/** Rewrites every ISO date. In `pattern`, `$1` is the year, `$2` the month and `$3` the day. */
export const rewriteDates = (csv: string, pattern: string) => csv.replace(/(\d{4})-(\d\d)-(\d\d)/g, pattern);

/** Returns a Splitwise CSV with `rowCount` random expenses. */
export function generateSplitwiseCsv(
  rowCount: number,
  { seed = 1, names = ['Anna', 'Benoît', 'Carla'] } = {},
) {
  const random = seededRandom(seed);
  const formatCell = (amountMinor: number) => formatPlain(amountMinor, 'EUR', 'en');
  const totals = names.map(() => 0);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const { title, amountMinor } = everydayPurchase(random);
    const payerIndex = random.below(names.length);
    const shares = splitByUnits(
      amountMinor,
      names.map(() => 1),
    );
    const nets = shares.map((share, index) => (index === payerIndex ? amountMinor : 0) - share);
    nets.forEach((net, index) => (totals[index] += net));
    const date = addDays('2023-01-01', Math.floor((rowIndex * 1000) / rowCount));
    return [date, `"${title}"`, 'General', formatCell(amountMinor), 'EUR', ...nets.map(formatCell)];
  });
  return [
    ['Date', 'Description', 'Category', 'Cost', 'Currency', ...names],
    ...rows,
    ['2026-01-01', 'Total balance', ' ', ' ', 'EUR', ...totals.map(formatCell)],
  ].join('\n');
}

/** Returns the groups in `text`, or throws its import error. */
export function readGroups(text: string, options?) {
  const result = readImport(text, options);
  if (!result.ok) throw new Error(`readImport failed: ${JSON.stringify(result.error)}`);
  return result.value;
}

/** Builds the request that imports the first group in `text` as its first person. */
export const buildRequest = (text: string, settings = {}) =>
  buildImportRequest(readGroups(text)[0], {
    importId: newId(),
    entriesVersion: '1',
    name: 'Flat',
    icon: '🏠',
    timeZone: 'Europe/Rome',
    selfIndex: 0,
    scope: 'history',
    today: '2026-06-01',
    ...settings,
  });
