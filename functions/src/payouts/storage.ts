import type { BankAccount, PayoutDetails } from '@/core/payouts/details';
import type { Server } from '../feature';
import { seal, unseal } from '../secrets/keyring';

export const EXTERNAL_PAYOUTS = 'externalPayouts';

/** `externalPayouts/{participantId}`, readable by the server only. `iban` holds ciphertext. */
export interface ExternalPayout extends BankAccount {
  groupId: string;
}

export const getExternalPayoutPath = (participantId: string) => `${EXTERNAL_PAYOUTS}/${participantId}`;

/** Returns `account` with its IBAN encrypted for the document at `path`. */
export function sealIban<Account extends BankAccount>(
  server: Server,
  path: string,
  account: Account,
): Account {
  return { ...account, iban: account.iban && seal(server.keyring(), path, account.iban) };
}

/** Returns the plaintext payout details in `document`, which was read from `path`. */
export function unsealPayoutDetails(
  server: Server,
  path: string,
  document: Partial<PayoutDetails> = {},
): PayoutDetails {
  return {
    payPalHandle: document.payPalHandle ?? null,
    revolutHandle: document.revolutHandle ?? null,
    satispayPhoneTag: document.satispayPhoneTag ?? null,
    iban: document.iban ? unseal(server.keyring(), path, document.iban) : null,
    ibanHolder: document.ibanHolder ?? null,
  };
}
