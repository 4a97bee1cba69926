export { AlertsScreen as default } from '@/features/alerts-tab/alerts-screen.tsx';
