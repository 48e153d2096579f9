import { groupRoute } from '@/components/common/groupRoute';
import { SubscriptionFormScreen } from '@/components/subscriptions/form/SubscriptionFormScreen';

export default groupRoute(SubscriptionFormScreen);
