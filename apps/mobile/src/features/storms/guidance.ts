// What changes a few times a day, and so is asked for seldom.
import { distanceKm, LatLon, roundPoint } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import type { WindBands } from '@storm/core/storms/impact';
import { isCurrentCycle, ModelsReply } from '@storm/core/storms/models';
import { outlookAnswer, type OutlookAnswer } from '@storm/core/storms/outlook-answer';
import type { Storm } from '@storm/core/storms/storm';
import { TropicsReply } from '@storm/core/storms/tropics';
import { WindBandsReply } from '@storm/core/storms/wind-bands';
import { floorTo, MINUTE } from '@storm/core/time';
import { useMemo } from 'react';
import { pointQuery } from '@/data/api.ts';
import { useNow } from '@/data/clock.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { useStorms } from './storms.ts';

const SELDOM = { refreshMs: 30 * MINUTE, seldomChanges: true, isEveryday: true } as const;
const TROPICS_QUERY = { path: '/tropics', schema: TropicsReply, ...SELDOM };
const MODELS_QUERY = { path: '/storms/models', schema: ModelsReply, ...SELDOM };

/** Coarse, so that the map is not sent the same shapes again at each tick. */
const useCoarseNow = (): number => floorTo(useNow(), 10 * MINUTE);

export function useOutlook({ enabled = true } = {}): {
  answer: OutlookAnswer;
  tropics: ServerData<TropicsReply>;
} {
  const tropics = useServerData(TROPICS_QUERY, { enabled });
  const storms = useStorms({ enabled });
  const now = useCoarseNow();
  const answer = useMemo(
    () =>
      outlookAnswer(
        tropics.data && { ...tropics.data, freshness: tropics.freshness },
        storms.data && { outlook: storms.data.outlook, freshness: storms.freshness },
        now,
      ),
    [tropics.data, tropics.freshness, storms.data, storms.freshness, now],
  );
  return { answer, tropics };
}

/** The current model runs for these storms. Nothing is asked for or given while the layer is off. */
export function useModels(storms: readonly Storm[] | undefined): {
  cycles: ModelsReply['storms'];
  loading: boolean;
} {
  const enabled = useLayerShown('modelTracks') && !!storms?.some(({ basin }) => basin === 'atlantic');
  const { data, loading } = useServerData(MODELS_QUERY, { enabled });
  const now = useCoarseNow();
  const cycles = useMemo(
    () =>
      ((enabled && data?.storms) || []).filter(
        (cycle) => isCurrentCycle(cycle, now) && storms?.some(({ id }) => id === cycle.stormId),
      ),
    [enabled, data, storms, now],
  );
  return { cycles, loading };
}

/** The GPS place keeps one saved copy as it moves, which holds for about one square of the center's map. */
const SAME_BANDS_KM = 5;

/** The storm's wind chances at the place itself. Undefined is unknown. */
export function useWindBands(storm: Storm, place: SavedLocation): WindBands | undefined {
  const query = {
    path: `/storms/chances?${pointQuery(place)}`,
    schema: WindBandsReply.extend({ asked: LatLon.default(roundPoint(place)) }),
    cacheAs: `wind bands ${place.id}`,
    refreshMs: 5 * MINUTE,
  };
  const { data } = useServerData(query, { enabled: storm.basin === 'atlantic' });
  if (!data || distanceKm(data.asked, place) > SAME_BANDS_KM) return undefined;
  return data.storms.find(({ stormId }) => stormId === storm.id)?.bands;
}
