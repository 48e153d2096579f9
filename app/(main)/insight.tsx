export { TipScreen as default } from '@/components/analytics/tips/TipScreen';
