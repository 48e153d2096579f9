import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ToggleRow } from '@/components/ui/Toggle';
import type { SplitValues } from '@/core/expenses/form/split';
import { createUsualSplit, isSameUsualSplit } from '@/core/expenses/form/usualSplit';
import type { Group } from '@/core/model/group';
import { activePeople } from '@/core/people/roster';
import { useSession } from '@/lib/session/hooks';

/** Saves or clears `split` as the group's usual one. Hidden for a split that cannot be a usual one. */
export function UsualSplitToggle({ group, split }: { group: Group; split: SplitValues }) {
  const { t } = useTranslation();
  const { usualSplits } = useSession().habits;
  const saved = useStore(usualSplits, (state) => state[group.id]);
  const activeIds = activePeople(group).map(({ id }) => id);
  const candidate = createUsualSplit(split, activeIds);
  if (!candidate) return null;
  return (
    <Card>
      <ToggleRow
        leading={<IconTile name="bookmark-outline" size={30} />}
        title={t('expenseForm.usualSplit.title')}
        subtitle={t('expenseForm.usualSplit.hint')}
        on={isSameUsualSplit(candidate, saved)}
        onChange={(isOn) => usualSplits.setState({ [group.id]: isOn ? candidate : undefined })}
      />
    </Card>
  );
}
