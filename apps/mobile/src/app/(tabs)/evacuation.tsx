import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen.tsx';

export default function EvacuationRoute(): ReactNode {
  return (
    <Screen tab title="Evacuation">
      {null}
    </Screen>
  );
}
