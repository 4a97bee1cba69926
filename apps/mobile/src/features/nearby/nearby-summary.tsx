import type { SavedLocation } from '@storm/core/places/place';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ForecastLine } from '@/features/forecast/forecast-line.tsx';

export function NearbySummary({ place }: { place: SavedLocation }): ReactNode {
  return <ForecastLine place={place} onPress={() => router.push('/nearby')} />;
}
