export { EvacuationScreen as default } from '@/features/evacuation/evacuation-screen.tsx';
