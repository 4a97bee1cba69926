export { AlertScreen as default } from '@/features/alert-detail/alert-screen.tsx';
