export { PrepareScreen as default } from '@/features/prepare/prepare-screen.tsx';
