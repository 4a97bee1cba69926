export { TropicsScreen as default } from '@/features/storms/tropics-screen.tsx';
