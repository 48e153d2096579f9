import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPersonNameError } from '@/components/people/nameErrors';
import type { CommandOf } from '@/core/ledger/commands';
import { LIMITS } from '@/core/limits';
import { foldText } from '@/core/text';
import { useSession, useUser } from '@/lib/session/hooks';

type Externals = CommandOf<'group.create'>['externals'];

export type ExternalsInput = ReturnType<typeof useExternalsInput>;

/** The state of a new group's list of external people, and of the text field that appends to it. */
export function useExternalsInput(initialExternals: Externals) {
  const { t } = useTranslation();
  const { newId } = useSession();
  const { displayName } = useUser();
  const [externals, setExternals] = useState(initialExternals);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function validateName(name: string): string | null {
    const existingNames = [displayName, ...externals.map((external) => external.name)];
    if (existingNames.length >= LIMITS.people) return t('refusals.tooManyPeople');
    if (existingNames.map(foldText).includes(foldText(name))) return t('refusals.nameTaken');
    return getPersonNameError(name, t);
  }

  return {
    externals,
    text,
    error,
    isChanged: text !== '' || externals !== initialExternals,

    changeText(value: string) {
      setText(value);
      setError(null);
    },

    /** Appends the typed name, if any. Returns the resulting list, or null after showing a validation error. */
    commitText(): Externals | null {
      const name = text.trim();
      if (name === '') return externals;
      const nameError = validateName(name);
      setError(nameError);
      if (nameError) return null;

      const nextExternals = [...externals, { id: newId(), name }];
      setExternals(nextExternals);
      setText('');
      return nextExternals;
    },

    removeExternal(id: string) {
      setExternals(externals.filter((external) => external.id !== id));
      setError(null);
    },
  };
}
