export { KitScreen as default } from '@/features/prepare/kit-screen.tsx';
