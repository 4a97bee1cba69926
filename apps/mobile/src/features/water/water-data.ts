import { UNAVAILABLE } from '@storm/core/freshness';
import { distanceKm, LatLon, roundPoint } from '@storm/core/geo/point';
import { HOUR, MINUTE } from '@storm/core/time';
import { GaugesReply, WaterReply } from '@storm/core/water/reply';
import { getDefaultStore } from 'jotai';
import { pointQuery } from '@/data/api.ts';
import { lowData } from '@/data/preferences.ts';
import { activePlaceAtom } from '@/data/saved-places.ts';
import { keepServerData, useServerData, type ServerData, type ServerQuery } from '@/data/server-data.ts';

/** As often as a tide gauge reads. */
const REFRESH_MS = 6 * MINUTE;
const KEPT_EVERY_MS = HOUR;
/** The GPS place keeps one saved copy as it moves, which holds only near where it was asked for. */
const SAME_WATER_KM = 5;

type Spot = LatLon & { id: string };
type PlaceWater = WaterReply & { asked: LatLon };

function queryFor(spot: Spot): ServerQuery<PlaceWater> {
  return {
    path: `/water?${pointQuery(spot)}`,
    schema: WaterReply.extend({ asked: LatLon.default(roundPoint(spot)) }),
    cacheAs: `water ${spot.id}`,
    refreshMs: REFRESH_MS,
    seldomChanges: true,
    isEveryday: true,
    isSettled: ({ isCovered }) => !isCovered,
  };
}

export function useWater(spot: Spot, { isKept = true } = {}): ServerData<WaterReply> {
  const water = useServerData({ ...queryFor(spot), ...(!isKept && { cacheAs: false }) });
  if (!water.data || distanceKm(water.data.asked, spot) <= SAME_WATER_KM) return water;
  return { ...water, data: undefined, freshness: UNAVAILABLE, loading: !water.unanswered };
}

export function useGauges(enabled: boolean): ServerData<GaugesReply> {
  return useServerData(
    {
      path: '/water/gauges',
      schema: GaugesReply,
      refreshMs: REFRESH_MS,
      seldomChanges: true,
      isEveryday: true,
    },
    { enabled },
  );
}

/** Renews the active place's copy without a screen, so that its tide table is there when the towers are not. */
export async function keepWater(): Promise<void> {
  const place = getDefaultStore().get(activePlaceAtom);
  if (place && !lowData.get()) await keepServerData({ ...queryFor(place), refreshMs: KEPT_EVERY_MS });
}
