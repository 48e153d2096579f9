// A spreadsheet that expects another delimiter starts a cell after any separator, so those positions count too.
const FORMULA_START = /(^|[,;\t\r\n])(?=['"]*[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA_START = /(^|[,;\t\r\n])'(?=['"]*[=+\-@＝＋－＠])/g;

/** Inserts an apostrophe wherever a spreadsheet could start to evaluate `text` as a formula. */
export const escapeFormulas = (text: string): string => text.replace(FORMULA_START, (match) => `${match}'`);

/** The inverse of `escapeFormulas`. */
export const unescapeFormulas = (text: string): string => text.replace(ESCAPED_FORMULA_START, '$1');
