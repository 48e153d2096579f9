import { useRefusedItem } from '@/components/common/useRefusedItem';
import { isGroupCommand, type GroupCommand } from '@/core/ledger/commands';

/** Returns the route's refused outbox item if it holds a group command. */
export function useRefusedCommand(): { itemId: string; command: GroupCommand } | undefined {
  const item = useRefusedItem();
  return item && isGroupCommand(item.command) ? { itemId: item.id, command: item.command } : undefined;
}
