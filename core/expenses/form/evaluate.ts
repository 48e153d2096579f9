import { sum } from '@/core/collections';
import type { Category, ExpenseFields, Share, SplitMode } from '@/core/model/expense';
import type { AmountError } from '@/core/money/parse';
import { ok, type Result } from '@/core/result';
import { portionsOf, splitShares, type Portion } from '@/core/split/shares';
import { parseSum } from '../parseSum';
import { suggestCategory, type CategoryHistory } from '../suggestCategory';
import { evaluateConversion, type ConversionError, type Total } from './conversion';
import { parseSplit, type ParsedSplit } from './split';
import type { FormContext, FormValues } from './values';

export interface SplitEvaluation extends ParsedSplit {
  /** The currency that per-person amounts are typed in, and that of `targetMinor` and `remainderMinor`. */
  currency: string;
  /** What the parts must add up to, or null until the amount is valid. */
  targetMinor: number | null;
  /** Positive while some of the target is unassigned, and negative when it is exceeded. */
  remainderMinor: number;
  /** In the group's currency, or null until the amount and the split are valid. */
  shares: Share[] | null;
}

export interface FormEvaluation {
  paidCurrency: string;
  paid: Result<number, AmountError>;
  /** In the group's currency. */
  totalMinor: number | null;
  conversionError: ConversionError | null;
  isTitleMissing: boolean;
  category: Category;
  split: SplitEvaluation;
  /** What Save sends, or null while any input is invalid. */
  fields: ExpenseFields | null;
}

interface Options {
  group: FormContext['group'];
  categoryHistory: CategoryHistory;
  /** The stored expense, when editing. */
  stored?: ExpenseFields;
}

/** Validates `values` and derives the live preview and the fields to save. */
export function evaluateForm(values: FormValues, options: Options): FormEvaluation {
  const { group, categoryHistory } = options;
  const paidCurrency = values.conversion?.currency ?? group.currency;
  const paid = parseSum(values.amountText, paidCurrency);
  const totalResult = paid.ok ? evaluateTotal(values, paid.value, group.currency) : null;
  const total = totalResult?.ok ? totalResult.value : null;
  const split = evaluateSplit(values, paid.ok ? paid.value : null, total?.amountMinor ?? null, options);
  const title = values.title.trim();
  const category = values.category ?? suggestCategory(title, categoryHistory);

  const fields = total &&
    split.shares && {
      ...total,
      title,
      category,
      date: values.date,
      payerParticipantId: values.payerId,
      splitMode: values.split.mode,
      shares: split.shares,
      note: values.note.trim(),
      refund: values.isRefund,
      receiptKey: values.receiptKey,
    };
  return {
    paidCurrency,
    paid,
    totalMinor: total?.amountMinor ?? null,
    conversionError: totalResult?.ok === false ? totalResult.error : null,
    isTitleMissing: title === '',
    category,
    split,
    fields: title === '' ? null : fields,
  };
}

function evaluateTotal(
  { conversion }: FormValues,
  paidMinor: number,
  groupCurrency: string,
): Result<Total, ConversionError> {
  if (conversion) return evaluateConversion(conversion, paidMinor, groupCurrency);
  return ok({ amountMinor: paidMinor, original: null });
}

function evaluateSplit(
  { split, conversion }: FormValues,
  paidMinor: number | null,
  totalMinor: number | null,
  { group, stored }: Options,
): SplitEvaluation {
  const isInOriginal = split.mode === 'amounts' && conversion?.isSplitInOriginal;
  const currency = isInOriginal ? conversion.currency : group.currency;
  const targetMinor = isInOriginal ? paidMinor : totalMinor;
  const { portions, errors } = parseSplit(split, group.people, currency);
  const remainderMinor =
    split.mode === 'amounts' && targetMinor !== null
      ? targetMinor - sum(portions.map(({ value }) => value))
      : 0;
  const evaluation = { portions, errors, currency, targetMinor, remainderMinor, shares: null };
  if (totalMinor === null || remainderMinor !== 0 || errors.size > 0) return evaluation;

  if (isInOriginal) return { ...evaluation, shares: convertPortions(totalMinor, portions) };
  // A takeover changes list order, so recomputing an untouched split could move its leftover cents.
  if (stored && hasSameSplit(stored, totalMinor, split.mode, portions))
    return { ...evaluation, shares: stored.shares };
  return { ...evaluation, shares: computeShares(totalMinor, split.mode, portions) };
}

function computeShares(totalMinor: number, mode: SplitMode, portions: readonly Portion[]): Share[] | null {
  const shares = splitShares(totalMinor, mode, portions);
  return shares.ok ? shares.value : null;
}

/** Divides `totalMinor` in proportion to amounts that were typed in the original currency. */
const convertPortions = (totalMinor: number, portions: readonly Portion[]): Share[] | null =>
  computeShares(totalMinor, 'shares', portions)?.map((share) => ({ ...share, shareUnits: null })) ?? null;

function hasSameSplit(
  stored: ExpenseFields,
  totalMinor: number,
  mode: SplitMode,
  portions: readonly Portion[],
) {
  const storedValues = new Map(portionsOf(stored).map(({ participantId, value }) => [participantId, value]));
  return (
    stored.amountMinor === totalMinor &&
    stored.splitMode === mode &&
    storedValues.size === portions.length &&
    portions.every(({ participantId, value }) => storedValues.get(participantId) === value)
  );
}

/** Returns the participants whose share in an equal or shares split includes a leftover minor unit. */
export function findRoundedUpIds(shares: readonly Share[]): Set<string> {
  const totalMinor = sum(shares.map(({ amountMinor }) => amountMinor));
  const totalUnits = sum(shares.map(({ shareUnits }) => shareUnits ?? 1));
  const roundedUp = shares.filter(
    ({ amountMinor, shareUnits }) => amountMinor * totalUnits > totalMinor * (shareUnits ?? 1),
  );
  return new Set(roundedUp.map(({ participantId }) => participantId));
}
