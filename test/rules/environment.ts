import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { newId } from '@/dev/scenario/person';

/** `owner` and `member` belong to the seeded group. `unverified` is the owner's uid with an unverified e-mail. */
const ROLES = ['owner', 'member', 'outsider', 'unverified', 'signedOut'];

/** Loads firestore.rules into a new emulator project, and seeds it with `documents`, a map from path to data. */
export function setUpRulesProject(documents) {
  const clients = {};
  let environment;

  const seedDocuments = (entries) =>
    environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      for (const [path, data] of Object.entries(entries)) await setDoc(doc(firestore, path), data);
    });

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${newId().slice(0, 12)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    for (const userId of ['owner', 'member', 'outsider']) {
      clients[userId] = environment.authenticatedContext(userId, { email_verified: true }).firestore();
    }
    clients.unverified = environment.authenticatedContext('owner', { email_verified: false }).firestore();
    clients.signedOut = environment.unauthenticatedContext().firestore();
    await seedDocuments(documents);
  });
  afterAll(() => environment.cleanup());

  /** Runs `operation` as each role, and returns the roles for which the rules allowed it. */
  async function listAllowedRoles(operation) {
    const allowedRoles = [];
    for (const role of ROLES) {
      try {
        await operation(clients[role]);
        allowedRoles.push(role);
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
      }
    }
    return allowedRoles;
  }

  return { listAllowedRoles, seedDocuments };
}
