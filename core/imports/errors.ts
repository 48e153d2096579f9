export type ImportErrorCode =
  | 'unreadableFile'
  | 'emptyFile'
  | 'fileTooLarge'
  | 'notUtf8'
  | 'unknownFormat'
  | 'spliitCsv'
  | 'invalidJson'
  | 'invalidExpense'
  | 'invalidParticipant'
  | 'tooManyRows'
  | 'rowTooLong'
  | 'tooManyPeople'
  | 'noEntries'
  | 'truncatedFile'
  | 'missingTotal'
  | 'invalidQuotes'
  | 'missingName'
  | 'invalidDate'
  | 'invalidCurrency'
  | 'unsupportedCurrency'
  | 'invalidAmount'
  | 'ambiguousAmount'
  | 'tooManyDecimals'
  | 'amountTooLarge'
  | 'unbalancedRow'
  | 'totalsMismatch';

export interface ImportError {
  code: ImportErrorCode;
  /** The 1-based spreadsheet row, or the 1-based index of a Spliit expense or participant. */
  row?: number;
  /** The rejected cell, or the name of the affected person. */
  value?: string;
}

const MAX_VALUE_LENGTH = 40;

/** Thrown by the parsers. `readImport` converts it to a `Result`. */
export class ImportException extends Error {
  readonly detail: ImportError;

  constructor(code: ImportErrorCode, row?: number, value?: string) {
    super(code);
    this.detail = { code, row, value: value?.slice(0, MAX_VALUE_LENGTH) };
  }
}
