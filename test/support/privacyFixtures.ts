import { syncPlan } from '@/core/billing/api';
import { DAY_MS } from '@/core/days/day';
import { previewInvite } from '@/core/groups/invites';
import { registerDeviceToken } from '@/core/notifications/api';
import { saveOwnPayouts } from '@/core/payouts/api';
import { registerReceipt } from '@/core/receipts/endpoints';
import { sendSupportRequest } from '@/core/support/requests';
import { createCard } from '@/dev/demo/cards';
import { writeMediaFile } from '@/dev/functions/mediaDirectory';
import type { ScenarioGroup } from '@/dev/scenario/group';
import { newId, unwrap, type Person } from '@/dev/scenario/person';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import type { World } from '@/dev/scenario/world';
import { uploadImport } from '@/lib/imports/upload';
import { buildRequest, SPLITWISE_CSV } from './importFixtures';

export const IBAN = 'IT60X0542811101000000123456';

/** The server's `purchases` service that `populateAccount` needs. It confirms every proof. */
export const purchases = {
  verify: async (proof: string) => ({ purchaseId: proof, expiresAt: Date.now() + DAY_MS }),
};

/** Creates a Pro account whose name occurs nowhere else in the database. */
export const createUniquePerson = (world: World) => world.person(`Zoe${newId().slice(0, 8)}`, { pro: true });

/** Uploads one photo in each state (attached, restorable, unattached, unregistered) and returns the keys. */
async function uploadReceipts(person: Person, group: ScenarioGroup): Promise<string[]> {
  const keys = Array.from({ length: 4 }, () =>
    writeMediaFile(person.userId, Buffer.from('jpeg'), Date.now()),
  );
  for (const key of keys.slice(0, 3)) unwrap(await person.call(registerReceipt, { key }));
  await group.addExpense(person, { amountMinor: 9000, receiptKey: keys[0] });
  const { id: expenseId, updatedAt: baseUpdatedAt } = await group.addExpense(person, { receiptKey: keys[1] });
  await person.run({ type: 'expense.delete', groupId: group.id, expenseId, baseUpdatedAt });
  return keys;
}

/** Publishes one import, and abandons another after its first chunk. Both groups are named after `person`. */
async function runImports(person: Person): Promise<void> {
  const settings = { name: `${person.name} import` };
  unwrap(await uploadImport(person, buildRequest(SPLITWISE_CSV, settings)));
  const controller = new AbortController();
  await uploadImport(person, buildRequest(SPLITWISE_CSV, settings), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
}

/**
 * Makes `person` use every feature, in `group` where one is needed. `group` must have an external person named Pia.
 * Returns the strings that identify `person`; every other personal value contains one of them.
 */
export async function populateAccount(world: World, person: Person, group: ScenarioGroup): Promise<string[]> {
  const { userId, name, email } = person;
  await person.run({
    type: saveOwnPayouts.type,
    details: {
      payPalHandle: `${name}pp`,
      revolutHandle: `${name}rv`,
      satispayPhoneTag: `${name}sp`,
      iban: IBAN,
      ibanHolder: `${name} Rossi`,
    },
  });
  await createCard(person, {
    storeName: `${name} shop`,
    format: 'qr',
    code: `${name} code`,
    sharedGroupIds: [group.id],
  });
  const receiptKeys = await uploadReceipts(person, group);
  await group.pay(person, 'Pia', person, 500);
  await new SubscriptionScenario(world, group).add(person);
  await runImports(person);
  unwrap(await person.call(syncPlan, { proof: `${name}-proof` }));
  unwrap(await person.call(registerDeviceToken, { token: `${name}-token`, platform: 'ios' }));
  const supportFields = { topic: 'idea', message: `From ${name}`, appVersion: '1.0.0', platform: 'ios' };
  unwrap(await person.call(sendSupportRequest, { ...supportFields, requestId: newId() }));
  await person.call(previewInvite, { code: 'WRONG' });
  return [userId, name, email, IBAN, ...receiptKeys];
}

/** Returns the paths of the `documents` whose path or content contains one of `identifiers`. */
export const findTraces = (documents: { path: string; data: unknown }[], identifiers: string[]): string[] =>
  documents
    .filter(({ path, data }) => identifiers.some((value) => JSON.stringify([path, data]).includes(value)))
    .map(({ path }) => path);
