import type { AlertShape } from '@storm/core/alerts/status';
import { boundsAround, type Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { SPACE } from '@storm/design/tokens';
import { FLORIDA_BOUNDS } from '@storm/florida/counties';
import { alertOverlay } from '@storm/map-style/layers/alerts';
import { alertStrings } from '@storm/strings/alerts';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { scopeAround, useShapes } from '@/features/alerts/alerts-layer.ts';
import { EmbeddedMap } from '@/map/embedded-map.tsx';
import { useColors, useScheme } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { RadarCaption } from './radar-caption.tsx';
import { useLatestRadarOverlay } from './radar-overlay.ts';

export interface RadarWithAlertsProps {
  label: string;
  shapes: readonly AlertShape[];
  /** All of these are in view. Without any, Florida is. */
  boxes: Bounds[];
}

function boundsOfAll(boxes: Bounds[]): Bounds {
  if (!boxes.length) return FLORIDA_BOUNDS;
  const side = (index: number): number[] => boxes.map((box) => box[index]!);
  return [Math.min(...side(0)), Math.min(...side(1)), Math.max(...side(2)), Math.max(...side(3))];
}

/** The latest radar and its age, with alerts' areas on it, for a map within another screen. */
export function RadarWithAlerts({ label, shapes, boxes }: RadarWithAlertsProps): ReactNode {
  const [scheme, { surface }, { language }] = [useScheme(), useColors(), useReader()];
  const areas = useMemo(() => alertOverlay(shapes, scheme, language), [shapes, scheme, language]);
  const radar = useLatestRadarOverlay();
  const overlays = useMemo(() => [radar, areas], [radar, areas]);
  return (
    <>
      <EmbeddedMap
        label={label}
        view={{ bounds: boundsOfAll(boxes) }}
        overlays={overlays}
        style={styles.map}
      />
      <View style={[styles.caption, { backgroundColor: surface }]}>
        <RadarCaption />
      </View>
    </>
  );
}

/** Weather this far off can arrive within the hour or two. */
const AROUND_PLACES_KM = 120;

/** Everything in effect around some places, to stand beside a list. */
export function WeatherAround({ places }: { places: readonly LatLon[] }): ReactNode {
  return (
    <RadarWithAlerts
      label={useStrings(alertStrings).mapOfPlaces}
      shapes={useShapes(places.some((place) => scopeAround(place) === 'nation') ? 'nation' : 'florida')}
      boxes={places.map((place) => boundsAround(place, AROUND_PLACES_KM))}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  caption: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
});
