export { Shell as default } from '@/shell/shell.tsx';
export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen.tsx';
