export { NearbyScreen as default } from '@/features/nowcast/nearby-screen.tsx';
