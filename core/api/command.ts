import { z } from 'zod';
import { idSchema } from '@/core/model/fields';
import { endpoint } from './endpoint';

/** Anything that the outbox carries: a group command or an account command. */
export interface AnyCommand {
  type: string;
}

/** A queued change that belongs to no group, such as saving a card. Its feature gives it a server handler. */
export interface AccountCommand<Command extends AnyCommand = AnyCommand> {
  type: Command['type'];
  schema: z.ZodType<Command>;
}

export const accountCommand = <const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) => ({
  type,
  schema: z.strictObject({ type: z.literal(type), ...shape }),
});

export interface Envelope {
  /** Stays the same through every resend, so that the command counts once. */
  id: string;
  /** A device numbers a command when it first sends it, and anew after a refusal. */
  mark: { deviceId: string; number: number };
  at: number;
  currency: string | null;
  command: AnyCommand;
}

const envelopeSchema: z.ZodType<Envelope> = z.strictObject({
  id: idSchema,
  mark: z.strictObject({ deviceId: idSchema, number: z.int().min(1) }),
  // Half of what a version may be, so that a row stays editable whatever its maker's clock said.
  at: z.int().min(0).max(4e12),
  currency: z.string().length(3).nullable(),
  command: z.looseObject({ type: z.string().max(40) }),
});

/** `seq` is the group's after the command, and 0 for an account command. */
export const sendCommand = endpoint('command', envelopeSchema).returning<{ seq: number }>();
