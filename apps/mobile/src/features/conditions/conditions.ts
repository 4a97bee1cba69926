import { Conditions } from '@storm/core/conditions';
import type { LatLon } from '@storm/core/geo/point';
import { HOUR, MINUTE } from '@storm/core/time';
import { pointQuery } from '@/data/api.ts';
import { useNow } from '@/data/clock.ts';
import { useServerData } from '@/data/server-data.ts';

/** In a storm, an older wind would mislead more than none. */
const SHOWN_FOR_MS = 2 * HOUR;

/** A place's temperature and wind. Undefined when there is no recent report. Either value can be null. */
export function useConditions(place: LatLon | undefined): Conditions | undefined {
  const { data } = useServerData(
    { path: `/conditions?${place && pointQuery(place)}`, schema: Conditions, refreshMs: 5 * MINUTE },
    { enabled: !!place },
  );
  const now = useNow();
  return data?.observedAt && now - Date.parse(data.observedAt) < SHOWN_FOR_MS ? data : undefined;
}
