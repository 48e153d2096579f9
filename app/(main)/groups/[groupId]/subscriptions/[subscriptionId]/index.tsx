import { createSubscriptionRoute } from '@/components/subscriptions/createSubscriptionRoute';
import { SubscriptionScreen } from '@/components/subscriptions/detail/SubscriptionScreen';

export default createSubscriptionRoute(SubscriptionScreen);
