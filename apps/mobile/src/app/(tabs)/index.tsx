export { MapScreen as default } from '@/features/map-tab/map-screen.tsx';
