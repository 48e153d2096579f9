import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { hasNoRepeats } from '@/core/model/fields';
import { ImportException } from '../errors';
import { normaliseLine } from '../text';

const integerSchema = z.union([
  z.int(),
  z
    .string()
    .regex(/^-?\d{1,15}$/)
    .transform(Number),
]);

export const participantSchema = z.object({
  id: z.string(),
  name: z.string().transform(normaliseLine).pipe(z.string().min(1)),
});

export const expenseSchema = z.object({
  id: z.string().nullish(),
  expenseDate: z.string(),
  title: z.string(),
  notes: z.string().nullish(),
  category: z.object({ name: z.string() }).nullish(),
  amount: integerSchema,
  paidById: z.string(),
  paidFor: z
    .array(z.object({ participantId: z.string(), shares: integerSchema.pipe(z.int().min(0)) }))
    .refine((shares) => hasNoRepeats(shares.map((share) => share.participantId))),
  isReimbursement: z.boolean(),
  splitMode: z.enum(['EVENLY', 'BY_SHARES', 'BY_PERCENTAGE', 'BY_AMOUNT']),
});
export type SpliitExpense = z.infer<typeof expenseSchema>;

/** The items are validated one at a time, so that an error can name its index. */
const fileSchema = z.object({
  name: z.string().nullish(),
  /** Free text, usually a symbol. */
  currency: z.string().nullish(),
  /** Absent in older files and for a custom currency. */
  currencyCode: z.string().trim().toUpperCase().nullish(),
  participants: z.array(z.unknown()),
  expenses: z.array(z.unknown()),
});
export type SpliitFile = z.infer<typeof fileSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportException('invalidJson');
  }
}

export function parseSpliitFile(text: string): SpliitFile {
  const file = fileSchema.safeParse(parseJson(text)).data;
  if (!file) throw new ImportException('unknownFormat');
  if (file.expenses.length > LIMITS.importRows) throw new ImportException('tooManyRows');
  if (file.participants.length > LIMITS.people) throw new ImportException('tooManyPeople');
  if (file.participants.length === 0) throw new ImportException('noEntries');
  return file;
}
