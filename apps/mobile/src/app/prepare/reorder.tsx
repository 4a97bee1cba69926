import { lazy, Suspense, type ReactNode } from 'react';
import { Loading } from '@/ui/message.tsx';

// Its gesture libraries would add over a third to what the web app loads at start-up.
const ReorderScreen = lazy(async () => ({
  default: (await import('@/features/prepare/reorder-screen.tsx')).ReorderScreen,
}));

export default function Reorder(): ReactNode {
  return (
    <Suspense fallback={<Loading />}>
      <ReorderScreen />
    </Suspense>
  );
}
