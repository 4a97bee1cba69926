import { isOver } from '@storm/core/alerts/alert';
import { NEAR_FLORIDA, ShapesReply, type AlertShape, type ShapeScope } from '@storm/core/alerts/status';
import type { LatLon } from '@storm/core/geo/point';
import type { Camera } from '@storm/map-style/camera';
import { NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { language, lowData } from '@/data/preferences.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { selectOnMap } from '@/features/map-state/selection.ts';
import { useScheme } from '@/ui/theme.ts';
import { alertOverlay } from './alert-overlay.ts';
import { ALERTS_REFRESH_MS } from './status.ts';

const NO_SHAPES: AlertShape[] = [];
/** At this zoom or closer, a screen reaches about this many degrees from its middle. */
const [CLOSE_ZOOM, REACH_DEGREES] = [4.5, 4];

export function scopeAround(centre: LatLon | undefined, zoom = CLOSE_ZOOM): ShapeScope {
  if (!centre) return 'florida';
  const [west, south, east, north] = NEAR_FLORIDA;
  const room = Math.min(centre.lon - west, east - centre.lon, centre.lat - south, north - centre.lat);
  return zoom >= CLOSE_ZOOM && room >= REACH_DEGREES ? 'florida' : 'nation';
}

/** Low-data mode fetches none. */
export function useShapesReply(scope: ShapeScope, wanted: boolean): ServerData<ShapesReply> | undefined {
  const enabled = !useAtomValue(lowData.atom) && wanted;
  const reply = useServerData(
    {
      path: `/alerts/shapes?scope=${scope}`,
      schema: ShapesReply,
      refreshMs: ALERTS_REFRESH_MS,
      cacheAs: '/alerts/shapes',
    },
    { enabled },
  );
  return enabled ? reply : undefined;
}

/** The areas in effect, most urgent first. */
export function useShapes(scope: ShapeScope, wanted = true): AlertShape[] {
  const all = useShapesReply(scope, wanted)?.data?.shapes ?? NO_SHAPES;
  const now = useNow();
  // The map gets new data only when a shape runs out, and not at every tick of the clock.
  const lastEnded = all.reduce(
    (last, shape) => (isOver(shape, now) ? Math.max(last, Date.parse(shape.expires)) : last),
    0,
  );
  return useMemo(() => all.filter((shape) => !isOver(shape, lastEnded)), [all, lastEnded]);
}

/** The map's warnings layer. `camera` is where the map now is, so that other states load only when looked at. */
export function useAlertsOverlay(camera?: Camera): Overlay {
  const shown = useLayerShown('warnings');
  const scope = scopeAround(camera?.centre, camera?.zoom);
  const shapes = useShapes(scope, shown);
  const [scheme, chosen] = [useScheme(), useAtomValue(language.atom)];
  const overlay = useMemo(() => alertOverlay(shapes, scheme, chosen), [shapes, scheme, chosen]);
  return useMemo((): Overlay => {
    if (!shown) return NO_OVERLAY;
    return {
      ...overlay,
      onPress: ([hit], { lat, lon }) =>
        selectOnMap({
          kind: 'alert',
          id: String(hit!.eventKey),
          properties: { messageId: hit!.id!, lat, lon, scope },
        }),
    };
  }, [shown, overlay, scope]);
}
