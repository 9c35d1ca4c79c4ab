export { AppShell as default } from '@/components/shell/app-shell';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

export const unstable_settings = { anchor: 'index' };
