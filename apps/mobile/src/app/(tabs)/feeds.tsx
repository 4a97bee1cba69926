export { FeedsScreen as default } from '@/features/feeds/feeds-screen.tsx';
