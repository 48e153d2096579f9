import { useEffect, useState } from 'react';
import type { ImportRequest } from '@/core/imports/request';
import type { GroupFields } from '@/core/model/group';
import type { Refusal } from '@/core/refusal';
import { uploadImport } from '@/lib/imports/upload';
import { useSession } from '@/lib/session/hooks';

export interface ImportedGroup extends GroupFields {
  id: string;
  entryCount: number;
}

/** Uploads `requests` in order while the component is mounted. Unmounting cancels every unpublished group. */
export function useImportUpload(
  requests: readonly ImportRequest[],
  onComplete: (groups: ImportedGroup[]) => void,
) {
  const { remote } = useSession();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [storedEntryCount, setStoredEntryCount] = useState(0);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    async function uploadRequests() {
      const groups: ImportedGroup[] = [];
      let publishedEntryCount = 0;
      for (const request of requests) {
        const result = await uploadImport(remote, request, {
          signal: controller.signal,
          onProgress: (entryCount) => setStoredEntryCount(publishedEntryCount + entryCount),
        });
        if (!result) return;
        if (!result.ok) return setRefusal(result.error);
        groups.push({
          ...request.manifest.fields,
          id: result.value.groupId,
          entryCount: request.entries.length,
        });
        publishedEntryCount += request.entries.length;
      }
      onComplete(groups);
    }
    void uploadRequests();
    return () => controller.abort();
  }, [remote, requests, onComplete, attemptNumber]);

  function retryUpload() {
    setRefusal(null);
    setAttemptNumber(attemptNumber + 1);
  }

  return { storedEntryCount, refusal, retryUpload };
}
