export { PushLinkScreen as default } from '@/features/notifications/push-link-screen.tsx';
