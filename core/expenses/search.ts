import type { Category } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import { getParticipantIds, isExpense, type Entry } from '@/core/model/rows';
import { formatPlain } from '@/core/money/format';
import { parseAmount } from '@/core/money/parse';
import { foldText } from '@/core/text';
import { isInRange, type DateRange } from './dateRange';

export type EntryCategory = Category | 'payments';

/** A null filter matches every entry. */
export interface SearchFilters {
  payerId: string | null;
  /** Matches entries that this participant paid, shares in or received. */
  participantId: string | null;
  category: EntryCategory | null;
  dateRange: DateRange | null;
}

export const NO_FILTERS: SearchFilters = {
  payerId: null,
  participantId: null,
  category: null,
  dateRange: null,
};

export interface SearchRecord {
  entry: Entry;
  /** The title, the note and any original currency code, without case and accents. */
  text: string;
  /** The amount and any original amount, as `12.50`. */
  amounts: string[];
}

export function buildSearchIndex(entries: readonly Entry[], currency: string): SearchRecord[] {
  return entries.map((entry) => {
    const amounts = [formatPlain(entry.amountMinor, currency, 'en')];
    if (!isExpense(entry)) return { entry, amounts, text: '' };
    if (entry.original) amounts.push(formatPlain(entry.original.amountMinor, entry.original.currency, 'en'));
    return {
      entry,
      amounts,
      text: foldText(`${entry.title} ${entry.note} ${entry.original?.currency ?? ''}`),
    };
  });
}

/** Returns the entries that pass `filters` and match every word of `query`, in index order. */
export function searchEntries(
  index: readonly SearchRecord[],
  group: Pick<Group, 'people' | 'currency'>,
  query: string,
  filters: SearchFilters,
): Entry[] {
  const terms = foldText(query).match(/\S+/g) ?? [];
  const matchers = terms.map((term) => createTermMatcher(term, group));
  return index
    .filter((record) => matchesFilters(record.entry, filters) && matchers.every((matcher) => matcher(record)))
    .map(({ entry }) => entry);
}

/** A term matches part of the text, the start of an amount, or a name that the entry's row shows. */
function createTermMatcher(term: string, { people, currency }: Pick<Group, 'people' | 'currency'>) {
  const namedIds = new Set(people.filter(({ name }) => hasWordPrefix(name, term)).map(({ id }) => id));
  const amountPrefix = term.replace(',', '.');
  const exactAmount = parseAmount(term, currency);

  return ({ entry, text, amounts }: SearchRecord): boolean =>
    text.includes(term) ||
    namedIds.has(getPayerId(entry)) ||
    (!isExpense(entry) && namedIds.has(entry.toParticipantId)) ||
    amounts.some((amount) => amount.startsWith(amountPrefix)) ||
    (exactAmount.ok && exactAmount.value === entry.amountMinor);
}

function matchesFilters(
  entry: Entry,
  { payerId, participantId, category, dateRange }: SearchFilters,
): boolean {
  return (
    (payerId === null || getPayerId(entry) === payerId) &&
    (participantId === null || getParticipantIds(entry).includes(participantId)) &&
    (category === null || category === (isExpense(entry) ? entry.category : 'payments')) &&
    (dateRange === null || isInRange(entry.date, dateRange))
  );
}

const hasWordPrefix = (name: string, prefix: string): boolean => ` ${foldText(name)}`.includes(` ${prefix}`);

const getPayerId = (entry: Entry): string =>
  isExpense(entry) ? entry.payerParticipantId : entry.fromParticipantId;
