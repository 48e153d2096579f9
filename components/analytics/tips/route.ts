import { router, useLocalSearchParams } from 'expo-router';
import { useFormat } from '@/components/ui/useFormat';
import type { Scope, ScopeSelection } from '@/core/analytics/scope';
import type { Tip } from '@/core/analytics/tips/types';
import { isDay, monthOf, type Month } from '@/core/days/day';

type TipParams = Partial<Record<'tipId' | 'month' | 'groupId' | 'currency' | 'basis', string>>;

/** The route carries the tip's inputs, so that its screen recomputes the tip after an entry is edited. */
export function openTip(tip: Tip, { selectedLedger, currency, basis }: Scope, month: Month): void {
  const params: TipParams = { tipId: tip.id, month, groupId: selectedLedger?.group.id, currency, basis };
  router.push({ pathname: '/insight', params });
}

/** Parses the parameters that `openTip` sets. An invalid `month` or `basis` falls back to its default. */
export function useTipParams() {
  const { today } = useFormat();
  const { tipId, month = '', groupId, currency, basis } = useLocalSearchParams<TipParams>();
  const selection: ScopeSelection = { groupId, currency, basis: basis === 'share' ? 'share' : 'group' };
  return { tipId, selection, month: isDay(`${month}-01`) ? month : monthOf(today) };
}
