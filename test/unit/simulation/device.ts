import type { GroupCommand } from '@/core/ledger/commands';
import type { Person } from '@/dev/scenario/person';
import { openEngine, type Engine } from '@/lib/session/engine';
import { createVault } from '@/lib/storage/vault';
import type { MemoryDatabase } from '@/test/support/memoryDatabase';
import { createMemoryStorage, IDENTITY_CIPHER, IDLE_PRESENCE } from '@/test/support/memoryDevice';
import { createSimulatedRemote } from './remote';
import type { Scheduler } from './scheduler';

/** Runs the real sync engine on simulated storage and a simulated network. */
export class SimulatedDevice {
  /** Undefined while the app is starting. */
  engine: Engine | undefined;
  readonly disk = new Map<string, string>();
  readonly network = { connected: true, requestTimes: [], readPaths: [] };
  /** The outbox ids of all commands for which `dispatch` reported success. */
  readonly savedCommandIds: string[] = [];
  readonly discardedCommandIds = new Set<string>();
  diskFull = false;
  notifyForeground = () => {};
  private launchCount = 0;
  private idCount = 0;

  constructor(
    readonly name: string,
    private readonly person: Person,
    private readonly scheduler: Scheduler,
    private readonly database: MemoryDatabase,
  ) {}

  createId = () => `${this.name}${++this.idCount}`;

  getLedgers() {
    return this.engine?.ledgers.store.getState().all ?? [];
  }

  getOutboxItems() {
    return this.engine.outbox.store.getState().items;
  }

  async dispatch(command: GroupCommand, options?) {
    const result = await this.engine.dispatch(command, options);
    if (result.ok) this.savedCommandIds.push(result.value);
    return result;
  }

  getParkedItems() {
    return this.getOutboxItems().filter(({ refusal }) => refusal !== null);
  }

  discardParkedItems() {
    for (const { id } of this.getParkedItems()) {
      this.discardedCommandIds.add(id);
      // After a failed disk write the item stays parked, and a later call discards it.
      this.engine.outbox.discard(id).catch(() => {});
    }
  }

  /** Kills the app, which loses its unfinished disk writes, and launches it with `openFeatures` on the engine. */
  async restart(openFeatures = async (_engine: Engine) => {}) {
    const launchNumber = ++this.launchCount;
    this.engine?.close();
    this.engine = undefined;
    const engine = await openEngine({
      userId: this.person.userId,
      remote: createSimulatedRemote(this.scheduler, this.database, this.person, this.network),
      vault: createVault(this.createStorage(launchNumber), IDENTITY_CIPHER, 'account'),
      clock: this.scheduler.clock,
      presence: {
        ...IDLE_PRESENCE,
        onForeground: (listener) => {
          this.notifyForeground = listener;
          return () => {};
        },
      },
      newId: this.createId,
      pageSize: 3,
    });
    this.engine = engine;
    await openFeatures(engine);
    engine.sender.start();
  }

  private createStorage(launchNumber: number) {
    const scheduleWrite = (write: () => void) =>
      new Promise<void>((resolve, reject) =>
        this.scheduler.addTask(() => {
          if (launchNumber !== this.launchCount) return;
          if (this.diskFull || this.scheduler.shouldFail(2)) return reject(new Error('Disk write failed.'));
          write();
          resolve();
        }),
      );
    const storage = createMemoryStorage(this.disk);
    return {
      ...storage,
      multiRemove: (keys) => scheduleWrite(() => storage.multiRemove(keys)),
      setItem: (key, value) => scheduleWrite(() => storage.setItem(key, value)),
    };
  }
}
