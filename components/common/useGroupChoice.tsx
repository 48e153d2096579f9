import { useState } from 'react';
import type { Ledger } from '@/lib/sync/ledger';
import { GroupSheet } from './pickers';

/** Asks which group an action applies to, unless `ledgers` has exactly one. Render `groupSheet`. */
export function useGroupChoice(ledgers: readonly Ledger[]) {
  const [request, setRequest] = useState<{ onSelect(groupId: string): void } | null>(null);

  function chooseGroup(onSelect: (groupId: string) => void) {
    const [firstLedger] = ledgers;
    if (firstLedger && ledgers.length === 1) onSelect(firstLedger.group.id);
    else setRequest({ onSelect });
  }

  return {
    chooseGroup,
    groupSheet: request && <GroupSheet onSelect={request.onSelect} onClose={() => setRequest(null)} />,
  };
}
