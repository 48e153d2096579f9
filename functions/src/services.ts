import type { Auth } from 'firebase-admin/auth';
import type { PurchaseVerifier } from './billing/verifier';
import type { Database } from './db/database';
import type { PushSender } from './notifications/sender';
import type { MediaAdmin } from './receipts/mediaAdmin';
import type { Keyring } from './secrets/keyring';

/** What an entry point hands in. A feature whose service is missing refuses with `unavailable`. */
export interface Integrations {
  /** Read at each use, since a Functions secret exists only while a request runs. */
  keyring(): Keyring | undefined;
  purchases?: PurchaseVerifier;
  push?: PushSender;
  media?: MediaAdmin;
}

export interface ServerServices extends Integrations {
  db: Database;
  auth: Pick<Auth, 'getUsers' | 'updateUser' | 'deleteUser'>;
  now(): number;
  logError(message: string, error: unknown): void;
}
