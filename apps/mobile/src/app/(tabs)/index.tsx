import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen.tsx';

export default function MapRoute(): ReactNode {
  return (
    <Screen tab title="Map">
      {null}
    </Screen>
  );
}
