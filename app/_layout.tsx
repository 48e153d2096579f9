export { Crash as ErrorBoundary } from '@/components/shell/Crash';
export { RootNavigator as default } from '@/components/shell/RootNavigator';
