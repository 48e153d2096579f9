import type { z } from 'zod';
import type { Activity } from '@/core/model/activity';
import type { Group } from '@/core/model/group';
import type { RowKind, Rows, StoredRow } from '@/core/model/rows';
import type { Gate } from '@/core/plans/plan';
import type { Draft } from './draft';

/** Fields that must be equal. */
export type Match<K extends RowKind> = {
  [F in keyof Rows[K]]?: Extract<Rows[K][F], string | number | boolean | null>;
};

export const matches = <K extends RowKind>(row: Rows[K], match: Match<K>): boolean =>
  (Object.keys(match) as (keyof Rows[K])[]).every((field) => row[field] === match[field]);

/** A group's rows: the offline copy on the phone, Firestore on the server. */
export interface RowSource {
  row<K extends RowKind>(kind: K, id: string): StoredRow<K> | undefined;
  /** The rows that match, without deleted ones. */
  list<K extends RowKind>(kind: K, match: Match<K>): Rows[K][];
  /** Reads the rows with these `ids` in one round trip. An in-memory source omits it. */
  preloadRows?(kind: RowKind, ids: readonly string[]): void;
}

/** Who acts and when. */
export interface Occasion {
  /** Null for the server's own work. */
  actor: { userId: string; name: string } | null;
  /** When the person acted, by their device. Versions come from it, so phone and server agree on them. */
  at: number;
  /** The clock of whoever decides. */
  now: number;
  newInviteCode(): string;
}

export type RowChange<K extends RowKind = RowKind> = {
  [Kind in K]: { kind: Kind; before: StoredRow<Kind> | undefined; after: StoredRow<Kind> };
}[K];

/** Everything that one command does. */
export interface Decision {
  group: Group;
  rows: RowChange[];
  activity: Activity[];
  /** What the actor's plan must allow. */
  gates: Gate[];
}

export interface CommandRule<Schema extends z.ZodType = z.ZodType> {
  schema: Schema;
  apply(draft: Draft, command: z.infer<Schema>): void;
}
