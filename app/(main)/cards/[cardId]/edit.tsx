export { EditCardScreen as default } from '@/components/wallet/form/screens';
