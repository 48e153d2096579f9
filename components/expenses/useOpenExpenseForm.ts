import { router } from 'expo-router';
import { usePlanGate } from '@/components/common/useOutcome';

/** Returns a function that opens the form for a new expense, or the Paywall at the free plan's monthly limit. */
export function useOpenExpenseForm(groupId: string) {
  const checkPlan = usePlanGate();
  return (params: { copy?: string } = {}) => {
    if (checkPlan('expenses')) router.push({ pathname: `/groups/${groupId}/expenses/new`, params });
  };
}
