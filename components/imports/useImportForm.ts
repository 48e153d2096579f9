import { useMemo, useState } from 'react';
import { DEFAULT_GROUP_ICON } from '@/components/groups/IconSheet';
import { useGroupFields } from '@/components/groups/useGroupFields';
import { useFormat } from '@/components/ui/useFormat';
import { findSelfIndex, getDefaultGroupName } from '@/core/imports/defaults';
import { buildImportRequest, type ImportRequest, type ImportScope } from '@/core/imports/request';
import { appendSuffix } from '@/core/imports/text';
import { isExpenseEntry, type ImportGroup } from '@/core/imports/types';
import { LIMITS } from '@/core/limits';
import { fitsFreePlan } from '@/core/plans/plan';
import { usePlan, useSession, useUser } from '@/lib/session/hooks';
import type { ImportFile } from './useImportFile';

export type ImportForm = ReturnType<typeof useImportForm>;

function selectGroups(allGroups: readonly ImportGroup[], excludedCurrencies: readonly string[]) {
  const groups = allGroups.filter(({ currency }) => !excludedCurrencies.includes(currency));
  const entries = groups.flatMap((group) => group.entries);
  const expenseCount = entries.filter(isExpenseEntry).length;
  const days = entries.map(({ date }) => date).sort();
  return {
    groups,
    expenseCount,
    paymentCount: entries.length - expenseCount,
    firstDay: days[0],
    lastDay: days.at(-1),
  };
}

/** The user's choices in the preview of `file`. */
export function useImportForm(file: ImportFile) {
  const { summary, options } = file;
  const { clock } = useSession();
  const { displayName } = useUser();
  const { today } = useFormat();
  const plan = usePlan();
  const groupFields = useGroupFields({
    name: getDefaultGroupName(summary.groupName, file.name),
    icon: DEFAULT_GROUP_ICON,
    currency: summary.currency,
  });
  const [selfIndex, setSelfIndex] = useState(() => findSelfIndex(summary.people, displayName));
  const [excludedCurrencies, setExcludedCurrencies] = useState<string[]>([]);
  const [selectedScope, setScope] = useState<ImportScope>('history');
  const selection = useMemo(
    () => selectGroups(file.groups, excludedCurrencies),
    [file.groups, excludedCurrencies],
  );

  const exceedsPlan = (quota: 'groups' | 'expenses', count: number) =>
    !plan.pro && count > 0 && !fitsFreePlan(quota, plan[quota], count);
  const exceedsGroupLimit = exceedsPlan('groups', selection.groups.length);
  const exceedsExpenseLimit = exceedsPlan('expenses', selection.expenseCount);
  const scope = exceedsExpenseLimit ? selectedScope : 'history';

  function getBlockingGate() {
    if (exceedsGroupLimit) return 'groups';
    return exceedsExpenseLimit && scope === 'history' ? 'expenses' : null;
  }

  function getMissingInput() {
    if (groupFields.nameError) return 'name';
    if (summary.ambiguousDate && !options.dateOrder) return 'dateOrder';
    if (selection.groups.length === 0 || (summary.isCurrencyAssumed && !options.currency)) return 'currency';
    return selfIndex === null ? 'self' : null;
  }

  function toggleCurrency(currency: string) {
    setExcludedCurrencies((codes) =>
      codes.includes(currency) ? codes.filter((code) => code !== currency) : [...codes, currency],
    );
  }

  /** Returns one request per selected currency, or null if an input is missing. */
  function buildRequests(): ImportRequest[] | null {
    const fields = groupFields.validateFields();
    if (!fields || selfIndex === null || getMissingInput()) return null;
    const hasSeveralGroups = selection.groups.length > 1;
    return selection.groups.map((group) =>
      buildImportRequest(group, {
        importId: `${file.id}_${group.currency}`,
        entriesVersion: [selfIndex, scope, options.dateOrder].join(),
        name: appendSuffix(fields.name, hasSeveralGroups ? ` (${group.currency})` : '', LIMITS.groupName),
        icon: fields.icon,
        timeZone: clock.timeZone(),
        selfIndex,
        scope,
        today,
      }),
    );
  }

  return {
    groupFields,
    selection,
    selfIndex,
    scope,
    exceedsGroupLimit,
    exceedsExpenseLimit,
    blockingGate: getBlockingGate(),
    missingInput: getMissingInput(),
    setSelfIndex,
    setScope,
    toggleCurrency,
    buildRequests,
  } as const;
}
