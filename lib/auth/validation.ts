import { z } from 'zod';
import { personNameSchema } from '@/core/model/fields';
import type { AuthErrorCode } from './errors';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 4096;
export const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** The values of an authentication form. A field that the form lacks is omitted. */
export interface AuthFields {
  name?: string;
  email?: string;
  password?: string;
  newPassword?: string;
}

/** Returns one error code for each invalid field. */
export function validateAuthFields({ name, email, password, newPassword }: AuthFields): AuthErrorCode[] {
  const errors: AuthErrorCode[] = [];
  if (name !== undefined && !personNameSchema.safeParse(name).success) errors.push('nameRequired');
  if (email === '') errors.push('emailRequired');
  else if (email !== undefined && !emailSchema.safeParse(email).success) errors.push('invalidEmail');
  if (password === '') errors.push('passwordRequired');
  if (newPassword !== undefined && newPassword.length < MIN_PASSWORD_LENGTH) errors.push('shortPassword');
  return errors;
}
