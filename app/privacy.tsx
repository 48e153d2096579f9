export { PrivacyNoticeScreen as default } from '@/components/privacy/PrivacyNoticeScreen';
