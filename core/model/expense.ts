import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { amountSchema, currencySchema, daySchema, hasNoRepeats, idSchema, textSchema } from './fields';
import type { RowMeta } from './rows';

export const CATEGORIES = [
  'food',
  'rent',
  'utilities',
  'transport',
  'shopping',
  'entertainment',
  'subscription',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const SPLIT_MODES = ['equal', 'amounts', 'shares'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

const shareSchema = z.strictObject({
  participantId: idSchema,
  /** Set in the `shares` mode only. */
  shareUnits: z.int().min(1).max(LIMITS.shareUnits).nullable(),
  amountMinor: z.int().min(0).max(LIMITS.amountMinor),
});
export type Share = z.infer<typeof shareSchema>;

/** What a person fills in. */
export const expenseFieldsSchema = z.strictObject({
  title: textSchema(LIMITS.title),
  /** In the group's currency. */
  amountMinor: amountSchema,
  date: daySchema,
  category: z.enum(CATEGORIES),
  /** For a refund, the person who received the money. */
  payerParticipantId: idSchema,
  splitMode: z.enum(SPLIT_MODES),
  shares: z
    .array(shareSchema)
    .min(1)
    .max(LIMITS.people)
    .refine((shares) => hasNoRepeats(shares.map((share) => share.participantId))),
  note: z.string().trim().max(LIMITS.note),
  /** An expense in reverse: one person received the amount and shares it back. */
  refund: z.boolean(),
  /** What was paid in another currency. `rate` is decimal text, or null where the charged sum was typed. */
  original: z
    .strictObject({
      amountMinor: amountSchema,
      currency: currencySchema,
      rate: z
        .string()
        .regex(/^\d{1,9}(\.\d{1,10})?$/)
        .nullable(),
    })
    .nullable(),
  receiptKey: z.string().min(1).max(300).nullable(),
});
export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;

export interface Expense extends RowMeta, ExpenseFields {
  subscriptionId: string | null;
}

const FIELD_NAMES = expenseFieldsSchema.keyof().options;

/** The part of a stored expense that an edit sends. */
export const fieldsOf = (expense: ExpenseFields): ExpenseFields =>
  Object.fromEntries(FIELD_NAMES.map((name) => [name, expense[name]])) as ExpenseFields;
