import { Conditions } from '@storm/core/conditions';
import { distanceKm, LatLon, roundPoint } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { HOUR, MINUTE } from '@storm/core/time';
import { pointQuery } from '@/data/api.ts';
import { useNow } from '@/data/clock.ts';
import { useServerData } from '@/data/server-data.ts';

/** In a storm, an older wind would mislead more than none. */
const SHOWN_FOR_MS = 2 * HOUR;
/** So would one from where a GPS place has since driven this far from. */
const SHOWN_WITHIN_KM = 15;
/** For a report that cannot be renewed. */
const KEPT_FOR_MS = 30 * MINUTE;

/** A place's temperature and wind. Undefined when there is no recent report. Either value can be null. */
export function useConditions(place: SavedLocation | undefined): Conditions | undefined {
  const { data, freshness } = useServerData(
    {
      path: `/conditions?${place && pointQuery(place)}`,
      // A place that moves keeps one slot, and the copy keeps the point that it was asked for.
      schema: Conditions.extend({ asked: LatLon.nullable().default(place ? roundPoint(place) : null) }),
      cacheAs: `conditions ${place?.id}`,
      refreshMs: 5 * MINUTE,
    },
    { enabled: !!place },
  );
  const now = useNow();
  if (!place || !data?.asked || distanceKm(data.asked, place) > SHOWN_WITHIN_KM) return undefined;
  if (freshness.state !== 'fresh' && now - Date.parse(freshness.checkedAt ?? '') > KEPT_FOR_MS)
    return undefined;
  return data.observedAt && now - Date.parse(data.observedAt) < SHOWN_FOR_MS ? data : undefined;
}
