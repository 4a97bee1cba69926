import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen.tsx';

export default function AlertsRoute(): ReactNode {
  return (
    <Screen tab title="Alerts">
      {null}
    </Screen>
  );
}
