import type { Expense, ExpenseFields } from '@/core/model/expense';
import { decimalsOf } from '@/core/money/currency';
import { decimalSeparator, formatPlain } from '@/core/money/format';
import type { AmountError } from '@/core/money/parse';
import { ok, type Result } from '@/core/result';
import { convertAmount, getShortestQuote, parseRate, type Rate, type RateError } from '../exchangeRate';
import { checkAmountRange, parseSum } from '../parseSum';

export const CONVERSION_METHODS = ['rate', 'charged'] as const;

/** The form's inputs for an expense that was paid in `currency` instead of the group's. */
export interface ConversionValues {
  currency: string;
  method: (typeof CONVERSION_METHODS)[number];
  rateText: string;
  isRateInverted: boolean;
  /** In the group's currency. */
  chargedText: string;
  /** Whether per-person amounts are typed in `currency` rather than in the group's. */
  isSplitInOriginal: boolean;
}

export type ConversionError = RateError | AmountError;
export type Total = Pick<ExpenseFields, 'amountMinor' | 'original'>;

/** Returns `rate` as it would be typed in `locale`, in its shortest direction. */
export function formatRate(
  rate: Rate,
  locale: string,
): Pick<ConversionValues, 'rateText' | 'isRateInverted'> {
  const { value, isInverted } = getShortestQuote(rate);
  return { rateText: value.replace('.', decimalSeparator(locale)), isRateInverted: isInverted };
}

export const createConversionValues = (
  currency: string,
  rate: Rate | null,
  locale: string,
): ConversionValues => ({
  currency,
  method: 'rate',
  chargedText: '',
  isSplitInOriginal: true,
  // A currency without decimals is usually quoted inversely, as in 1 EUR = 160 JPY.
  ...(rate === null
    ? { rateText: '', isRateInverted: decimalsOf(currency) === 0 }
    : formatRate(rate, locale)),
});

/** Returns inputs that reproduce the stored `amountMinor` exactly, or null if there is no original currency. */
export function loadConversionValues(
  { original, amountMinor, splitMode }: ExpenseFields,
  groupCurrency: string,
  locale: string,
): ConversionValues | null {
  if (!original) return null;
  const isFromRate =
    original.rate !== null && convertAmount(original, original.rate, groupCurrency) === amountMinor;
  return {
    ...createConversionValues(original.currency, original.rate, locale),
    method: isFromRate ? 'rate' : 'charged',
    chargedText: isFromRate ? '' : formatPlain(amountMinor, groupCurrency, locale),
    // Shares are stored in the group's currency only.
    isSplitInOriginal: splitMode !== 'amounts',
  };
}

/** Converts `paidMinor`, in `conversion.currency`, to the group's currency. */
export function evaluateConversion(
  conversion: ConversionValues,
  paidMinor: number,
  groupCurrency: string,
): Result<Total, ConversionError> {
  const rate =
    conversion.method === 'rate' ? parseRate(conversion.rateText, conversion.isRateInverted) : ok(null);
  if (!rate.ok) return rate;

  const original = { amountMinor: paidMinor, currency: conversion.currency, rate: rate.value };
  const amount =
    rate.value === null
      ? parseSum(conversion.chargedText, groupCurrency)
      : checkAmountRange(convertAmount(original, rate.value, groupCurrency));
  return amount.ok ? ok({ amountMinor: amount.value, original }) : amount;
}

/** Returns the original currency of the newest expense that has one. `expenses` are newest first. */
export const findLastCurrency = (expenses: readonly Pick<Expense, 'original'>[]): string | null =>
  expenses.find(({ original }) => original)?.original?.currency ?? null;

/** Returns the rate of the newest expense in `currency` that has one. `expenses` are newest first. */
export const findLastRate = (expenses: readonly Pick<Expense, 'original'>[], currency: string): Rate | null =>
  expenses.find(({ original }) => original?.currency === currency && original.rate)?.original?.rate ?? null;
