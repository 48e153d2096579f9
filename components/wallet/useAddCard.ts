import { router } from 'expo-router';
import { usePlanGate } from '@/components/common/useOutcome';

/** Returns functions that open the scanner or the form, or the Paywall at the plan's limit. `groupId` preselects sharing. */
export function useAddCard(groupId?: string) {
  const checkPlan = usePlanGate();

  function openRoute(pathname: '/cards/scan' | '/cards/new') {
    if (checkPlan('cards')) router.push({ pathname, params: groupId ? { groupId } : {} });
  }

  return { openScanner: () => openRoute('/cards/scan'), openForm: () => openRoute('/cards/new') };
}
