export { PinScreen as default } from '@/features/places/pin-screen.tsx';
