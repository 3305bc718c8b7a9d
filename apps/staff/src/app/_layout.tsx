export { CrashScreen as ErrorBoundary } from '@/shell/FailureScreens';
export { RootLayout as default } from '@/shell/RootLayout';
