import { Redirect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { selectOnMap } from '@/features/map-state/selection.ts';

/** The address of the forecast: the Map, with its sheet pulled up. */
export function ForecastLink(): ReactNode {
  useEffect(() => selectOnMap({ kind: 'forecast' }), []);
  return <Redirect href="/" />;
}
