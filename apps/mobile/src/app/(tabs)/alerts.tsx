import type { ReactNode } from 'react';
import { AlertsScreen, type AlertsParts } from '@/features/alerts-tab/alerts-screen.tsx';
import { later } from '@/shell/later.tsx';

const PARTS: AlertsParts = {
  TropicsSection: later('TropicsSection', null),
  WeatherAround: later('WeatherAround'),
};

export default function AlertsTab(): ReactNode {
  return <AlertsScreen {...PARTS} />;
}
