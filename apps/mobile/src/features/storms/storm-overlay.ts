import { toPosition, type Geometry, type Position } from '@storm/core/geo/geometry';
import type { Storm, TrackPoint } from '@storm/core/storms/storm';
import { strengthOf, WIND_THRESHOLDS_KT } from '@storm/core/storms/strength';
import { nearLon } from '@storm/core/storms/track';
import { windField } from '@storm/core/storms/wind-field';
import { floorTo, HOUR } from '@storm/core/time';
import type { Colors } from '@storm/design/tokens';
import {
  geoJsonSource,
  type Expression,
  type Overlay,
  type OverlayLayer,
  type Properties,
} from '@storm/map-style/overlay';
import type { Reader } from '@storm/strings/format';
import { formatHour, stormStrength } from '@storm/strings/storm-wording';
import { useMemo } from 'react';
import { useColors } from '@/ui/theme.ts';
import { useReader } from '@/ui/wording.ts';
import { COAST_LOOKS, WIND_COLORS } from './look.ts';

type Part = 'cone' | 'wind' | 'warning' | 'watch' | 'track' | 'point' | 'centre';

interface Feature {
  geometry: Geometry;
  properties: Properties;
}

/** A hurricane's category, or the center's letters for a storm, a depression and a post-tropical system. */
function letterOf({ windKt, isPostTropical }: TrackPoint): string {
  const strength = strengthOf(windKt);
  return isPostTropical ? 'P' : (['D', 'S'][strength + 1] ?? String(strength));
}

function featuresOf(storm: Storm, reader: Reader): Feature[] {
  const { id, position, trackPoints, conePolygon, coastalAlerts } = storm;
  const part = (name: Part, geometry: Geometry | null | undefined, properties: Properties = {}): Feature[] =>
    geometry ? [{ geometry, properties: { id, part: name, ...properties } }] : [];
  const ahead = trackPoints.filter(({ time }) => time > storm.observedAt);
  const path = [position, ...ahead].map(({ lat, lon }): Position => [nearLon(lon, position.lon), lat]);
  return [
    part('cone', conePolygon),
    // The forecast gives the winds' size, and the storm has moved on since.
    ...WIND_THRESHOLDS_KT.map((kt) =>
      part('wind', windField(position, trackPoints[0]?.radiiNm[kt] ?? null), { color: WIND_COLORS[kt] }),
    ),
    ...coastalAlerts.map(({ kind, geometry }) => {
      const { color, isWatch } = COAST_LOOKS[kind];
      return part(isWatch ? 'watch' : 'warning', geometry, { color });
    }),
    part('track', ahead.length ? { type: 'LineString', coordinates: path } : null),
    ...ahead.map((point, index) =>
      part(
        'point',
        { type: 'Point', coordinates: path[index + 1]! },
        { letter: letterOf(point), label: formatHour(point.time, reader) },
      ),
    ),
    part(
      'centre',
      { type: 'Point', coordinates: toPosition(position) },
      {
        icon: storm.category ? 'hurricane' : 'tropical-storm',
        label: `${storm.name}\n${stormStrength(storm, reader.language)}`,
      },
    ),
  ].flat();
}

function byZoom(farZoom: number, far: number, nearZoom: number, near: number): Expression {
  return ['interpolate', ['linear'], ['zoom'], farZoom, far, nearZoom, near];
}

/** Close in, the storm gives way to the radar and to the warnings' own outlines. */
function layersFor({ ink, surface }: Colors): OverlayLayer[] {
  const of = (part: Part, suffix = '') =>
    ({
      id: `storms-${part}${suffix}`,
      source: 'storms',
      filter: ['==', ['get', 'part'], part],
    }) satisfies Partial<OverlayLayer>;
  // The center joins points on the coast with straight lines, which cut across bays.
  const coastOpacity = byZoom(6, 1, 6.8, 0);
  const lettering = { 'text-color': ink, 'text-halo-color': surface, 'text-halo-width': 1.5 };
  return [
    {
      ...of('cone'),
      level: 'ground',
      type: 'fill',
      paint: { 'fill-color': ink, 'fill-opacity': byZoom(5.5, 0.08, 8, 0) },
    },
    {
      ...of('wind'),
      level: 'ground',
      type: 'fill',
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': byZoom(5.5, 0.28, 6.3, 0) },
    },
    {
      ...of('wind', '-edge'),
      level: 'lines',
      type: 'line',
      paint: { 'line-color': ['get', 'color'], 'line-width': 1, 'line-opacity': byZoom(5.5, 1, 7, 0.5) },
    },
    {
      ...of('cone', '-edge'),
      level: 'lines',
      type: 'line',
      paint: { 'line-color': ink, 'line-width': 1.5, 'line-opacity': 0.75 },
    },
    // A coast can have a watch and a warning at once, so the watch is wider and lies beneath.
    {
      ...of('watch'),
      level: 'lines',
      type: 'line',
      paint: {
        'line-color': ['get', 'color'],
        'line-width': 8,
        'line-dasharray': [1, 0.5],
        'line-opacity': coastOpacity,
      },
    },
    {
      ...of('warning'),
      level: 'lines',
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': 4, 'line-opacity': coastOpacity },
    },
    { ...of('track'), level: 'lines', type: 'line', paint: { 'line-color': ink, 'line-width': 2 } },
    {
      ...of('point'),
      level: 'marks',
      pressable: true,
      type: 'circle',
      paint: {
        'circle-radius': 9,
        'circle-color': ink,
        'circle-stroke-color': surface,
        'circle-stroke-width': 1.5,
      },
    },
    {
      ...of('point', '-time'),
      level: 'marks',
      type: 'symbol',
      layout: {
        'text-field': ['get', 'label'],
        'text-size': 12,
        'text-anchor': 'top-left',
        'text-offset': [0.7, 0.7],
      },
      paint: lettering,
    },
    {
      ...of('point', '-letter'),
      level: 'marks',
      type: 'symbol',
      layout: { 'text-field': ['get', 'letter'], 'text-size': 12, 'text-allow-overlap': true },
      paint: { 'text-color': surface },
    },
    {
      ...of('centre'),
      level: 'marks',
      pressable: true,
      type: 'symbol',
      layout: {
        'icon-image': ['get', 'icon'],
        'icon-size': byZoom(5.5, 1.5, 7, 0.9),
        'icon-allow-overlap': true,
        'text-field': ['get', 'label'],
        'text-size': 13,
        'text-anchor': 'top',
        'text-offset': [0, 1.5],
        'text-max-width': 14,
        'text-optional': true,
      },
      paint: { ...lettering, 'icon-color': ink, 'icon-halo-color': surface, 'icon-halo-width': 2 },
    },
  ];
}

/** Cones, tracks, wind fields and coastal watches and warnings. */
export function useOverlayOf(storms: readonly Storm[] | undefined): Overlay {
  const colors = useColors();
  const { language, now } = useReader();
  const hour = floorTo(now, HOUR);
  return useMemo(() => {
    const features = (storms ?? []).flatMap((storm) => featuresOf(storm, { language, now: hour }));
    return { sources: { storms: geoJsonSource(features) }, layers: layersFor(colors) };
  }, [storms, colors, language, hour]);
}
