import { createSubscriptionRoute } from '@/components/subscriptions/createSubscriptionRoute';
import { SubscriptionFormScreen } from '@/components/subscriptions/form/SubscriptionFormScreen';

export default createSubscriptionRoute(SubscriptionFormScreen);
