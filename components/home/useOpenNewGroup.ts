import { router } from 'expo-router';
import { usePlanGate } from '@/components/common/useOutcome';

/** Returns a handler that opens the new group form, or the Paywall if the plan's group limit is reached. */
export function useOpenNewGroup(): () => void {
  const checkPlan = usePlanGate();
  return () => {
    if (checkPlan('groups')) router.push('/groups/new');
  };
}
