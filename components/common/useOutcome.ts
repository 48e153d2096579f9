import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui/Toast';
import type { Gate } from '@/core/plans/plan';
import type { Refusal } from '@/core/refusal';
import type { Result } from '@/core/result';
import { useSession } from '@/lib/session/hooks';

/** It opens over the current screen, so a form underneath keeps what was typed. */
export const openPaywall = (gate?: Gate) =>
  router.push({ pathname: '/paywall', params: gate ? { gate } : {} });

/** Says whether an action succeeded. If not, it has told the person: the Paywall for a limit, a toast otherwise. */
export function useOutcome() {
  const { t } = useTranslation();
  const toast = useToast();
  return useCallback(
    <T>(result: Result<T, Refusal>): result is { ok: true; value: T } => {
      if (result.ok) return true;
      if (result.error.code === 'planLimit') openPaywall(result.error.gate);
      else toast({ text: t(`refusals.${result.error.code}`), failed: true });
      return false;
    },
    [t, toast],
  );
}

/** Says whether the plan allows one more, and opens the Paywall if not. Ask before opening a form. */
export function usePlanGate() {
  const { plan } = useSession();
  return useCallback(
    (gate: Gate): boolean => {
      const allowed = plan.allows(gate);
      if (!allowed) openPaywall(gate);
      return allowed;
    },
    [plan],
  );
}
