import type { Participant } from '@/core/model/group';
import { saveExternalIban, saveOwnPayouts } from '@/core/payouts/api';
import {
  EMPTY_PAYOUT_DETAILS,
  hasSharedPayouts,
  type PayoutDetails,
  type VersionedPayoutDetails,
} from '@/core/payouts/details';
import type { OutboxItem } from '@/lib/outbox/item';

/** The cache key of the signed-in account. It is not a valid participant id. */
export const OWN_KEY = '@own';

/** Plaintext details by participant id, and the account's own under `OWN_KEY`. */
export type PayoutCache = Readonly<Record<string, VersionedPayoutDetails>>;

/** A cache key with the latest version that the server has announced for it. Version 0 means no details. */
export interface PayoutReference {
  key: string;
  version: number;
}

export const getOwnReference = (user: { payoutVersion?: number } | null | undefined): PayoutReference => ({
  key: OWN_KEY,
  version: user?.payoutVersion ?? 0,
});

export const getParticipantReference = (person: Participant): PayoutReference => ({
  key: person.id,
  version: hasSharedPayouts(person) ? person.payoutVersion : 0,
});

export const isStale = (cache: PayoutCache, { key, version }: PayoutReference): boolean =>
  (cache[key]?.version ?? 0) < version;

/** Returns the cache entry that `item` writes, or an empty cache if it is not a payout command. */
export function getWrittenEntries({ command, at }: OutboxItem): PayoutCache {
  if (command.type === saveOwnPayouts.type)
    return { [OWN_KEY]: { version: at, details: saveOwnPayouts.schema.parse(command).details } };
  if (command.type !== saveExternalIban.type) return {};
  const { participantId, account } = saveExternalIban.schema.parse(command);
  return { [participantId]: { version: at, details: { ...EMPTY_PAYOUT_DETAILS, ...account } } };
}

/** Returns the details for `reference` with queued saves applied, or undefined if the cached ones are outdated. */
export function selectPayoutDetails(
  cache: PayoutCache,
  outboxItems: readonly OutboxItem[],
  reference: PayoutReference,
): PayoutDetails | undefined {
  const queued = outboxItems
    .filter(({ refusal }) => refusal === null)
    .flatMap((item) => getWrittenEntries(item)[reference.key] ?? [])
    .at(-1);
  if (queued) return queued.details;
  return isStale(cache, reference) ? undefined : (cache[reference.key]?.details ?? EMPTY_PAYOUT_DETAILS);
}
