import type { ReactNode } from 'react';
import { AlertScreen } from '@/features/alert-detail/alert-screen.tsx';
import { later } from '@/shell/later.tsx';

// A warning's text is in the first download, since the signal may be gone before the rest arrives.
const RadarMap = later('AlertRadar');

export default function AlertRoute(): ReactNode {
  return <AlertScreen RadarMap={RadarMap} />;
}
