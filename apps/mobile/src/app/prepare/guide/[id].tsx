export { ArticleScreen as default } from '@/features/prepare/article-screen.tsx';
