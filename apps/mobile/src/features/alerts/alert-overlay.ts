import type { AlertLevel, Hazard } from '@storm/core/alerts/alert';
import type { AlertShape } from '@storm/core/alerts/status';
import { boundsOf } from '@storm/core/geo/geometry';
import type { Language } from '@storm/core/language';
import type { Scheme } from '@storm/design/tokens';
import { geoJsonSource, type Expression, type Overlay, type OverlayLayer } from '@storm/map-style/overlay';
import { eventName } from '@storm/strings/alert-events';

/** The signs' colours, adjusted to stand out as thin lines on each map. */
const INKS: Record<Scheme, Record<AlertLevel | 'casing', string>> = {
  light: {
    emergency: '#B0008A',
    warning: '#C8101A',
    watch: '#B98200',
    advisory: '#49535D',
    casing: '#FFFFFF',
  },
  dark: {
    emergency: '#FF5CDB',
    warning: '#FF5A52',
    watch: '#FFC72C',
    advisory: '#C5CED6',
    casing: '#000000',
  },
};

/** These are drawn around one storm and leave minutes to act. The others cover whole counties for hours. */
const SUDDEN: Hazard[] = ['tornado', 'extreme-wind', 'thunderstorm', 'flash-flood', 'marine'];

type Edge = 'emergency' | 'sudden' | 'broad' | 'watch' | 'advisory';

function edgeOf({ level, hazard }: AlertShape): Edge {
  if (level === 'watch' || level === 'advisory') return level;
  if (!SUDDEN.includes(hazard)) return 'broad';
  return level === 'emergency' ? level : 'sudden';
}

/** How strongly an area is tinted. A surge warning lies on a hurricane warning, so the coast is darkest. */
function shadeOf({ level, hazard }: AlertShape): number {
  if (level === 'advisory') return 0.05;
  return level === 'watch' || hazard === 'tropical-storm' || hazard === 'flood' ? 0.08 : 0.17;
}

const isAny = (...edges: Edge[]): Expression => ['match', ['get', 'edge'], edges, true, false];
const widening = (far: number, near: number): Expression => [
  'interpolate',
  ['linear'],
  ['zoom'],
  5,
  far,
  9,
  near,
];

function layersFor(casing: string): OverlayLayer[] {
  const color: Expression = ['get', 'color'];
  const line = (
    id: string,
    filter: Expression,
    paint: Extract<OverlayLayer, { type: 'line' }>['paint'],
  ): OverlayLayer => ({
    id: `alerts-${id}`,
    source: 'alerts',
    level: 'lines',
    type: 'line',
    filter,
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, ...paint },
  });
  return [
    {
      id: 'alerts-fill',
      source: 'alerts',
      level: 'ground',
      pressable: true,
      type: 'fill',
      paint: { 'fill-color': color, 'fill-opacity': ['get', 'shade'], 'fill-antialias': false },
    },
    line('advisory', isAny('advisory'), { 'line-width': 1.5, 'line-dasharray': [1, 1.5] }),
    line('watch', isAny('watch'), { 'line-width': widening(1, 2.5), 'line-dasharray': [3, 2] }),
    line('broad', isAny('broad'), { 'line-width': widening(0.75, 2) }),
    // The casing keeps a red edge apart from a red storm.
    line('casing', isAny('sudden'), { 'line-color': casing, 'line-width': widening(4, 6.5) }),
    line('sudden', isAny('sudden'), { 'line-width': widening(2, 3.5) }),
    // A double line, so that an emergency differs by more than its colour.
    line('emergency-casing', isAny('emergency'), { 'line-color': casing, 'line-width': widening(7, 12) }),
    line('emergency', isAny('emergency'), {
      'line-width': widening(2, 3.5),
      'line-gap-width': widening(1, 2),
    }),
    {
      id: 'alerts-name',
      source: 'alerts',
      level: 'marks',
      pressable: true,
      type: 'symbol',
      filter: ['has', 'name'],
      minzoom: 6.5,
      layout: { 'text-field': ['get', 'name'], 'text-size': 12, 'text-max-width': 7 },
      paint: { 'text-color': color, 'text-halo-color': casing, 'text-halo-width': 2 },
    },
  ];
}

/** Warnings have solid edges, watches dashed and emergencies double. `shapes` come most urgent first. */
export function alertOverlay(shapes: readonly AlertShape[], scheme: Scheme, language: Language): Overlay {
  const inks = INKS[scheme];
  const features = shapes.flatMap((shape) => {
    const { id, eventKey, level, geometry } = shape;
    const edge = edgeOf(shape);
    const properties = { id, eventKey, color: inks[level] };
    const area = { geometry, properties: { ...properties, edge, shade: shadeOf(shape) } };
    if (edge !== 'sudden' && edge !== 'emergency') return [area];
    const [west, south, east, north] = boundsOf(geometry);
    const middle = {
      type: 'Point' as const,
      coordinates: [(west + east) / 2, (south + north) / 2] as [number, number],
    };
    return [area, { geometry: middle, properties: { ...properties, name: eventName(shape, language) } }];
  });
  // What comes last is drawn on top, and is the first thing that a finger hits.
  return { sources: { alerts: geoJsonSource(features.reverse()) }, layers: layersFor(inks.casing) };
}
