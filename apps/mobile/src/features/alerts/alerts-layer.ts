import { isOver } from '@storm/core/alerts/alert';
import { NEAR_FLORIDA, ShapesReply, type AlertShape, type ShapeScope } from '@storm/core/alerts/status';
import { boundsOf } from '@storm/core/geo/geometry';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import type { Camera } from '@storm/map-style/camera';
import { alertMark, alertOverlay, isStormBased, middleOf } from '@storm/map-style/layers/alerts';
import { NO_OVERLAY, type Overlay, type Properties } from '@storm/map-style/overlay';
import { eventName } from '@storm/strings/alert-events';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { language, lowData } from '@/data/preferences.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { selectOnMap, useMapSelection } from '@/features/map-state/selection.ts';
import { useTimeShown } from '@/features/map-state/time-shown.ts';
import { useScheme } from '@/ui/theme.ts';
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

/** The areas in effect, most urgent first. With a time `ahead`, only those that last until then. */
export function useShapes(scope: ShapeScope, wanted = true, ahead = 0): AlertShape[] {
  const all = useShapesReply(scope, wanted)?.data?.shapes ?? NO_SHAPES;
  const time = Math.max(useNow(), ahead);
  // The map gets new data only when a shape runs out, and not at every tick of the clock.
  const lastEnded = all.reduce(
    (last, shape) => (isOver(shape, time) ? Math.max(last, Date.parse(shape.expires)) : last),
    0,
  );
  return useMemo(() => all.filter((shape) => !isOver(shape, lastEnded)), [all, lastEnded]);
}

/** The most urgent of those under a finger. Where two of a kind overlap, the one whose middle is nearer. */
function pressedOf(shapes: AlertShape[], hits: Properties[], point: LatLon): AlertShape | undefined {
  const pressed = shapes.filter(({ id }) => hits.some((hit) => hit.id === id));
  const [worst] = pressed;
  const away = ({ geometry }: AlertShape): number => distanceKm(point, middleOf(boundsOf(geometry)));
  return pressed
    .filter((shape) => shape.event === worst?.event && shape.level === worst.level)
    .sort((a, b) => away(a) - away(b))[0];
}

function holdOf(shape: AlertShape | undefined): 'firm' | 'loose' | undefined {
  if (!shape || shape.level === 'watch' || shape.level === 'advisory') return undefined;
  return isStormBased(shape) ? 'firm' : 'loose';
}

/** The warnings, and the mark on the chosen one. Other states load only once the `camera` looks at them. */
export function useAlertsOverlays(camera: Camera | undefined): Overlay[] {
  const shown = useLayerShown('warnings');
  const scope = scopeAround(camera?.centre, camera?.zoom);
  const shapes = useShapes(scope, shown, useTimeShown());
  const [scheme, chosen, selection] = [useScheme(), useAtomValue(language.atom), useMapSelection()];
  const markedKey = selection?.kind === 'alert' ? selection.id : undefined;
  const areas = useMemo(
    (): Overlay => ({
      ...alertOverlay(shapes, scheme, chosen),
      holdOf: (hit) => holdOf(shapes.find(({ id }) => id === hit.id)),
      nameOf(hits, point) {
        const shape = pressedOf(shapes, hits, point);
        return shape && eventName(shape, chosen);
      },
      onPress(hits, { lat, lon }) {
        const shape = pressedOf(shapes, hits, { lat, lon });
        if (!shape) return;
        selectOnMap({
          kind: 'alert',
          id: shape.eventKey,
          properties: { messageId: shape.id, lat, lon, scope },
        });
      },
    }),
    [shapes, scheme, chosen, scope],
  );
  const mark = useMemo(() => {
    const marked = shapes.filter(({ eventKey }) => eventKey === markedKey);
    return marked.length ? alertMark(marked, scheme) : NO_OVERLAY;
  }, [shapes, markedKey, scheme]);
  return shown ? [areas, mark] : [];
}
