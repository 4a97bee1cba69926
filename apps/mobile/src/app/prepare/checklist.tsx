export { ChecklistScreen as default } from '@/features/prepare/checklist-screen.tsx';
