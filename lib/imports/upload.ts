import { chunk } from '@/core/collections';
import { beginImport, getChunkSize, publishImport, stageImportChunk } from '@/core/imports/api';
import type { ImportRequest } from '@/core/imports/request';
import type { Refusal } from '@/core/refusal';
import type { Result } from '@/core/result';
import type { Remote } from '@/lib/remote/remote';

interface UploadOptions {
  /** Receives the number of entries that the server has stored. */
  onProgress?(entryCount: number): void;
  signal?: AbortSignal;
}

/**
 * Stages the chunks of `request` that the server lacks, then publishes the group. Call it again with the same
 * `request` to resume after a failure. Resolves to null if `signal` aborts before publication.
 */
export async function uploadImport(
  remote: Pick<Remote, 'call'>,
  { importId, manifest, entries }: ImportRequest,
  { onProgress, signal }: UploadOptions = {},
): Promise<Result<{ groupId: string }, Refusal> | null> {
  const beginResult = await remote.call(beginImport, { importId, manifest });
  if (!beginResult.ok) return beginResult;

  const { entriesVersion } = manifest;
  let storedEntryCount = 0;
  for (const [chunkIndex, chunkEntries] of chunk(entries, getChunkSize(manifest)).entries()) {
    if (signal?.aborted) return null;
    if (beginResult.value.missingChunkIndexes.includes(chunkIndex)) {
      const input = { importId, chunkIndex, entriesVersion, entries: chunkEntries };
      const stageResult = await remote.call(stageImportChunk, input);
      if (!stageResult.ok) return stageResult;
    }
    storedEntryCount += chunkEntries.length;
    onProgress?.(storedEntryCount);
  }
  return signal?.aborted ? null : remote.call(publishImport, { importId });
}
