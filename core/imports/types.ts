import type { Day } from '@/core/days/day';
import type { ExpenseFields } from '@/core/model/expense';
import type { SettlementFields } from '@/core/model/settlement';

export interface ImportPayment extends SettlementFields {
  /** Set if the payment carries a debt over from another app, and no money moved. */
  isOpeningBalance?: true;
}

export const isOpeningBalance = (payment: ImportPayment): boolean => payment.isOpeningBalance === true;

/** An expense or a payment. Its participant ids are indexes into the list of people, as decimal strings. */
export type ImportEntry = ExpenseFields | ImportPayment;

export const isExpenseEntry = (entry: ImportEntry): entry is ExpenseFields => 'shares' in entry;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date cell with its value in each order. */
export interface AmbiguousDate extends Record<DateOrder, Day> {
  text: string;
}

export interface ImportOptions {
  /** Applies only if the file has an `ambiguousDate`. */
  dateOrder?: DateOrder;
  /** Applies only if `isCurrencyAssumed`. */
  currency?: string;
}

export interface SkippedRow {
  /** The 1-based spreadsheet row, or the 1-based index of a Spliit expense. */
  row: number;
  title: string;
  reason: 'noBalanceChange' | 'notAnEntry' | 'unsupportedCurrency';
}

/** The properties that all groups of one file share. */
export interface FileSummary {
  source: 'splitwise' | 'spliit' | 'quotino';
  /** Null if the format does not store the group's name. */
  groupName: string | null;
  skippedRows: SkippedRow[];
  /** Set if every date is valid in both orders. The caller must ask the user and pass `dateOrder`. */
  ambiguousDate: AmbiguousDate | null;
  /** True if the file has no currency code. The caller must ask the user and pass `currency`. */
  isCurrencyAssumed: boolean;
}

export interface ParsedFile extends FileSummary {
  names: string[];
  entriesByCurrency: Map<string, ImportEntry[]>;
}

export interface ImportPerson {
  name: string;
  /** In minor units. */
  net: number;
}

export interface ImportGroup extends FileSummary {
  currency: string;
  people: ImportPerson[];
  entries: ImportEntry[];
}
