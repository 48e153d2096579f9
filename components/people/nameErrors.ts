import type { TFunction } from 'i18next';
import { LIMITS } from '@/core/limits';
import { personNameSchema } from '@/core/model/fields';

/** Returns the message for a person's `name` that is empty or too long, or null if it is valid. */
export function getPersonNameError(name: string, t: TFunction): string | null {
  const issue = personNameSchema.safeParse(name).error?.issues[0];
  if (!issue) return null;
  return issue.code === 'too_big'
    ? t('groups.form.nameTooLong', { max: LIMITS.personName })
    : t('people.nameRequired');
}
