export { Missing as default } from '@/components/common/Missing';
