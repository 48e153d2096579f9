import {
  EXPORT_COLLECTIONS,
  exportAccountData,
  exportGroupEntries,
  type EntryPage,
  type ExportCollection,
} from '@/core/privacy/dataExport';
import type { Endpoint } from '@/core/api/endpoint';
import { Refused } from '@/core/refusal';
import type { Remote } from '@/lib/remote/remote';

const FORMAT_VERSION = 1;

/**
 * Fetches all that the server stores about the account. `onProgress` receives the number of entries fetched so far.
 * Throws `Refused` if any request fails, so the result is never partial.
 */
export async function fetchDataExport(
  remote: Pick<Remote, 'call'>,
  onProgress?: (entryCount: number) => void,
) {
  let entryCount = 0;

  async function callEndpoint<Input, Output>(endpoint: Endpoint<Input, Output>, input: Input) {
    const result = await remote.call(endpoint, input);
    if (!result.ok) throw new Refused(result.error);
    return result.value;
  }

  async function fetchCollection(groupId: string, collection: ExportCollection) {
    const entries: object[] = [];
    let cursor: string | null = null;
    do {
      const page: EntryPage = await callEndpoint(exportGroupEntries, { groupId, collection, cursor });
      entries.push(...page.entries);
      entryCount += page.entries.length;
      onProgress?.(entryCount);
      cursor = page.nextCursor;
    } while (cursor !== null);
    return [collection, entries] as const;
  }

  const account = await callEndpoint(exportAccountData, {});
  const groups = [];
  for (const group of account.groups) {
    const collections = await Promise.all(
      EXPORT_COLLECTIONS.map((collection) => fetchCollection(group.id, collection)),
    );
    groups.push({ ...group, ...Object.fromEntries(collections) });
  }
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: Date.now(),
    profile: account.profile,
    ...account.featureData,
    groups,
  };
}
