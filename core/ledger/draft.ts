import type { Day } from '@/core/days/day';
import { dayAt } from '@/core/days/zone';
import type { Activity, ActivityEvent } from '@/core/model/activity';
import type { Group, Participant } from '@/core/model/group';
import { isLive, ROW_KINDS, type RowContent, type RowKind, type RowMeta, type Rows } from '@/core/model/rows';
import { resolveRow } from '@/core/people/resolve';
import { hasAccess, ownerOf, participantOf, personOf } from '@/core/people/roster';
import type { Gate } from '@/core/plans/plan';
import { refuse } from '@/core/refusal';
import { Overlay } from './overlay';
import { rebalance } from './rebalance';
import type { Decision, Match, Occasion, RowChange, RowSource } from './types';

/** One change to a group while it is being made. Nothing that it was given is mutated. */
export class Draft {
  group: Group;
  private readonly rows: Overlay;
  private readonly activity: Activity[] = [];
  private readonly gates: Gate[] = [];

  constructor(
    private readonly before: Group,
    source: RowSource,
    readonly occasion: Occasion,
  ) {
    this.group = { ...before, seq: before.seq + 1, updatedAt: occasion.now };
    this.rows = new Overlay(source);
  }

  /** The acting member. */
  get me(): Participant {
    const { actor } = this.occasion;
    return (actor && participantOf(this.group, actor.userId)) ?? refuse('notMember');
  }

  /** Today in the group's time zone. */
  get today(): Day {
    return dayAt(this.occasion.now, this.group.timeZone);
  }

  requireCreator(): void {
    if (this.me.userId !== this.group.creatorId) refuse('notCreator');
  }

  requirePlan(gate: Gate): void {
    this.gates.push(gate);
  }

  update(patch: Partial<Group>): void {
    this.group = { ...this.group, ...patch };
  }

  person(id: string): Participant {
    return personOf(this.group, id) ?? refuse('personUnavailable');
  }

  updatePerson(id: string, patch: Partial<Participant>): void {
    this.update({
      people: this.group.people.map((person) => (person.id === id ? { ...person, ...patch } : person)),
    });
  }

  /** Batches the server's reads of the rows with these `ids`. Call it before creating or reading many rows. */
  preloadRows(kind: RowKind, ids: readonly string[]): void {
    this.rows.base.preloadRows?.(kind, ids);
  }

  /** The row as stored, or its tombstone. */
  stored<K extends RowKind>(kind: K, id: string) {
    return this.rows.row(kind, id);
  }

  live<K extends RowKind>(kind: K, id: string): Rows[K] {
    const row = this.rows.row(kind, id);
    return isLive<Rows[K]>(row) ? resolveRow(this.group, kind, row) : refuse('notFound');
  }

  /** A row that the actor owns and, where a version is given, that nobody has changed since. */
  owned<K extends RowKind>(kind: K, id: string, baseUpdatedAt?: number): Rows[K] {
    const row = this.live(kind, id);
    this.requireOwner(row);
    if (baseUpdatedAt !== undefined && row.updatedAt !== baseUpdatedAt) refuse('conflict');
    return row;
  }

  requireOwner(row: RowMeta): void {
    if (ownerOf(this.group, row)?.id !== this.me.id) refuse('notOwner');
  }

  list<K extends RowKind>(kind: K, match: Match<K> = {}): Rows[K][] {
    return this.rows.list(kind, match).map((row) => resolveRow(this.group, kind, row));
  }

  create<K extends RowKind>(kind: K, id: string, content: RowContent<K>, createdBy = this.me.id): void {
    if (this.rows.row(kind, id)) refuse('alreadyExists');
    const { at, now } = this.occasion;
    const { id: groupId, seq } = this.group;
    const meta: RowMeta = { id, groupId, seq, createdBy, createdAt: Math.min(at, now), updatedAt: at };
    this.rows.set(kind, { ...content, ...meta } as Rows[K]);
  }

  /** Stores a new version of a row. */
  replace<K extends RowKind>(kind: K, row: Rows[K]): void {
    this.rows.set(kind, { ...row, ...this.nextMeta(kind, row) });
  }

  /** Stores bookkeeping, such as the next due day, under the same version: it conflicts with no edit. */
  maintain<K extends RowKind>(kind: K, row: Rows[K]): void {
    this.rows.set(kind, { ...row, seq: this.group.seq });
  }

  remove(kind: RowKind, row: RowMeta): void {
    this.rows.set(kind, { ...this.nextMeta(kind, row), deleted: true });
  }

  log(subjectId: string, event: ActivityEvent, actorId = this.occasion.actor && this.me.id): void {
    const { id: groupId, seq } = this.group;
    const id = `${groupId}_${seq}_${String(this.activity.length).padStart(3, '0')}`;
    this.activity.push({ id, groupId, seq, at: this.occasion.now, actorId, subjectId, event });
  }

  finish(): Decision {
    const heads = { ...this.group.heads };
    const rows = ROW_KINDS.flatMap((kind) =>
      [...this.rows.changed[kind].values()].map((after) => {
        heads[kind] = this.group.seq;
        return { kind, before: this.rows.base.row(kind, after.id), after } as RowChange;
      }),
    );
    const memberIds = this.group.people.filter(hasAccess).flatMap(({ userId }) => userId ?? []);
    const group = rebalance(this.before, { ...this.group, heads, memberIds }, rows);
    return { group, rows, activity: this.activity, gates: this.gates };
  }

  private nextMeta(kind: RowKind, row: RowMeta): RowMeta {
    const { id, groupId, createdBy, createdAt } = row;
    const updatedAt = Math.max(this.occasion.at, (this.rows.base.row(kind, id)?.updatedAt ?? -1) + 1);
    return { id, groupId, createdBy, createdAt, updatedAt, seq: this.group.seq };
  }
}
