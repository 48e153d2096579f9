import { getDocumentAsync } from 'expo-document-picker';
import type { ImportError } from '@/core/imports/errors';
import { LIMITS } from '@/core/limits';
import { fail, ok, type Result } from '@/core/result';
import type { Files } from '@/lib/device/files';

export interface PickedFile {
  name: string;
  text: string;
}

function decodeFile(name: string, bytes: Uint8Array): Result<PickedFile, ImportError> {
  try {
    return ok({ name, text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) });
  } catch {
    return fail({ code: 'notUtf8' });
  }
}

/** Opens the system's file picker, reads the selected file and deletes the picker's copy. Null means cancelled. */
export async function pickImportFile(files: Files): Promise<Result<PickedFile, ImportError> | null> {
  try {
    // No `type` filter: Android providers report a CSV under many MIME types, including `application/octet-stream`.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true, base64: false })).assets?.[0];
    if (!asset) return null;
    if ((asset.size ?? 0) > LIMITS.importBytes) {
      await files.removeTemporary(asset.uri);
      return fail({ code: 'fileTooLarge' });
    }
    return decodeFile(asset.name, await files.takeTemporary(asset.uri));
  } catch {
    return fail({ code: 'unreadableFile' });
  }
}
