export { ReachScreen as default } from '@/features/notifications/reach-screen.tsx';
