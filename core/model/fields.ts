import { z } from 'zod';
import { isDay } from '@/core/days/day';
import { isTimeZone } from '@/core/days/zone';
import { LIMITS } from '@/core/limits';
import { isCurrency } from '@/core/money/currency';

/** Ids become document paths and keys of maps, so they are plain and shadow nothing on `Object`. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,99}$/)
  .refine((id) => !(id in Object.prototype));

export const daySchema = z.string().refine(isDay);
/** Milliseconds since 1970. */
export const timeSchema = z.int().min(0).max(8e12);
export const amountSchema = z.int().min(1).max(LIMITS.amountMinor);
export const currencySchema = z.string().refine(isCurrency);
export const timeZoneSchema = z.string().max(64).refine(isTimeZone);
export const textSchema = (max: number) => z.string().trim().min(1).max(max);
export const personNameSchema = textSchema(LIMITS.personName);

export const hasNoRepeats = (ids: readonly string[]): boolean => new Set(ids).size === ids.length;
