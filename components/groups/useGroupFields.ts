import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';
import { LIMITS } from '@/core/limits';
import { groupFieldsSchema, type GroupFields } from '@/core/model/group';

export type GroupFieldsState = ReturnType<typeof useGroupFields>;

/** The form state of a group's name, icon and currency. A `fixedCurrency` overrides the selected one. */
export function useGroupFields(initialFields: GroupFields, fixedCurrency: string | null = null) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState<Partial<GroupFields>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const editedFields = { ...initialFields, ...edits };
  const fields = { ...editedFields, currency: fixedCurrency ?? editedFields.currency };
  const parsed = groupFieldsSchema.safeParse(fields);

  function getNameError(): string | null {
    if (parsed.success) return null;
    if (parsed.error.issues[0]?.code === 'too_big')
      return t('groups.form.nameTooLong', { max: LIMITS.groupName });
    return isSubmitted ? t('groups.form.nameRequired') : null;
  }

  return {
    fields,
    nameError: getNameError(),
    isCurrencyFixed: fixedCurrency !== null,
    isChanged: !shallow(fields, initialFields),
    updateFields: (patch: Partial<GroupFields>) => setEdits({ ...edits, ...patch }),

    /** Returns the parsed fields, or undefined after showing the validation error. */
    validateFields(): GroupFields | undefined {
      setIsSubmitted(true);
      return parsed.data;
    },
  };
}
