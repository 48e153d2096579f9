import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { useOutcome } from '@/components/common/useOutcome';
import type { CommandOf } from '@/core/ledger/commands';
import { getRegionCurrency } from '@/lib/groups/regionCurrency';
import { useSession } from '@/lib/session/hooks';
import type { Session } from '@/lib/session/session';
import { ExternalsField } from './ExternalsField';
import { GroupForm } from './GroupForm';
import { DEFAULT_GROUP_ICON } from './IconSheet';
import { ImportLink } from './ImportLink';
import { useExternalsInput } from './useExternalsInput';
import { useGroupFields } from './useGroupFields';
import { useRefusedCommand } from './useRefusedCommand';

const buildDefaultCommand = ({ newId, clock }: Session): CommandOf<'group.create'> => ({
  type: 'group.create',
  groupId: newId(),
  participantId: newId(),
  timeZone: clock.timeZone(),
  fields: { name: '', icon: DEFAULT_GROUP_ICON, currency: getRegionCurrency() },
  externals: [],
});

export function NewGroupScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const checkOutcome = useOutcome();
  const refused = useRefusedCommand();
  // A corrected command keeps its ids, because the commands queued after it refer to them.
  const [initialCommand] = useState(() =>
    refused?.command.type === 'group.create' ? refused.command : buildDefaultCommand(session),
  );
  const state = useGroupFields(initialCommand.fields);
  const externalsInput = useExternalsInput(initialCommand.externals);
  const guard = useLeaveGuard(state.isChanged || externalsInput.isChanged);
  const { groupId } = initialCommand;

  async function createGroup() {
    const fields = state.validateFields();
    const externals = externalsInput.commitText();
    if (!fields || !externals) return;
    const result = await session.dispatch(
      { ...initialCommand, fields, externals },
      { replaces: refused?.itemId },
    );
    if (checkOutcome(result)) guard.leave(() => router.replace(`/groups/${groupId}`));
  }

  return (
    <GroupForm
      title={t('groups.form.newTitle')}
      submitLabel={t('groups.form.create')}
      groupId={groupId}
      state={state}
      onSubmit={createGroup}
    >
      <ExternalsField input={externalsInput} />
      <ImportLink onPress={() => router.replace('/import')} />
      {guard.prompt}
    </GroupForm>
  );
}
