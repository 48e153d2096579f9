import type { Endpoint } from '@/core/api/endpoint';
import { recordOf } from '@/core/collections';
import {
  EXPORT_COLLECTIONS,
  exportAccountData,
  exportGroupEntries,
  type PageRequest,
} from '@/core/privacy/dataExport';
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

  async function fetchGroupEntries(groupId: string) {
    const entriesByCollection = recordOf(EXPORT_COLLECTIONS, (): object[] => []);
    let requests: PageRequest[] = EXPORT_COLLECTIONS.map((collection) => ({ collection, cursor: null }));
    while (requests.length > 0) {
      const pages = await callEndpoint(exportGroupEntries, { groupId, requests });
      requests = [];
      for (const { collection, entries, nextCursor } of pages) {
        entriesByCollection[collection].push(...entries);
        entryCount += entries.length;
        if (nextCursor !== null) requests.push({ collection, cursor: nextCursor });
      }
      onProgress?.(entryCount);
    }
    return entriesByCollection;
  }

  const account = await callEndpoint(exportAccountData, {});
  const groups = [];
  for (const group of account.groups) groups.push({ ...group, ...(await fetchGroupEntries(group.id)) });
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: Date.now(),
    profile: account.profile,
    ...account.featureData,
    groups,
  };
}
