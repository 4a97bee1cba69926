export { DriveScreen as default } from '@/features/evacuation/drive/drive-screen.tsx';
