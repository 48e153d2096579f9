import type { Operator } from '@/core/privacy/operator';
import type { Billing } from './billing/billing';
import type { Biometrics } from './device/biometrics';
import type { Display } from './device/display';
import type { Files } from './device/files';
import type { Notifier } from './device/notifier';
import type { Sharing } from './device/sharing';
import type { Push } from './push/push';
import type { MediaStore } from './receipts/mediaStore';
import type { FirebaseSetup } from './remote/firebase';
import type { KeyValueStorage, SecretStore } from './storage/types';
import type { Presence } from './sync/connection';

/** The device APIs that the app uses. */
export interface DeviceServices {
  storage: KeyValueStorage;
  secrets: SecretStore;
  presence: Presence;
  files: Files;
  sharing: Sharing;
  display: Display;
  biometrics: Biometrics;
  notifier: Notifier;
  /** Opens `url` in the app that is registered for it, or else in the browser. */
  openUrl(url: string): Promise<unknown>;
}

/** All that an entry point hands to the app. Without one of the last three, its feature says it is unavailable. */
export interface Services extends DeviceServices {
  firebase: FirebaseSetup;
  operator: Operator;
  billing?: Billing;
  push?: Push;
  media?: MediaStore;
}
