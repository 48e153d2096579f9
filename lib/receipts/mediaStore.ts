export interface MediaStore {
  /** Resolves to the key of the stored file. */
  upload(localUri: string): Promise<string>;
  getUrl(key: string): Promise<string>;
  delete(key: string): Promise<void>;
}
