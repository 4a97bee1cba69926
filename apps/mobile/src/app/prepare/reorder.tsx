export { ReorderScreen as default } from '@/features/prepare/reorder-screen.tsx';
