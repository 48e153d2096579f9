import { z } from 'zod';
import { refuse, Refused, type Refusal } from '@/core/refusal';
import { fail, ok, type Result } from '@/core/result';
import type { Caller, Server } from '../feature';

const requestSchema = z.object({ name: z.string(), input: z.unknown() });

/** Answers one request. A crash gets a code of its own, so that the phone can tell it from a bad connection. */
export async function answer(
  server: Server,
  caller: Caller,
  request: unknown,
): Promise<Result<unknown, Refusal>> {
  try {
    const { name, input } = requestSchema.safeParse(request).data ?? refuse('invalid');
    const handlers = server.features.flatMap(({ endpoints = [] }) => endpoints);
    const handler = handlers.find((known) => known.name === name) ?? refuse('invalid');
    return ok(await handler.handle(server, caller, input));
  } catch (error) {
    if (error instanceof Refused) return fail(error.refusal);
    server.logError('A request failed', error);
    return fail({ code: 'serverFault' });
  }
}
