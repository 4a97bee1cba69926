export { SplitView as default } from '@/features/alert-detail/split-view.tsx';
