import type { AccountCommand, AnyCommand, Envelope } from '@/core/api/command';
import type { Endpoint } from '@/core/api/endpoint';
import type { Decision } from '@/core/ledger/types';
import type { Group } from '@/core/model/group';
import type { User } from '@/core/model/user';
import { refuse } from '@/core/refusal';
import type { Work } from './db/transact';
import type { JobKind } from './jobs/jobs';
import type { ServerServices } from './services';

/** What one feature adds to the server. */
export interface Feature {
  endpoints?: readonly EndpointHandler[];
  commands?: readonly CommandHandler[];
  consequences?: readonly Consequence[];
  jobs?: readonly JobKind<never>[];
  /** Deletes what the feature keeps about a closed group. Safe to run twice. */
  eraseGroup?(server: Server, groupId: string): Promise<void>;
  /** Deletes what the feature keeps about an account. Safe to run twice. */
  eraseAccount?(server: Server, userId: string): Promise<void>;
  /** The feature's part of "Download my data". */
  exportAccount?(server: Server, userId: string): Promise<Record<string, unknown>>;
}

export interface Server extends ServerServices {
  features: readonly Feature[];
}

/** Taken from a verified token, never from the request's body. */
export interface Caller {
  userId: string;
  email: string;
  signedInAt: number;
}

export interface EndpointHandler {
  name: string;
  handle(server: Server, caller: Caller, input: unknown): Promise<unknown>;
}

/** A handler calls `loadUser` before it acts, which refuses the token of a deleted account. */
export const serve = <Input, Output>(
  { name, input }: Endpoint<Input, Output>,
  handle: (server: Server, caller: Caller, input: Input) => Promise<Output>,
): EndpointHandler => ({
  name,
  handle(server, caller, raw) {
    const parsed = input.safeParse(raw);
    return handle(server, caller, parsed.success ? parsed.data : refuse('invalid'));
  },
});

/** One transaction and whoever it is for; `user` is null for the server's own work. */
export interface Scope<Actor extends User | null = User | null> {
  server: Server;
  work: Work;
  user: Actor;
}

export interface CommandHandler {
  type: string;
  handle(scope: Scope<User>, envelope: Envelope): Promise<void>;
}

/** The handler's writes commit with the record of the command, so a resend changes nothing. */
export const obey = <Command extends AnyCommand>(
  { type, schema }: AccountCommand<Command>,
  handle: (scope: Scope<User>, command: Command, envelope: Envelope) => Promise<void>,
): CommandHandler => ({
  type,
  handle: (scope, envelope) =>
    handle(scope, schema.safeParse(envelope.command).data ?? refuse('invalid'), envelope),
});

export interface GroupChange extends Decision {
  before: Group | undefined;
}

/** Runs inside every change to a group. It can add writes or refuse, and reads nothing unless it is concerned. */
export type Consequence = (scope: Scope, change: GroupChange) => Promise<void> | void;
