import type { DeskMap, PhoneCounts } from '@storm/core/console/desk-map';
import { floorTo, MINUTE, SECOND } from '@storm/core/time';
import type { Reader } from '@storm/strings/format';
import { useMemo } from 'react';
import { useNow, usePolled } from '../../data/queries.ts';
import { useScheme } from '../../ui/theme.ts';
import { useClosuresLayer, useGaugesLayer, useOrdersLayer, useSheltersLayer } from './ground-layers.ts';
import type { Layer } from './layer.ts';
import { useArrivalLayer, useConesLayer, useWarningsLayer } from './weather-layers.ts';

/** All that the desk's map holds, in the order of its list. A new layer is a hook that returns a `Layer`. */
export function useLayers(): { layers: Layer[]; phones: PhoneCounts | undefined } {
  const query = usePolled<DeskMap>('/console/api/map', 5 * SECOND);
  const scheme = useScheme();
  const now = floorTo(useNow(), MINUTE);
  const reader = useMemo((): Reader => ({ language: 'en', now }), [now]);
  return {
    layers: [
      useWarningsLayer(query.data?.alertCounties, scheme, reader),
      useOrdersLayer(query, scheme),
      useConesLayer(scheme, reader),
      useArrivalLayer(scheme, reader),
      useSheltersLayer(scheme, reader),
      useClosuresLayer(query.data?.closedRoutes, scheme, reader),
      useGaugesLayer(scheme, reader),
    ],
    phones: query.data?.phones ?? undefined,
  };
}
