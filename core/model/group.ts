import { z } from 'zod';
import type { Transfer } from '@/core/balances/transfers';
import { LIMITS } from '@/core/limits';
import { currencySchema, textSchema } from './fields';
import type { RowKind } from './rows';

export const groupFieldsSchema = z.strictObject({
  name: textSchema(LIMITS.groupName),
  icon: textSchema(16),
  currency: currencySchema,
});
export type GroupFields = z.infer<typeof groupFieldsSchema>;

export interface Participant {
  id: string;
  groupId: string;
  /** Null for an external person and for a deleted account. */
  userId: string | null;
  name: string;
  /** Whether they join new splits and, with an account, have access. */
  active: boolean;
  /** Taken off the list at zero. A new balance lists them again. */
  removed: boolean;
  /** True after `person.leave`. Only joining again restores their access; the creator cannot. */
  hasLeft: boolean;
  /** Their account was deleted: shown as "Former member" in the reader's language. */
  former: boolean;
  /** The member who took over this external person. Stored rows keep the old id; readers resolve it. */
  mergedInto: string | null;
  /** Raised whenever their payout details change; 0 until they have had any. */
  payoutVersion: number;
}

/** The number of the last command that the server applied from one device of one participant. */
export interface AppliedMark {
  participantId: string;
  deviceId: string;
  number: number;
}

/** One document holds all that Home and Balances show, whatever the size of the history. */
export interface Group extends GroupFields {
  id: string;
  /** The creator's account. */
  creatorId: string;
  /** Empty until the server has confirmed the group. */
  inviteCode: string;
  timeZone: string;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  /** The accounts with access. */
  memberIds: string[];
  /** In order of joining. Each is also a document in `participants`. */
  people: Participant[];
  /** Participant id to net balance. Zeros are left out. */
  nets: Record<string, number>;
  transfers: Transfer[];
  /** Raised by every change. */
  seq: number;
  /** The `seq` of the last change to each collection. */
  heads: Record<RowKind, number>;
  applied: AppliedMark[];
}
