/** The server's side of the media store. */
export interface MediaAdmin {
  /** Succeeds for a key that is already gone. */
  delete(key: string): Promise<void>;
}
