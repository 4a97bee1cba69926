import { distanceKm, type LatLon } from '@storm/core/geo/point';
import type { Storm } from '@storm/core/storms/storm';
import { useStorms } from '@/features/storms/storms.ts';

export function useNearestStorm(place: LatLon): Storm | undefined {
  const storms = useStorms().data?.storms.filter(({ basin }) => basin === 'atlantic');
  return storms?.sort((a, b) => distanceKm(place, a.position) - distanceKm(place, b.position))[0];
}
