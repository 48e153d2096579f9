export { SubscriptionsScreen as default } from '@/components/subscriptions/list/SubscriptionsScreen';
