export { ScanCardScreen as default } from '@/components/wallet/form/screens';
