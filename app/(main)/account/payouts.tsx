export { PayoutFormScreen as default } from '@/components/payouts/PayoutFormScreen';
