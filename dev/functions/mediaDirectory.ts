import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { MediaAdmin, MediaFile } from '@/functions/src/receipts/mediaAdmin';

/** Each file is named `<uploaderId>~<key>`. */
const SEPARATOR = '~';

type Entry = Pick<MediaFile, 'uploaderId' | 'key'>;

function getDirectory(): string {
  const directory = process.env.QUOTINO_MEDIA_FOLDER;
  if (!directory) throw new Error('QUOTINO_MEDIA_FOLDER is not set.');
  mkdirSync(directory, { recursive: true });
  return directory;
}

const getPath = ({ uploaderId, key }: Entry) => path.join(getDirectory(), uploaderId + SEPARATOR + key);

function listEntries(): Entry[] {
  return readdirSync(getDirectory()).map((fileName) => {
    const [uploaderId = '', key = ''] = fileName.split(SEPARATOR);
    return { uploaderId, key };
  });
}

/** A client's `key` is only compared with the listing and never becomes part of a path. */
const findEntry = (key: string) => listEntries().find((entry) => entry.key === key);

function readMetadata(entry: Entry): MediaFile | undefined {
  const stats = statSync(getPath(entry), { throwIfNoEntry: false });
  return stats && { ...entry, byteCount: stats.size, uploadedAt: Math.round(stats.mtimeMs) };
}

/** Stores `bytes` and returns the new key. */
export function writeMediaFile(uploaderId: string, bytes: Uint8Array, uploadedAt: number): string {
  const key = `${randomUUID()}.jpg`;
  const filePath = getPath({ uploaderId, key });
  writeFileSync(filePath, bytes);
  utimesSync(filePath, new Date(uploadedAt), new Date(uploadedAt));
  return key;
}

export function readMediaFile(key: string): Buffer | undefined {
  const entry = findEntry(key);
  return entry && readFileSync(getPath(entry));
}

export const directoryMediaAdmin: MediaAdmin = {
  async getFile(key) {
    const entry = findEntry(key);
    return entry && readMetadata(entry);
  },
  listFiles: async (uploaderId) =>
    listEntries()
      .filter((entry) => entry.uploaderId === uploaderId)
      .flatMap((entry) => readMetadata(entry) ?? []),
  async delete(key) {
    const entry = findEntry(key);
    if (entry) rmSync(getPath(entry), { force: true });
  },
};
