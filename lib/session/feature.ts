import type { Stop } from '@/lib/clock';
import type { Services } from '@/lib/services';
import type { Cipher } from '@/lib/storage/types';
import type { Engine } from './engine';

/** What a feature's store is built from. It must open from the disk alone, without waiting for the network. */
export interface FeatureNeeds {
  engine: Engine;
  services: Services;
  /** For what is kept outside the vault, such as photos. */
  cipher: Cipher;
  /** Runs when the session ends for any reason. */
  onClose(stop: Stop): void;
  /** Runs at sign-out, while the server still takes the account's calls. It is given a few seconds. */
  onSignOut(farewell: () => Promise<unknown>): void;
  /** Runs when the account's data is removed from the phone. */
  onWipe(wipe: () => Promise<unknown>): void;
}
