export { CardDisplayScreen as default } from '@/components/wallet/display/CardDisplayScreen';
