import { distanceKm, roundPoint } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { DAY, HOUR } from '@storm/core/time';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { now, useNow } from '@/data/clock.ts';
import { hurricaneWarned, type Warned } from '@/data/weather-memory.ts';
import { useStatus, type PlaceAlerts } from '@/features/alerts/status.ts';

/** Power is often out for this long. */
const AFTERMATH_MS = 14 * DAY;
/** With the towers down, no word of a warning's end arrives. By this time the storm has passed. */
const STORM_HAS_PASSED_MS = 2 * DAY;
/** Further away, a GPS place without its warning may only have driven out of it. */
const SAME_SPOT_KM = 2;

const isWarned = ({ alerts }: PlaceAlerts): boolean =>
  alerts.some(({ hazard, level }) => hazard === 'hurricane' && level === 'warning');

function warnedNow(place: SavedLocation, before: Warned | undefined): Warned {
  const latest = roundPoint(place);
  const isSameStorm = before && now() - before.at < STORM_HAS_PASSED_MS;
  return { at: now(), first: isSameStorm ? before.first : latest, latest };
}

export function useHurricaneMemory(): void {
  const { places } = useStatus();
  useEffect(() => {
    const due = places.filter(
      (each) =>
        each.freshness.state === 'fresh' &&
        isWarned(each) &&
        now() - (hurricaneWarned.get()[each.place.id]?.at ?? 0) > HOUR,
    );
    if (due.length)
      void hurricaneWarned.update((known) => ({
        ...known,
        ...Object.fromEntries(due.map(({ place }) => [place.id, warnedNow(place, known[place.id])])),
      }));
  }, [places]);
}

function isStillWarned(each: PlaceAlerts, time: number): boolean {
  return isWarned(each) && time - Date.parse(each.freshness.checkedAt ?? '') <= STORM_HAS_PASSED_MS;
}

function hasLatelyEnded(each: PlaceAlerts, warned: Warned | undefined, time: number): boolean {
  if (!warned) return false;
  const since = time - warned.at;
  const isThere = [warned.first, warned.latest].some(
    (point) => distanceKm(point, each.place) <= SAME_SPOT_KM,
  );
  const hasEnded = each.freshness.state === 'fresh' ? !isWarned(each) : since > STORM_HAS_PASSED_MS;
  return isThere && hasEnded && since < AFTERMATH_MS;
}

/** Whether a hurricane warning for one of the saved places has lately ended, and none is left for another. */
export function useIsAfterStorm(): boolean {
  const [known, time, { places }] = [useAtomValue(hurricaneWarned.atom), useNow(), useStatus()];
  return (
    !places.some((each) => isStillWarned(each, time)) &&
    places.some((each) => hasLatelyEnded(each, known[each.place.id], time))
  );
}
