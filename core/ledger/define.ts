import { z } from 'zod';
import { idSchema } from '@/core/model/fields';
import type { Draft } from './draft';

const schemaOf = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.strictObject({ type: z.literal(type), groupId: idSchema, ...shape });

/** A change to a group: its input, and what it does. */
export function groupCommand<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
  apply: (draft: Draft, command: z.infer<ReturnType<typeof schemaOf<Type, Shape>>>) => void,
) {
  return { type, schema: schemaOf(type, shape), apply };
}
