import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useLedger } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { Missing } from './Missing';

/** Makes a route under `groups/[groupId]` from a screen that takes the group's ledger. */
export function groupRoute(GroupScreen: ComponentType<{ ledger: Ledger }>) {
  return function GroupRoute() {
    const { groupId } = useLocalSearchParams<{ groupId: string }>();
    const ledger = useLedger(groupId);
    return ledger ? <GroupScreen ledger={ledger} /> : <Missing />;
  };
}
