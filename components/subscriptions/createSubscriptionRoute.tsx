import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { groupRoute } from '@/components/common/groupRoute';
import { Missing } from '@/components/common/Missing';
import type { Subscription } from '@/core/model/subscription';
import type { Ledger } from '@/lib/sync/ledger';

export interface SubscriptionProps {
  ledger: Ledger;
  subscription: Subscription;
}

/** Returns a route component that resolves the `groupId` and `subscriptionId` parameters for `SubscriptionScreen`. */
export function createSubscriptionRoute(SubscriptionScreen: ComponentType<SubscriptionProps>) {
  return groupRoute(function SubscriptionRoute({ ledger }) {
    const { subscriptionId } = useLocalSearchParams<{ subscriptionId: string }>();
    const subscription = ledger.subscriptions.find(({ id }) => id === subscriptionId);
    if (!subscription) return <Missing loading={!ledger.complete} />;
    return <SubscriptionScreen key={subscription.id} ledger={ledger} subscription={subscription} />;
  });
}
