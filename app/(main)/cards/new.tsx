export { NewCardScreen as default } from '@/components/wallet/form/screens';
