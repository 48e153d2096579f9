import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import type { CommandOf } from '@/core/ledger/commands';
import { useSession } from '@/lib/session/hooks';
import { getPersonNameError } from './nameErrors';

interface Props {
  /** The command to dispatch. Its `name` is the field's initial value. */
  command: CommandOf<'person.add' | 'person.rename'>;
  /** The id of the refused outbox item that the command replaces. */
  replaces?: string;
  onClose(): void;
}

/** Adds or renames an external person. */
export function PersonNameSheet({ command, replaces, onClose }: Props) {
  const { t } = useTranslation();
  const { dispatch } = useSession();
  const showToast = useToast();
  const [name, setName] = useState(command.name);
  const [error, setError] = useState<string | null>(null);
  const isSaving = useRef(false);
  const isNew = command.type === 'person.add';

  async function saveName() {
    const nameError = getPersonNameError(name, t);
    setError(nameError);
    if (nameError || isSaving.current) return;

    isSaving.current = true;
    const result = await dispatch({ ...command, name: name.trim() }, { replaces });
    isSaving.current = false;
    if (!result.ok) return setError(t(`refusals.${result.error.code}`));
    onClose();
    if (isNew) showToast({ text: t('people.add.done', { name: name.trim() }) });
  }

  return (
    <Sheet
      title={isNew ? t('people.add.title') : t('people.rename.action')}
      onClose={onClose}
      footer={<Button label={isNew ? t('common.add') : t('common.save')} onPress={saveName} />}
    >
      <Field
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        label={t('people.name')}
        hint={isNew ? t('people.add.hint') : undefined}
        error={error}
        value={name}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}

export function AddPersonSheet({ groupId, onClose }: { groupId: string; onClose(): void }) {
  const [participantId] = useState(useSession().newId);
  return (
    <PersonNameSheet command={{ type: 'person.add', groupId, participantId, name: '' }} onClose={onClose} />
  );
}
