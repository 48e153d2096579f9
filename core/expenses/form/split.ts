import { recordOf } from '@/core/collections';
import { LIMITS } from '@/core/limits';
import type { ExpenseFields, SplitMode } from '@/core/model/expense';
import type { Participant } from '@/core/model/group';
import { formatPlain } from '@/core/money/format';
import type { AmountError } from '@/core/money/parse';
import { fail, ok, type Result } from '@/core/result';
import type { Portion } from '@/core/split/shares';
import { splitByUnits } from '@/core/split/units';
import { parseSum } from '../parseSum';

/** One person's inputs. Both texts are kept, so switching the mode or unticking the person loses neither. */
export interface PortionValues {
  isSelected: boolean;
  unitsText: string;
  amountText: string;
}

export interface SplitValues {
  mode: SplitMode;
  /** By participant id. A missing entry equals `UNSELECTED_PORTION`. */
  portions: Record<string, PortionValues>;
}

export type PortionError = AmountError | 'unitsInvalid';

export interface ParsedSplit {
  /** The selected people in list order. An invalid input has the value 0. */
  portions: Portion[];
  errors: Map<string, PortionError>;
}

const UNSELECTED_PORTION: PortionValues = { isSelected: false, unitsText: '1', amountText: '' };

export const getPortionValues = (split: SplitValues, participantId: string): PortionValues =>
  split.portions[participantId] ?? UNSELECTED_PORTION;

/** Returns `split` with `patch` applied to each of `participantIds`. */
export function updatePortions(
  split: SplitValues,
  participantIds: readonly string[],
  patch: Partial<PortionValues>,
): SplitValues {
  const updated = recordOf(participantIds, (id) => ({ ...getPortionValues(split, id), ...patch }));
  return { ...split, portions: { ...split.portions, ...updated } };
}

export const createEqualSplit = (participantIds: readonly string[]): SplitValues =>
  updatePortions({ mode: 'equal', portions: {} }, participantIds, { isSelected: true });

export function loadSplitValues(
  { splitMode, shares }: ExpenseFields,
  currency: string,
  locale: string,
): SplitValues {
  const portions: SplitValues['portions'] = {};
  for (const { participantId, shareUnits, amountMinor } of shares) {
    portions[participantId] = {
      isSelected: true,
      unitsText: String(shareUnits ?? 1),
      amountText: splitMode === 'amounts' ? formatPlain(amountMinor, currency, locale) : '',
    };
  }
  return { mode: splitMode, portions };
}

export function parseUnits(text: string): Result<number, 'unitsInvalid'> {
  const units = /^\d+$/.test(text) ? Number(text) : 0;
  return units >= 1 && units <= LIMITS.shareUnits ? ok(units) : fail('unitsInvalid');
}

function parsePortion(
  values: PortionValues,
  mode: SplitMode,
  currency: string,
): Result<number, PortionError> {
  if (mode === 'equal') return ok(1);
  if (mode === 'shares') return parseUnits(values.unitsText);
  const amount = parseSum(values.amountText, currency);
  return !amount.ok && (amount.error === 'empty' || amount.error === 'zero') ? ok(0) : amount;
}

/** Parses the inputs of the selected `people`. `currency` is the one that amounts are typed in. */
export function parseSplit(
  split: SplitValues,
  people: readonly Participant[],
  currency: string,
): ParsedSplit {
  const parsed: ParsedSplit = { portions: [], errors: new Map() };
  for (const { id } of people) {
    const values = getPortionValues(split, id);
    if (!values.isSelected) continue;
    const portion = parsePortion(values, split.mode, currency);
    parsed.portions.push({ participantId: id, value: portion.ok ? portion.value : 0 });
    if (!portion.ok) parsed.errors.set(id, portion.error);
  }
  return parsed;
}

/**
 * Divides `remainderMinor` equally among the `portions` that are 0, or among all if none is.
 * Returns the portions that receive a part, with their new values.
 */
export function distributeRemainder(portions: readonly Portion[], remainderMinor: number): Portion[] {
  const emptyPortions = portions.filter(({ value }) => value === 0);
  const recipients = emptyPortions.length > 0 ? emptyPortions : portions;
  const parts = splitByUnits(
    remainderMinor,
    recipients.map(() => 1),
  );
  return recipients.map((portion, index) => ({ ...portion, value: portion.value + (parts[index] ?? 0) }));
}
