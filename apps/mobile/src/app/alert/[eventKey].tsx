export { SplitView as default } from '@/features/alerts/split-view.tsx';
