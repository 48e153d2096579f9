import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { isGroupCommand, type GroupCommand } from '@/core/ledger/commands';
import { useSession } from '@/lib/session/hooks';

/** Returns the outbox item that the `fix` search parameter names, as it was when the screen mounted. */
export function useRefusedCommand(): { itemId: string; command: GroupCommand } | undefined {
  const { fix } = useLocalSearchParams<{ fix?: string }>();
  const { outbox } = useSession();
  const [item] = useState(() => outbox.store.getState().items.find(({ id }) => id === fix));
  return item && isGroupCommand(item.command) ? { itemId: item.id, command: item.command } : undefined;
}
