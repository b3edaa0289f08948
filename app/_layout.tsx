export { RootLayout as default } from '@/features/shell/RootLayout';
export { RecoveryScreen as ErrorBoundary } from '@/features/shell/RecoveryScreen';
