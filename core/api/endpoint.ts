import type { z } from 'zod';

/** The app has one callable function, so that one warm instance serves every kind of request. */
export const CALLABLE_NAME = 'quotino-api';
export const FUNCTIONS_REGION = 'europe-west1';

/** A request that the server answers. Both sides import the same definition. */
export interface Endpoint<Input = unknown, Output = unknown> {
  name: string;
  input: z.ZodType<Input>;
  timeoutMs: number;
  /** Never set: it carries the type of the answer. */
  output?: Output;
}

export const endpoint = <Input>(name: string, input: z.ZodType<Input>, timeoutMs = 10_000) => ({
  returning: <Output>(): Endpoint<Input, Output> => ({ name, input, timeoutMs }),
});
