import { lazy } from 'react';

// Its gesture libraries would add half to what the web app loads at start-up.
export default lazy(async () => ({
  default: (await import('@/features/prepare/reorder-screen.tsx')).ReorderScreen,
}));
