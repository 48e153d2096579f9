import { recount } from '@/core/balances/nets';
import { LIMITS } from '@/core/limits';
import { netOf } from '@/core/people/roster';
import { fail, ok, type Result } from '@/core/result';
import { MAX_ENTRY_COUNT } from './api';
import { parseCsv } from './csv/parseCsv';
import { ImportException, type ImportError } from './errors';
import { parseSpliit } from './spliit/parseSpliit';
import { deduplicateNames } from './text';
import type { ImportGroup, ImportOptions, ParsedFile } from './types';

function parseFile(text: string, options: ImportOptions): ParsedFile {
  if (text.length > LIMITS.importBytes) throw new ImportException('fileTooLarge');
  // `trim` also removes a byte-order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new ImportException('emptyFile');
  return trimmedText.startsWith('{') ? parseSpliit(trimmedText, options) : parseCsv(text, options);
}

function buildGroups({ names, entriesByCurrency, ...summary }: ParsedFile): ImportGroup[] {
  const uniqueNames = deduplicateNames(names);
  return [...entriesByCurrency].map(([currency, entries]) => {
    if (entries.length > MAX_ENTRY_COUNT) throw new ImportException('tooManyRows');
    const nets = recount({ people: [] }, entries);
    return {
      currency,
      people: uniqueNames.map((name, index) => ({ name, net: netOf({ nets }, String(index)) })),
      entries,
      ...summary,
    };
  });
}

/** Reads a Splitwise CSV, a Spliit JSON or a Quotino CSV. Returns one group per currency, each with every person. */
export function readImport(text: string, options: ImportOptions = {}): Result<ImportGroup[], ImportError> {
  try {
    return ok(buildGroups(parseFile(text, options)));
  } catch (error) {
    if (error instanceof ImportException) return fail(error.detail);
    throw error;
  }
}
