import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { IMPORT_SCOPES } from '@/core/imports/request';
import { fitsFreePlan, FREE_LIMITS } from '@/core/plans/plan';
import { usePlan } from '@/lib/session/hooks';
import type { ImportForm } from './useImportForm';

const SCOPE_TILES = {
  history: { name: 'sparkles-outline', tone: 'accent' },
  openingBalances: { name: 'swap-horizontal', tone: 'good' },
} as const;

/** Names the limit of the free plan that the import exceeds, and offers opening balances where they would fit. */
export function PlanLimits({ form }: { form: ImportForm }) {
  const { t } = useTranslation();
  const plan = usePlan();
  const { expenseCount } = form.selection;
  const title = t('imports.plan.title');

  if (form.exceedsGroupLimit) {
    const canAddOneGroup = fitsFreePlan('groups', plan.groups);
    return (
      <Notice title={title} text={t(canAddOneGroup ? 'imports.plan.currencies' : 'imports.plan.groups')} />
    );
  }
  if (!form.exceedsExpenseLimit) return null;

  const remaining = Math.max(0, FREE_LIMITS.expenses - plan.expenses);
  return (
    <>
      <Notice title={title} text={t('imports.plan.expenses', { count: expenseCount, remaining })} />
      <Card divided role="radiogroup">
        {IMPORT_SCOPES.map((scope) => (
          <ChoiceRow
            key={scope}
            leading={<IconTile {...SCOPE_TILES[scope]} />}
            title={t(`imports.plan.${scope}`)}
            marks={scope === 'history' && <Pill label={t('common.pro')} />}
            subtitle={t(`imports.plan.${scope}Hint`)}
            isChecked={scope === form.scope}
            onPress={() => form.setScope(scope)}
          />
        ))}
      </Card>
    </>
  );
}
