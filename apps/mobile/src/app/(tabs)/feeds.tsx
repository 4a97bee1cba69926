import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen.tsx';

export default function FeedsRoute(): ReactNode {
  return (
    <Screen tab title="Feeds">
      {null}
    </Screen>
  );
}
