import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { useOutcome } from '@/components/common/useOutcome';
import { isCurrencyFixed } from '@/core/groups/commands';
import { isCreator } from '@/core/groups/roles';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { CreatorOnlyScreen } from './CreatorOnlyScreen';
import { GroupForm } from './GroupForm';
import { useGroupFields } from './useGroupFields';
import { useRefusedCommand } from './useRefusedCommand';

export function EditGroupScreen({ ledger: { group, me } }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const { dispatch } = useSession();
  const checkOutcome = useOutcome();
  const refused = useRefusedCommand();
  const { name, icon, currency } = refused?.command.type === 'group.edit' ? refused.command.fields : group;
  const state = useGroupFields({ name, icon, currency }, isCurrencyFixed(group) ? group.currency : null);
  const guard = useLeaveGuard(state.isChanged);

  async function saveGroup() {
    const fields = state.validateFields();
    if (!fields) return;
    if (!state.isChanged && !refused) return guard.leave();
    const result = await dispatch(
      { type: 'group.edit', groupId: group.id, fields },
      { replaces: refused?.itemId },
    );
    if (checkOutcome(result)) guard.leave();
  }

  if (!isCreator(group, me)) return <CreatorOnlyScreen group={group} />;
  return (
    <GroupForm
      title={t('groups.form.editTitle')}
      submitLabel={t('common.save')}
      groupId={group.id}
      state={state}
      onSubmit={saveGroup}
    >
      {guard.prompt}
    </GroupForm>
  );
}
