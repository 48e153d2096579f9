import type { AccountCommand, AnyCommand } from '@/core/api/command';
import { sendCommand } from '@/core/api/command';
import type { GroupCommand } from '@/core/ledger/commands';
import { decide } from '@/core/ledger/decide';
import { NO_ROWS } from '@/core/ledger/overlay';
import type { Decision } from '@/core/ledger/types';
import type { Group } from '@/core/model/group';
import { personOf } from '@/core/people/roster';
import { attempt, type Refusal } from '@/core/refusal';
import { fail, ok, type Result } from '@/core/result';
import type { Plan } from '@/lib/account/plan';
import type { Clock } from '@/lib/clock';
import { inTurn } from '@/lib/inTurn';
import type { NewItem } from '@/lib/outbox/item';
import type { Outbox } from '@/lib/outbox/outbox';
import type { Remote } from '@/lib/remote/remote';
import { localOccasion, type Actor } from '@/lib/sync/ledger';
import type { Ledgers } from '@/lib/sync/ledgers';

/** Holds the id of the outbox item. */
export type Queued = Promise<Result<string, Refusal>>;

interface Options {
  /** The parked item that this one corrects. */
  replaces?: string;
}

export interface Dispatcher {
  /** Changes a group. When it resolves, the change is on disk and on screen; the network is never waited for. */
  dispatch(command: GroupCommand, options?: Options): Queued;
  /** The same for an account command. `writes` names the documents that it creates or changes. */
  enqueue<Command extends AnyCommand>(
    definition: AccountCommand<Command>,
    input: Omit<Command, 'type'>,
    options?: Options & { writes?: string[] },
  ): Queued;
  /** For a group command that needs a connection: it skips the outbox and waits for the server's answer. */
  dispatchOnline(command: GroupCommand): Promise<Result<unknown, Refusal>>;
}

interface Needs {
  actor(): Actor;
  outbox: Outbox;
  ledgers: Ledgers;
  plan: Plan;
  remote: Remote;
  clock: Clock;
  newId(): string;
}

function idsWritten(before: Group | undefined, { group, rows }: Decision): string[] {
  const newPeople = group.people.filter(({ id }) => !before || !personOf(before, id));
  return [...(before ? [] : [group]), ...newPeople, ...rows.map(({ after }) => after)].map(({ id }) => id);
}

export function createDispatcher({ actor, outbox, ledgers, plan, remote, clock, newId }: Needs): Dispatcher {
  const oneByOne = inTurn();

  function store(item: Omit<NewItem, 'id'>, replaces: string | undefined): Queued {
    const id = newId();
    return outbox.add({ ...item, id }, replaces).then(
      () => ok(id),
      () => fail({ code: 'storageFailed' }),
    );
  }

  async function dispatch(command: GroupCommand, { replaces }: Options): Queued {
    const ledger = ledgers.get(command.groupId);
    const at = clock.now();
    const order = { command, currency: ledger?.group.currency ?? null };
    const decision = attempt(() =>
      decide(ledger?.group, ledger?.source ?? NO_ROWS, order, localOccasion(actor(), at)),
    );
    if (!decision.ok) return decision;

    const { group, gates, activity } = decision.value;
    const gate = gates.find((needed) => !plan.allows(needed));
    if (gate) return fail({ code: 'planLimit', gate });

    const event = activity.find(({ actorId }) => actorId !== null)?.event ?? null;
    const writes = idsWritten(ledger?.group, decision.value);
    return store(
      { ...order, at, groupId: group.id, writes, about: { groupName: group.name, event } },
      replaces,
    );
  }

  return {
    dispatch: (command, options = {}) => oneByOne(() => dispatch(command, options)),

    async enqueue({ type, schema }, input, { writes = [], replaces } = {}) {
      const command = schema.safeParse({ ...input, type }).data;
      if (!command) return fail({ code: 'invalid' });
      return store(
        { command, writes, at: clock.now(), groupId: null, currency: null, about: null },
        replaces,
      );
    },

    // Its mark is not the device's, or it would vouch for queued commands that are still on their way.
    dispatchOnline: (command) =>
      remote.call(sendCommand, {
        id: newId(),
        mark: { deviceId: 'direct', number: 1 },
        at: clock.now(),
        currency: null,
        command,
      }),
  };
}
