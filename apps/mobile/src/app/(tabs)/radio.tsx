import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen.tsx';

export default function RadioRoute(): ReactNode {
  return (
    <Screen tab title="Radio">
      {null}
    </Screen>
  );
}
