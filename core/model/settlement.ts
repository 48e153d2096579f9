import { z } from 'zod';
import { amountSchema, daySchema, idSchema } from './fields';
import type { RowMeta } from './rows';

export const PAYMENT_METHODS = ['paypal', 'revolut', 'satispay', 'iban', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const settlementFieldsSchema = z.strictObject({
  fromParticipantId: idSchema,
  toParticipantId: idSchema,
  amountMinor: amountSchema,
  method: z.enum(PAYMENT_METHODS),
  date: daySchema,
});
export type SettlementFields = z.infer<typeof settlementFieldsSchema>;

export interface Settlement extends RowMeta, SettlementFields {}
