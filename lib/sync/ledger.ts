import { isGroupCommand } from '@/core/ledger/commands';
import { decide } from '@/core/ledger/decide';
import { includesMark } from '@/core/ledger/marks';
import { NO_ROWS, Overlay } from '@/core/ledger/overlay';
import type { Occasion, RowSource } from '@/core/ledger/types';
import type { Activity } from '@/core/model/activity';
import type { Group, Participant } from '@/core/model/group';
import type { RowKind, Rows } from '@/core/model/rows';
import { participantOf } from '@/core/people/roster';
import { attempt } from '@/core/refusal';
import type { OutboxItem } from '@/lib/outbox/item';
import type { Replica } from './replica';
import { patchList } from './rowLists';

type Lists = { readonly [K in RowKind]: readonly Rows[K][] };

/**
 * A group as screens show it: the confirmed data with this device's pending commands on top. Each list is newest
 * first, has merged people resolved, and holds no deleted row.
 */
export interface Ledger extends Lists {
  group: Group;
  me: Participant;
  /** The rows, people and (for a new one) the group that the server hasn't confirmed yet. */
  pendingIds: ReadonlySet<string>;
  /** What the pending commands will add to the activity feed. */
  pendingActivity: readonly Activity[];
  /** False while older entries are still being read or fetched. Balances are right either way. */
  complete: boolean;
  /** Stored rows by id, tombstones included. */
  source: RowSource;
}

export type Actor = NonNullable<Occasion['actor']>;

/** Only the server makes invite codes, so a pending one is empty. */
export const localOccasion = (actor: Actor, at: number): Occasion => ({
  actor,
  at,
  now: at,
  newInviteCode: () => '',
});

/** Whether this version of the group includes the command, known from the group itself or from the reply. */
export function hasLanded(item: OutboxItem, group: Group, userId: string): boolean {
  if (item.seq !== null) return item.seq <= group.seq;
  const participantId = participantOf(group, userId)?.id;
  return (
    item.mark !== null && participantId !== undefined && includesMark(group, { ...item.mark, participantId })
  );
}

export function buildLedger(
  replica: Replica | undefined,
  pending: readonly OutboxItem[],
  actor: Actor,
): Ledger | undefined {
  let latest = replica?.group;
  const source = new Overlay(replica ?? NO_ROWS);
  const pendingIds = new Set<string>();
  const pendingActivity: Activity[] = [];

  for (const { command, currency, at, writes } of pending) {
    if (!isGroupCommand(command)) continue;
    const decision = attempt(() => decide(latest, source, { command, currency }, localOccasion(actor, at)));
    // One that no longer applies shows nothing. The server has the last word, and its refusal parks it.
    if (!decision.ok) continue;
    latest = decision.value.group;
    for (const { kind, after } of decision.value.rows) source.set(kind, after);
    for (const id of writes) pendingIds.add(id);
    pendingActivity.push(...decision.value.activity);
  }

  const group = latest;
  const me = group && participantOf(group, actor.userId);
  if (!group || !me?.active) return undefined;

  const list = <K extends RowKind>(kind: K) =>
    patchList(group, kind, replica?.tables[kind].list(group) ?? [], source.changed[kind]);
  return {
    group,
    me,
    pendingIds,
    pendingActivity,
    source,
    complete: replica?.complete ?? true,
    expenses: list('expenses'),
    settlements: list('settlements'),
    subscriptions: list('subscriptions'),
    suggestions: list('suggestions'),
  };
}
