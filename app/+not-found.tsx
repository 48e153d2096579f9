export { NotFoundScreen as default } from '@/components/common/Missing';
