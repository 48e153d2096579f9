import { z } from 'zod';

/** The data controller that the privacy notice names. */
export const operatorSchema = z.strictObject({
  name: z.string().trim().min(1),
  address: z.string().trim().min(1),
  email: z.email(),
});
export type Operator = z.infer<typeof operatorSchema>;
