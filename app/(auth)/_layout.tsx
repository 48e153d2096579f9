export { AuthNavigator as default } from '@/components/auth/AuthNavigator';
