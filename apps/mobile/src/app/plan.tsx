export { PlanScreen as default } from '@/features/family/plan-screen.tsx';
