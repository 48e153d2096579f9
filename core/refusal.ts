import type { Gate } from '@/core/plans/plan';
import { fail, ok, type Result } from '@/core/result';

/** Each has a message in the `refusals` texts. */
export type RefusalCode =
  | 'invalid'
  | 'unverified'
  | 'accountGone'
  | 'recentSignInNeeded'
  | 'notMember'
  | 'notOwner'
  | 'notCreator'
  | 'notFound'
  | 'alreadyExists'
  | 'conflict'
  | 'planLimit'
  | 'memberAtLimit'
  | 'unbalanced'
  | 'personUnavailable'
  | 'tooManyPeople'
  | 'nameTaken'
  | 'balanceNotZero'
  | 'currencyFixed'
  | 'currencyChanged'
  | 'methodUnavailable'
  | 'possibleDuplicate'
  | 'alreadyReminded'
  | 'wrongCode'
  | 'tooManyTries'
  | 'startTooEarly'
  | 'receiptNotYours'
  | 'uploadFailed'
  | 'purchaseInvalid'
  | 'purchaseTaken'
  | 'unavailable'
  | 'serverFault'
  | 'offline'
  | 'storageFailed';

/** Why something was not done. */
export interface Refusal {
  code: RefusalCode;
  /** With `planLimit`: the limit that was met. */
  gate?: Gate;
}

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

export function refuse(code: RefusalCode, gate?: Gate): never {
  throw new Refused(gate ? { code, gate } : { code });
}

/** For a `catch`: turns a refusal into a result and lets every other error through. */
export function asFailure(error: unknown): Result<never, Refusal> {
  if (error instanceof Refused) return fail(error.refusal);
  throw error;
}

export function attempt<T>(work: () => T): Result<T, Refusal> {
  try {
    return ok(work());
  } catch (error) {
    return asFailure(error);
  }
}
