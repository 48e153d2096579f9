import { isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { textSchema } from '@/core/model/fields';
import type { Participant } from '@/core/model/group';
import { hasAccess, isExternal } from '@/core/people/roster';
import type { PaymentApp } from '@/core/settlements/methods';
import { HANDLE_PATTERN } from './handles';

/** The SEPA limit for a beneficiary's name. */
export const MAX_HOLDER_LENGTH = 70;

export const bankAccountSchema = z.strictObject({
  iban: z
    .string()
    .regex(/^[A-Z0-9]{15,34}$/, { abort: true })
    .refine((iban) => isValidIBAN(iban))
    .nullable(),
  /** Banks check this name against the IBAN, and a display name rarely matches. */
  ibanHolder: textSchema(MAX_HOLDER_LENGTH).nullable(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

const handleSchema = z.string().regex(HANDLE_PATTERN).nullable();

export const payoutDetailsSchema = bankAccountSchema.extend({
  payPalHandle: handleSchema,
  revolutHandle: handleSchema,
  satispayPhoneTag: handleSchema,
});
export type PayoutDetails = z.infer<typeof payoutDetailsSchema>;

export interface VersionedPayoutDetails {
  /** `details` are at least as recent as this `payoutVersion`. */
  version: number;
  details: PayoutDetails;
}

export const EMPTY_PAYOUT_DETAILS: PayoutDetails = {
  payPalHandle: null,
  revolutHandle: null,
  satispayPhoneTag: null,
  iban: null,
  ibanHolder: null,
};

export const HANDLE_FIELDS = {
  paypal: 'payPalHandle',
  revolut: 'revolutHandle',
  satispay: 'satispayPhoneTag',
} as const satisfies Record<PaymentApp, keyof PayoutDetails>;

/** Whether `person` is a current member or a listed external person, whose details the group may read. */
export const canSharePayouts = (person: Participant): boolean =>
  hasAccess(person) || (isExternal(person) && !person.removed && person.mergedInto === null);

export const hasSharedPayouts = (person: Participant): boolean =>
  person.payoutVersion > 0 && canSharePayouts(person);

/**
 * Returns the version of a save made at `savedAt` by the device's clock. It normally equals `savedAt`, so the
 * saving device can compute it without another request.
 */
export const getNextPayoutVersion = (previousVersion: number, savedAt: number): number =>
  Math.max(savedAt, previousVersion + 1);
