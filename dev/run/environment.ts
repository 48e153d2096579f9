import path from 'node:path';
import { LOOPBACK, type Ports } from '../ports';

export const ROOT = path.resolve(__dirname, '../..');

/** Keeps the Firebase and Expo tools from contacting anything beyond this computer. */
export const QUIET = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Points the Admin SDK of this process, and of those that it starts, at a set of emulators. */
export function aimAtEmulators(ports: Ports, mediaFolder: string): void {
  Object.assign(process.env, QUIET, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    QUOTINO_MEDIA_FOLDER: mediaFolder,
  });
}
