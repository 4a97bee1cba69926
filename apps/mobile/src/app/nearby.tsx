export { NearbyScreen as default } from '@/features/nearby/nearby-screen.tsx';
