import { useLocalSearchParams } from 'expo-router';
import type { OutboxItem } from '@/lib/outbox/item';
import { useOutbox } from '@/lib/session/hooks';
import { useFirstDefined } from './useFirstDefined';

/** Returns the refused outbox item that the route's `fix` parameter names. */
export function useRefusedItem(): OutboxItem | undefined {
  const { fix } = useLocalSearchParams<{ fix?: string }>();
  return useFirstDefined(useOutbox().find(({ id, refusal }) => id === fix && refusal !== null));
}
