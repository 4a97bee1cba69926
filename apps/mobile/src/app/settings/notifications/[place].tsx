export { PlaceNotificationsScreen as default } from '@/features/notifications/place-screen.tsx';
