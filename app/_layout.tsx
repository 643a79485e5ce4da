export { RootStack as default } from '@/features/navigation/RootStack';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/problemScreens';

export const unstable_settings = { anchor: '(tabs)' };
