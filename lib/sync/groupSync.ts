import type { Group } from '@/core/model/group';
import { ROW_KINDS, type RowKind } from '@/core/model/rows';
import { retryDelay, type Clock, type Stop } from '@/lib/clock';
import { inTurn } from '@/lib/inTurn';
import type { Remote } from '@/lib/remote/remote';
import type { Vault } from '@/lib/storage/vault';
import { GroupCopy, type Manifest } from './copy';
import { followRows } from './follow';
import { newestExpenses } from './queries';
import { Replica } from './replica';

export interface SyncContext {
  remote: Remote;
  vault: Vault;
  clock: Clock;
  pageSize: number;
  /** The keys of pieces that were on disk at the start. */
  storedKeys: readonly string[];
  /** Puts disk work in order, also between a dropped group's erasure and its return. */
  onDisk: ReturnType<typeof inTurn>;
  onChange(groupId: string): void;
  onSaved(group: Group): void;
}

/** Keeps one group's replica level with the server, and its offline copy level with the replica. */
export class GroupSync {
  readonly replica: Replica;
  /** The group as the disk holds it. */
  saved: Group | undefined;

  private readonly copy: GroupCopy;
  private readonly listeners = new Map<RowKind, Stop>();
  private state: 'loading' | 'following' | 'closed' = 'loading';
  private recounted = false;
  private saveWaiting = false;
  private saveFailures = 0;
  private stopRetry: Stop | undefined;

  constructor(
    private readonly context: SyncContext,
    group: Group,
  ) {
    this.replica = new Replica(group);
    this.copy = new GroupCopy(context.vault, this.replica, context.storedKeys);
  }

  /** Reads what Home needs. */
  async loadOverview(manifest: Manifest): Promise<void> {
    this.saved = manifest.group;
    await Promise.all([this.copy.load(manifest, 'subscriptions'), this.copy.load(manifest, 'suggestions')]);
  }

  async loadHistory(manifest: Manifest): Promise<void> {
    await this.copy.load(manifest, 'settlements');
    await this.copy.load(manifest, 'expenses', () => this.context.onChange(manifest.group.id));
    this.start();
  }

  start(): void {
    if (this.state === 'closed') return;
    this.state = 'following';
    const { group, tables } = this.replica;
    if (tables.expenses.rows.size === 0 && group.heads.expenses > this.context.pageSize)
      void this.fetchFirstScreen();
    this.receive(this.replica.latest);
  }

  receive(group: Group): void {
    this.replica.receiveGroup(group);
    this.changed();
  }

  close(): void {
    this.state = 'closed';
    this.stopRetry?.();
    this.stopListening();
  }

  erase(): Promise<void> {
    this.close();
    return this.context.onDisk(() => this.copy.erase());
  }

  private async fetchFirstScreen(): Promise<void> {
    const page = await this.context.remote.fetch(newestExpenses(this.replica.group.id));
    if (page.ok) this.replica.tables.expenses.receive(page.value, this.replica.group.seq);
    this.changed();
  }

  private changed(): void {
    if (this.state !== 'following') return;
    this.recountOnce();
    this.listenWhereNeeded();
    this.context.onChange(this.replica.group.id);
    this.saveSoon();
  }

  private recountOnce(): void {
    if (this.recounted || !this.replica.complete) return;
    this.recounted = true;
    if (this.replica.hasConsistentNets()) return;
    this.stopListening();
    this.replica.clearTables();
  }

  /** Expenses are always followed. The rarer collections cost a listener only once the group says they changed. */
  private listenWhereNeeded(): void {
    const { remote, pageSize } = this.context;
    const { latest, tables } = this.replica;
    for (const kind of ROW_KINDS) {
      const isUpToDate = tables[kind].snapshotSeq === latest.heads[kind];
      if (this.listeners.has(kind) || (kind !== 'expenses' && isUpToDate)) continue;
      const stop = followRows(remote, {
        kind,
        groupId: latest.id,
        afterSeq: tables[kind].through,
        pageSize,
        onPage: (page) => {
          this.replica.receivePage(kind, page);
          this.changed();
        },
      });
      this.listeners.set(kind, stop);
    }
  }

  private stopListening(): void {
    this.listeners.forEach((stop) => stop());
    this.listeners.clear();
  }

  private saveSoon(): void {
    if (this.saveWaiting) return;
    this.saveWaiting = true;
    void this.context.onDisk(() => this.save());
  }

  private async save(): Promise<void> {
    this.saveWaiting = false;
    this.stopRetry?.();
    if (this.state === 'closed') return;
    try {
      this.saved = await this.copy.save();
      this.saveFailures = 0;
      this.context.onSaved(this.saved);
    } catch {
      // The disk still holds the older copy, whole, and the outbox keeps every command that it lacks.
      this.stopRetry = this.context.clock.after(retryDelay(++this.saveFailures), () => this.saveSoon());
    }
  }
}
