import { randomUUID } from 'node:crypto';
import { sendCommand, type AnyCommand } from '@/core/api/command';
import type { Endpoint } from '@/core/api/endpoint';
import { Refused, type Refusal } from '@/core/refusal';
import type { Result } from '@/core/result';
import { answer } from '@/functions/src/api/answer';
import type { Server } from '@/functions/src/feature';

export const newId = () => randomUUID().replaceAll('-', '');

export function unwrap<T>(result: Result<T, Refusal>): T {
  if (!result.ok) throw new Refused(result.error);
  return result.value;
}

/** An account that talks to the real handlers, in this process. */
export class Person {
  private sent = 0;

  constructor(
    private readonly server: Server,
    readonly userId: string,
    readonly name: string,
    readonly email: string,
  ) {}

  call<Input, Output>({ name }: Endpoint<Input, Output>, input: Input, signedInAt = this.server.now()) {
    const caller = { userId: this.userId, email: this.email, signedInAt };
    return answer(this.server, caller, { name, input }) as Promise<Result<Output, Refusal>>;
  }

  /** Sends a group or account command, as the outbox would. */
  send<Command extends AnyCommand>(command: Command, id = newId()) {
    const mark = { deviceId: 'scenario', number: ++this.sent };
    return this.call(sendCommand, { id, mark, at: this.server.now(), currency: null, command });
  }

  /** The same, but a refusal throws. */
  async run<Command extends AnyCommand>(command: Command): Promise<void> {
    unwrap(await this.send(command));
  }
}
