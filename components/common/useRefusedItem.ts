import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { OutboxItem } from '@/lib/outbox/item';
import { useSession } from '@/lib/session/hooks';

/** Returns the outbox item that the route's `fix` parameter names, as it was when the screen mounted. */
export function useRefusedItem(): OutboxItem | undefined {
  const { fix } = useLocalSearchParams<{ fix?: string }>();
  const { outbox } = useSession();
  const [item] = useState(() => outbox.store.getState().items.find(({ id }) => id === fix));
  return item;
}
