import { toPosition, type Geometry, type Position } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Language } from '@storm/core/language';
import { centreAt, courseOf } from '@storm/core/storms/course';
import type { Storm } from '@storm/core/storms/storm';
import { WIND_THRESHOLD_MPH, WIND_THRESHOLDS_KT } from '@storm/core/storms/strength';
import { nearLon } from '@storm/core/storms/track';
import { windField } from '@storm/core/storms/wind-field';
import { floorTo, HOUR } from '@storm/core/time';
import type { Colors } from '@storm/design/tokens';
import type { Reader } from '@storm/strings/format';
import { formatHour, stormStrength } from '@storm/strings/storm-wording';
import { useMemo } from 'react';
import {
  geoJsonSource,
  type Expression,
  type Overlay,
  type OverlayLayer,
  type Properties,
} from '../overlay.ts';
import { COAST_LOOKS, markOf, plateOfWind, WIND_COLORS } from './storm-look.ts';

type Part = 'cone' | 'wind' | 'warning' | 'watch' | 'past' | 'past-point' | 'track' | 'point' | 'centre';

interface Feature {
  geometry: Geometry;
  properties: Properties;
}

const partsOf =
  ({ id }: Storm) =>
  (name: Part, geometry: Geometry | null | undefined, properties: Properties = {}): Feature[] =>
    geometry ? [{ geometry, properties: { id, part: name, ...properties } }] : [];

function colorOfPast(windMph: number | null): string {
  const kt = WIND_THRESHOLDS_KT.filter((each) => WIND_THRESHOLD_MPH[each] <= (windMph ?? 0)).at(-1);
  return plateOfWind(kt ?? 0).face;
}

/** What stays put while the map's time moves. */
function tracksOf(storm: Storm, reader: Reader): Feature[] {
  const { position, observedAt, pastTrack, trackPoints, conePolygon, coastalAlerts } = storm;
  const part = partsOf(storm);
  const at = ({ lat, lon }: LatLon): Position => [nearLon(lon, position.lon), lat];
  const lineThrough = (points: LatLon[]): Geometry | null =>
    points.length > 1 ? { type: 'LineString', coordinates: points.map(at) } : null;
  const behind = pastTrack.filter(({ time }) => time < observedAt);
  const ahead = trackPoints.filter(({ time }) => time > observedAt);
  return [
    part('cone', conePolygon),
    ...coastalAlerts.map(({ kind, geometry }) => {
      const { color, isWatch } = COAST_LOOKS[kind];
      return part(isWatch ? 'watch' : 'warning', geometry, { color });
    }),
    part('past', lineThrough([...behind, position])),
    ...behind.map((point) =>
      part('past-point', { type: 'Point', coordinates: at(point) }, { color: colorOfPast(point.windMph) }),
    ),
    part('track', lineThrough([position, ...ahead])),
    ...ahead.map((point) =>
      part(
        'point',
        { type: 'Point', coordinates: at(point) },
        { letter: markOf(point), label: formatHour(point.time, reader) },
      ),
    ),
  ].flat();
}

/** The symbol and its winds, at `time` or else as last reported. The forecast's start gives the winds' size. */
function bodyOf(storm: Storm, time: number | undefined, language: Language): Feature[] {
  const part = partsOf(storm);
  const centre = time === undefined ? storm.position : centreAt(courseOf(storm), time);
  return [
    ...WIND_THRESHOLDS_KT.map((kt) =>
      part('wind', windField(centre, storm.trackPoints[0]?.radiiNm[kt] ?? null), { color: WIND_COLORS[kt] }),
    ),
    part(
      'centre',
      { type: 'Point', coordinates: toPosition(centre) },
      {
        icon: storm.category ? 'hurricane' : 'tropical-storm',
        name: storm.name,
        label: `${storm.name}\n${stormStrength(storm, language)}`,
      },
    ),
  ].flat();
}

function byZoom(farZoom: number, far: number, nearZoom: number, near: number): Expression {
  return ['interpolate', ['linear'], ['zoom'], farZoom, far, nearZoom, near];
}

/** Farther out, a track's points would cover each other. */
const LETTERED_FROM_ZOOM = 3;

/** Close in, the storm gives way to the radar and to the warnings' own outlines. */
function layersFor({ ink, quietInk, surface }: Colors): OverlayLayer[] {
  const of = (part: Part, suffix = '') =>
    ({
      id: `storms-${part}${suffix}`,
      source: part === 'wind' || part === 'centre' ? 'storm-bodies' : 'storms',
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
        'line-width': byZoom(2, 2, 4.5, 8),
        'line-dasharray': [1, 0.5],
        'line-opacity': coastOpacity,
      },
    },
    {
      ...of('warning'),
      level: 'lines',
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': ['get', 'color'],
        'line-width': byZoom(2, 1.2, 4.5, 4),
        'line-opacity': coastOpacity,
      },
    },
    {
      ...of('past'),
      level: 'lines',
      type: 'line',
      paint: { 'line-color': quietInk, 'line-width': 1.5, 'line-dasharray': [2, 1.5] },
    },
    {
      ...of('past-point'),
      level: 'lines',
      type: 'circle',
      paint: { 'circle-radius': byZoom(2, 1.5, 6, 4), 'circle-color': ['get', 'color'] },
    },
    { ...of('track'), level: 'lines', type: 'line', paint: { 'line-color': ink, 'line-width': 2 } },
    {
      ...of('point'),
      level: 'marks',
      pressable: true,
      type: 'circle',
      paint: {
        'circle-radius': ['step', ['zoom'], 2.5, LETTERED_FROM_ZOOM, 9],
        'circle-color': ink,
        'circle-stroke-color': surface,
        'circle-stroke-width': ['step', ['zoom'], 0, LETTERED_FROM_ZOOM, 1.5],
      },
    },
    {
      ...of('point', '-time'),
      minzoom: LETTERED_FROM_ZOOM,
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
      minzoom: LETTERED_FROM_ZOOM,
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
        'icon-size': ['interpolate', ['linear'], ['zoom'], 2, 0.9, 4, 1.5, 5.5, 1.5, 7, 0.9],
        'icon-allow-overlap': true,
        'text-field': ['step', ['zoom'], ['get', 'name'], LETTERED_FROM_ZOOM, ['get', 'label']],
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

/** Cones, tracks, wind fields and coastal watches and warnings. A new `time` sends the map only what moves. */
export function useStormTracks(
  storms: readonly Storm[] | undefined,
  colors: Colors,
  { language, now }: Reader,
  time?: number,
): Overlay {
  const hour = floorTo(now, HOUR);
  const layers = useMemo(() => layersFor(colors), [colors]);
  const tracks = useMemo(
    () => geoJsonSource((storms ?? []).flatMap((storm) => tracksOf(storm, { language, now: hour }))),
    [storms, language, hour],
  );
  return useMemo(() => {
    const bodies = geoJsonSource((storms ?? []).flatMap((storm) => bodyOf(storm, time, language)));
    return { sources: { storms: tracks, 'storm-bodies': bodies }, layers };
  }, [storms, time, language, tracks, layers]);
}
