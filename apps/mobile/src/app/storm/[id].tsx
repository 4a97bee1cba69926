export { StormScreen as default } from '@/features/storms/storm-screen.tsx';
