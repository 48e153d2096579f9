import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { stripJpegMetadata } from '@/core/receipts/jpeg';
import {
  limitLongEdge,
  PHOTO_LONG_EDGE,
  PHOTO_MAX_BYTES,
  PHOTO_QUALITY,
  type Size,
} from '@/core/receipts/photo';
import type { Files } from '@/lib/device/files';
import { toDataUri } from './dataUri';

/** A grid cell is about 120 points wide, at three pixels a point. */
const THUMBNAIL_WIDTH = 360;
/** Only an image of almost pure noise exceeds `PHOTO_MAX_BYTES` at `PHOTO_QUALITY`. */
const QUALITY_STEPS = [PHOTO_QUALITY, 0.5, 0.3];

/** A temporary file from the camera or the picker. Both report its size with the EXIF orientation applied. */
export interface SourceImage extends Size {
  uri: string;
}

export interface ProcessedPhoto {
  jpeg: Uint8Array;
  /** The uncompressed pixels, so that rotating does not compress the photo a second time. */
  bitmap: ImageRef;
}

const renderBitmap = (context: ImageManipulatorContext) =>
  context.renderAsync().finally(() => context.release());

async function encodePhoto(files: Files, bitmap: ImageRef): Promise<ProcessedPhoto> {
  for (const compress of QUALITY_STEPS) {
    const { uri } = await bitmap.saveAsync({ format: SaveFormat.JPEG, compress });
    const jpeg = stripJpegMetadata(await files.takeTemporary(uri));
    if (jpeg.length <= PHOTO_MAX_BYTES) return { jpeg, bitmap };
  }
  throw new Error(`The photo exceeds ${PHOTO_MAX_BYTES} bytes at every quality.`);
}

/** Turns `source` into an upright, resized JPEG without metadata. Rejects if it cannot be decoded. */
export async function processPhoto(files: Files, source: SourceImage): Promise<ProcessedPhoto> {
  const context = ImageManipulator.manipulate(source.uri).resize(limitLongEdge(source, PHOTO_LONG_EDGE));
  return encodePhoto(files, await renderBitmap(context));
}

/** Rotates `photo` clockwise by 90 degrees. */
export async function rotatePhoto(files: Files, { bitmap }: ProcessedPhoto): Promise<ProcessedPhoto> {
  return encodePhoto(files, await renderBitmap(ImageManipulator.manipulate(bitmap).rotate(90)));
}

export async function createThumbnail(files: Files, jpeg: Uint8Array): Promise<Uint8Array> {
  const bitmap = await renderBitmap(
    ImageManipulator.manipulate(toDataUri(jpeg)).resize({ width: THUMBNAIL_WIDTH }),
  );
  return (await encodePhoto(files, bitmap).finally(() => bitmap.release())).jpeg;
}
