import { LIMITS } from '@/core/limits';
import { foldText } from '@/core/text';

/** Returns `text` as one trimmed line in NFC, with control characters replaced by a space. */
export const normaliseLine = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\u0000-\u001f\u007f]+/g, ' ')
    .trim();

/** Truncates `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export const truncateText = (text: string, maxLength: number): string =>
  text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();

/** Appends `suffix`, truncating `text` so that the result fits `maxLength`. */
export const appendSuffix = (text: string, suffix: string, maxLength: number): string =>
  truncateText(text, maxLength - suffix.length) + suffix;

/** Returns valid, distinct person names. A repeated name gets a number: `Anna`, `Anna (2)`. */
export function deduplicateNames(names: readonly string[]): string[] {
  const usedKeys = new Set<string>();
  return names.map(normaliseLine).map((name) => {
    let candidate = truncateText(name, LIMITS.personName);
    for (let number = 2; usedKeys.has(foldText(candidate)); number++) {
      candidate = appendSuffix(name, ` (${number})`, LIMITS.personName);
    }
    usedKeys.add(foldText(candidate));
    return candidate;
  });
}
