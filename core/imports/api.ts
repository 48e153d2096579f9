import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import { LIMITS } from '@/core/limits';
import { expenseFieldsSchema } from '@/core/model/expense';
import { idSchema, personNameSchema, timeZoneSchema } from '@/core/model/fields';
import { groupFieldsSchema } from '@/core/model/group';
import { settlementFieldsSchema } from '@/core/model/settlement';

/** Higher than the row limit, because a row with several payers becomes several entries. */
export const MAX_ENTRY_COUNT = 3 * LIMITS.importRows;

const MAX_CHUNK_SIZE = 400;
/** Keeps the commit of a chunk far below Firestore's 10 MiB request limit. */
const MAX_SHARES_PER_CHUNK = 10_000;
const TIMEOUT_MS = 60_000;

const paymentSchema = settlementFieldsSchema.extend({ isOpeningBalance: z.literal(true).optional() });

const manifestSchema = z
  .strictObject({
    fields: groupFieldsSchema,
    timeZone: timeZoneSchema,
    /** The people with index 1 and above. Index 0 is the caller. */
    externalNames: z.array(personNameSchema).max(LIMITS.people - 1),
    /** Entries are sent in this order: all expenses, then all settlements. */
    expenseCount: z.int().min(0),
    settlementCount: z.int().min(0),
    /** Must change whenever the entries change, so that chunks of an earlier attempt are not reused. */
    entriesVersion: z.string().max(100),
  })
  .refine(({ expenseCount, settlementCount }) => expenseCount + settlementCount <= MAX_ENTRY_COUNT);
export type ImportManifest = z.infer<typeof manifestSchema>;

export const getEntryCount = (manifest: ImportManifest): number =>
  manifest.expenseCount + manifest.settlementCount;

/** Returns the number of entries in every chunk but the last. */
export const getChunkSize = ({ externalNames }: ImportManifest): number =>
  Math.min(MAX_CHUNK_SIZE, Math.floor(MAX_SHARES_PER_CHUNK / (externalNames.length + 1)));

export const getChunkCount = (manifest: ImportManifest): number =>
  Math.ceil(getEntryCount(manifest) / getChunkSize(manifest));

/** Starts or resumes the import `importId`. A different manifest restarts it, unless it is already published. */
export const beginImport = endpoint(
  'imports.begin',
  z.strictObject({ importId: idSchema, manifest: manifestSchema }),
  TIMEOUT_MS,
).returning<{ missingChunkIndexes: number[] }>();

/** Stores one chunk of entries, which no client can read until the import is published. Idempotent. */
export const stageImportChunk = endpoint(
  'imports.stage',
  z.strictObject({
    importId: idSchema,
    chunkIndex: z.int().min(0),
    entriesVersion: z.string(),
    entries: z
      .array(z.union([expenseFieldsSchema, paymentSchema]))
      .min(1)
      .max(MAX_CHUNK_SIZE),
  }),
  TIMEOUT_MS,
).returning<null>();

/** Creates the group from the staged chunks and charges the plan, in one transaction. Idempotent. */
export const publishImport = endpoint(
  'imports.publish',
  z.strictObject({ importId: idSchema }),
  TIMEOUT_MS,
).returning<{ groupId: string }>();
