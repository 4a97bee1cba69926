import type { ReactNode } from 'react';
import { MapScreen, type MapParts } from '@/features/map-tab/map-screen.tsx';
import { later } from '@/shell/later.tsx';

const PARTS: MapParts = {
  WeatherMap: later('WeatherMap'),
  UncheckedLayers: later('UncheckedLayers', null),
  SheetContent: later('SheetContent'),
};

export default function MapTab(): ReactNode {
  return <MapScreen {...PARTS} />;
}
