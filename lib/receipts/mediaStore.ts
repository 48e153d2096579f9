/** Remote storage for receipt photos, acting as the signed-in account. Each method rejects on failure. */
export interface MediaStore {
  /** Copies the JPEG at `localUri`. Resolves to a new key that matches `mediaKeySchema` and names no account. */
  upload(localUri: string): Promise<string>;
  /** Resolves to a URL that `fetch` can read. Rejects unless the server's `canViewReceipt` allows the account. */
  getUrl(key: string): Promise<string>;
  /** Deletes the account's own upload unless it is registered: from then on only the server deletes it. */
  delete(key: string): Promise<void>;
}
