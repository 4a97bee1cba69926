import type { WarningAlert } from '@storm/core/alerts/alert';
import { boundsAround, boundsOf, type Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { SPACE } from '@storm/design/tokens';
import { FLORIDA_BOUNDS } from '@storm/florida/counties';
import type { MapView } from '@storm/map-style/camera';
import { alertStrings } from '@storm/strings/alerts';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { alertOverlay, middleOf } from '@/features/alerts/alert-overlay.ts';
import { scopeAround, useShapes } from '@/features/alerts/alerts-layer.ts';
import { RadarCaption } from '@/features/radar/radar-caption.tsx';
import { useLatestRadarOverlay } from '@/features/radar/radar-overlay.ts';
import { EmbeddedMap } from '@/map/embedded-map.tsx';
import { useScheme } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';

/** Enough to see what is coming. */
const AROUND_KM = 40;

function viewOf(area: Area | null | undefined, point: LatLon | undefined): MapView {
  const own = area && boundsOf(area);
  const centre = point ?? (own && middleOf(own));
  const boxes = [own, centre && boundsAround(centre, AROUND_KM)].filter((box) => !!box);
  if (!boxes.length) return { bounds: FLORIDA_BOUNDS };
  const side = (index: number): number[] => boxes.map((box) => box[index]!);
  return { bounds: [Math.min(...side(0)), Math.min(...side(1)), Math.max(...side(2)), Math.max(...side(3))] };
}

interface Props {
  eventKey: string;
  name: string;
  alert: WarningAlert | null | undefined;
  point: LatLon | undefined;
}

/** The latest radar, with all of one event's area on it. */
export function AlertRadar({ eventKey, name, alert, point }: Props): ReactNode {
  const t = useStrings(alertStrings);
  const [scheme, { language }] = [useScheme(), useReader()];
  const all = useShapes(scopeAround(point));
  const area = useMemo(() => {
    // One message may be for a single zone, and drawn alone it would make the next zone look safe.
    const shapes = all.filter((shape) => shape.eventKey === eventKey);
    if (!shapes.length && alert?.geometry) shapes.push({ ...alert, geometry: alert.geometry, edge: null });
    return alertOverlay(shapes, scheme, language);
  }, [all, eventKey, alert, scheme, language]);
  const radar = useLatestRadarOverlay();
  const overlays = useMemo(() => [radar, area], [radar, area]);
  return (
    <>
      <EmbeddedMap
        label={t.radarOf(name)}
        view={viewOf(alert?.geometry, point)}
        overlays={overlays}
        style={styles.map}
      />
      <View style={styles.caption}>
        <RadarCaption />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  caption: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
});
