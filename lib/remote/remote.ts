import type { Endpoint } from '@/core/api/endpoint';
import type { Profile } from '@/core/model/user';
import type { Refusal } from '@/core/refusal';
import type { Result } from '@/core/result';
import type { Query } from '@/core/store/query';
import type { Stop } from '@/lib/clock';

export interface Observer<T> {
  /** Only ever what the server has confirmed, never a guess from the SDK's cache. */
  next(value: T): void;
  /** The connection is lost. The listener carries on when it is back. */
  stale?(): void;
}

/** The server, as the stores see it. Listeners restart by themselves after an error. */
export interface Remote {
  /** Never rejects: without an answer in time the refusal is `offline`. */
  call<Input, Output>(endpoint: Endpoint<Input, Output>, input: Input): Promise<Result<Output, Refusal>>;
  fetch<T>(query: Query<T>): Promise<Result<T[], Refusal>>;
  listen<T>(query: Query<T>, observer: Observer<T[]>): Stop;
  listenTo<T>(path: string, observer: Observer<T | undefined>): Stop;
  /** Reopens the listeners' connection now, without waiting for its retry delay. */
  reconnect(): void;
  updateProfile(patch: Partial<Profile>): Promise<Result<unknown, Refusal>>;
}
