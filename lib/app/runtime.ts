import { randomUUID } from 'expo-crypto';
import type { Locale } from '@/core/locale';
import { systemClock as clock } from '@/lib/clock';
import { openFirebase } from '@/lib/remote/firebase';
import { firebaseRemote } from '@/lib/remote/firebaseRemote';
import type { Services } from '@/lib/services';
import { openEngine } from '@/lib/session/engine';
import { openSession } from '@/lib/session/session';
import { openCipher } from '@/lib/storage/cipher';
import { openSavedStore } from '@/lib/storage/savedStore';
import { createVault } from '@/lib/storage/vault';
import { openIdentity } from './identity';
import { firstPreferences } from './preferences';

export type Runtime = Awaited<ReturnType<typeof openRuntime>>;

const newId = () => randomUUID().replaceAll('-', '');

/** Builds everything behind the screens from the services that an entry point hands in. */
export async function openRuntime(services: Services, phoneLocale: Locale) {
  const cipher = await openCipher(services.secrets);
  const deviceVault = createVault(services.storage, cipher, 'device');
  const preferences = await openSavedStore(deviceVault, 'preferences', firstPreferences(phoneLocale));
  const firebase = openFirebase(services.firebase, deviceVault);

  async function openSessionOf(userId: string) {
    const remote = firebaseRemote(firebase, userId, clock);
    const vault = createVault(services.storage, cipher, `accounts/${userId}`);
    const engine = await openEngine({ userId, remote, vault, clock, newId, presence: services.presence });
    return openSession({ engine, services, cipher });
  }

  const identity = await openIdentity({ auth: firebase.auth, preferences, openSessionOf });
  return { services, firebase, deviceVault, preferences, identity };
}
