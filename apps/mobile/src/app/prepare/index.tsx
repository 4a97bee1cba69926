import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen.tsx';

export default function PrepareRoute(): ReactNode {
  return (
    <Screen tab title="Prepare">
      {null}
    </Screen>
  );
}
