export { AddPlaceScreen as default } from '@/features/places/add-place-screen.tsx';
