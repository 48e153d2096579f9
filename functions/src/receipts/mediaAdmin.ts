export interface MediaFile {
  key: string;
  /** The account that the store authenticated at upload, never a value that the client supplied. */
  uploaderId: string;
  byteCount: number;
  uploadedAt: number;
}

/** The server's side of the media store. The store authorises each download with `canViewReceipt`. */
export interface MediaAdmin {
  /** Resolves to undefined if no file has `key`. */
  getFile(key: string): Promise<MediaFile | undefined>;
  listFiles(uploaderId: string): Promise<MediaFile[]>;
  /** Also succeeds if no file has `key`. */
  delete(key: string): Promise<void>;
}
