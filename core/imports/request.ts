import type { Day } from '@/core/days/day';
import { LIMITS } from '@/core/limits';
import type { GroupFields } from '@/core/model/group';
import { splitByUnits } from '@/core/split/units';
import type { ImportManifest } from './api';
import { buildPayments, mapParticipantIds } from './entries';
import { normaliseSplit } from './split';
import { isExpenseEntry, type ImportEntry, type ImportGroup, type ImportPayment } from './types';

export const IMPORT_SCOPES = ['history', 'openingBalances'] as const;
export type ImportScope = (typeof IMPORT_SCOPES)[number];

export interface ImportSettings
  extends Pick<GroupFields, 'name' | 'icon'>, Pick<ImportManifest, 'timeZone' | 'entriesVersion'> {
  importId: string;
  /** The importer's index in `ImportGroup.people`. */
  selfIndex: number;
  scope: ImportScope;
  today: Day;
}

export interface ImportRequest {
  importId: string;
  manifest: ImportManifest;
  entries: ImportEntry[];
}

/**
 * Opening balances are payments, not expenses: payments never count toward the plan or as spending, and cannot be
 * edited into uncounted expenses later. A debt above the amount limit becomes several payments.
 */
function buildOpeningBalances({ people }: ImportGroup, date: Day): ImportPayment[] {
  const balances = people.map(({ net }, index) => ({ id: String(index), net }));
  return buildPayments(balances, { date, method: 'cash', isOpeningBalance: true }).flatMap((payment) => {
    const partCount = Math.ceil(payment.amountMinor / LIMITS.amountMinor);
    const amounts = splitByUnits(payment.amountMinor, new Array<number>(partCount).fill(1));
    return amounts.map((amountMinor) => ({ ...payment, amountMinor }));
  });
}

/** Builds the upload for `group`. The importer moves to index 0, because a group lists its creator first. */
export function buildImportRequest(group: ImportGroup, settings: ImportSettings): ImportRequest {
  const { importId, name, icon, selfIndex, scope, today, timeZone, entriesVersion } = settings;
  function mapPersonId(id: string): string {
    const index = Number(id);
    if (index === selfIndex) return '0';
    return String(index < selfIndex ? index + 1 : index);
  }

  const sourceEntries = scope === 'history' ? group.entries : buildOpeningBalances(group, today);
  const entries = sourceEntries.map((entry) => mapParticipantIds(entry, mapPersonId));
  const expenses = entries.filter(isExpenseEntry).map(normaliseSplit);
  const settlements = entries.filter((entry) => !isExpenseEntry(entry));
  return {
    importId,
    entries: [...expenses, ...settlements],
    manifest: {
      fields: { name, icon, currency: group.currency },
      timeZone,
      externalNames: group.people.filter((_, index) => index !== selfIndex).map((person) => person.name),
      expenseCount: expenses.length,
      settlementCount: settlements.length,
      entriesVersion,
    },
  };
}
