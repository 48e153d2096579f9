import type { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS } from '@/core/limits';
import { fail, ok, type Result } from '@/core/result';
import type { Files } from '@/lib/device/files';
import { processPhoto, type ProcessedPhoto, type SourceImage } from './processing';

export type PhotoError = 'notAnImage' | 'tooLarge' | 'captureFailed' | 'storageFailed';

/** The value is null if the picker was cancelled. */
export type PhotoResult = Result<ProcessedPhoto | null, PhotoError>;

/** Processes `source` and deletes its temporary file, which still contains the location. */
async function importPhoto(files: Files, source: SourceImage & { fileSize?: number }): Promise<PhotoResult> {
  try {
    if ((source.fileSize ?? 0) > LIMITS.pickedPhotoBytes) return fail('tooLarge');
    if (source.width <= 0 || source.height <= 0) return fail('notAnImage');
    return ok(await processPhoto(files, source));
  } finally {
    await files.removeTemporary(source.uri);
  }
}

/** Opens the system photo picker, which needs no permission. */
export async function pickPhoto(files: Files): Promise<PhotoResult> {
  try {
    // At quality 1 the picker copies the file instead of compressing it.
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })).assets?.[0];
    return asset ? await importPhoto(files, asset) : ok(null);
  } catch {
    return fail('notAnImage');
  }
}

export async function takePhoto(files: Files, camera: CameraView): Promise<PhotoResult> {
  try {
    return await importPhoto(files, await camera.takePictureAsync());
  } catch {
    return fail('captureFailed');
  }
}
