// What changes a few times a day, and so is asked for seldom.
import { isCurrentCycle, ModelsReply } from '@storm/core/storms/models';
import { outlookAnswer, type OutlookAnswer } from '@storm/core/storms/outlook-answer';
import type { Storm } from '@storm/core/storms/storm';
import { TropicsReply } from '@storm/core/storms/tropics';
import { floorTo, MINUTE } from '@storm/core/time';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { useStorms } from './storms.ts';

const SELDOM = { refreshMs: 30 * MINUTE, seldomChanges: true } as const;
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
