import { shownLevel, type AlertLevel, type Hazard } from '@storm/core/alerts/alert';
import type { AlertShape } from '@storm/core/alerts/status';
import { boundsOf, toPosition, type Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Language } from '@storm/core/language';
import { COLORS, type Scheme } from '@storm/design/tokens';
import { eventName, eventWords } from '@storm/strings/alert-events';
import { formatClock } from '@storm/strings/format';
import { geoJsonSource, type Expression, type Overlay, type OverlayLayer } from '../overlay.ts';

/** The signs' colours, adjusted to stand out as thin lines on each map. */
export const ALERT_INKS: Record<Scheme, Record<AlertLevel | 'casing', string>> = {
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
const SUDDEN: Hazard[] = ['tornado', 'extreme-wind', 'thunderstorm'];

type Feature = Parameters<typeof geoJsonSource>[0][number];
type Edge = 'emergency' | 'sudden' | 'flash' | 'broad' | 'watch' | 'advisory';

function edgeOf({ level, hazard }: AlertShape): Edge {
  if (level === 'watch' || level === 'advisory') return level;
  if (hazard === 'flash-flood' || hazard === 'marine') return level === 'emergency' ? level : 'flash';
  if (!SUDDEN.includes(hazard)) return 'broad';
  return level === 'emergency' ? level : 'sudden';
}

/** Drawn around one storm, so that its shape says where the danger is. */
export const isStormBased = (shape: AlertShape): boolean =>
  ['emergency', 'sudden', 'flash'].includes(edgeOf(shape));

/** Tints add up, and a hurricane can put six on one spot. */
const SHADES: Record<Edge, number> = {
  emergency: 0.22,
  sudden: 0.2,
  flash: 0.05,
  broad: 0.05,
  watch: 0.04,
  advisory: 0.04,
};
const DEEPLY_SHADED: Hazard[] = ['hurricane', 'surge'];

function shadeOf(shape: AlertShape): number {
  return shape.level === 'warning' && DEEPLY_SHADED.includes(shape.hazard) ? 0.1 : SHADES[edgeOf(shape)];
}

export function middleOf([west, south, east, north]: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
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

/** Among streets no edge is in view, and the full tint would only muddy the whole map. */
const FADING_SHADE: Expression = [
  'interpolate',
  ['linear'],
  ['zoom'],
  9,
  ['get', 'shade'],
  12,
  ['*', 0.35, ['get', 'shade']],
];

const UNDER_RADAR = ['watch', 'broad'];

function layersFor(casing: string): OverlayLayer[] {
  const color: Expression = ['get', 'color'];
  const line = (
    id: string,
    filter: Expression,
    paint: Extract<OverlayLayer, { type: 'line' }>['paint'],
  ): OverlayLayer => ({
    id: `alerts-${id}`,
    source: 'alerts',
    level: UNDER_RADAR.includes(id) ? 'ground' : 'lines',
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
      filter: ['has', 'shade'],
      paint: { 'fill-color': color, 'fill-opacity': FADING_SHADE, 'fill-antialias': false },
    },
    line('advisory', isAny('advisory'), { 'line-width': 1.5, 'line-dasharray': [1, 1.5] }),
    line('watch', isAny('watch'), { 'line-width': widening(1.25, 2.5), 'line-dasharray': [3, 2] }),
    line('broad', isAny('broad'), { 'line-width': widening(0.75, 1.5), 'line-opacity': 0.7 }),
    line('flash', isAny('flash'), { 'line-width': widening(1, 2) }),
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
      type: 'symbol',
      filter: ['has', 'name'],
      minzoom: 7,
      layout: {
        'text-field': ['get', 'name'],
        'text-size': 12,
        'text-max-width': 10,
        'text-anchor': 'top',
        'text-offset': [0, 0.4],
      },
      paint: { 'text-color': color, 'text-halo-color': casing, 'text-halo-width': 2 },
    },
  ];
}

/** Warnings have solid edges, watches dashed and emergencies double. `shapes` come most urgent first. */
export function alertOverlay(shapes: readonly AlertShape[], scheme: Scheme, language: Language): Overlay {
  const inks = ALERT_INKS[scheme];
  const features = shapes.flatMap((shape): Feature[] => {
    const { id, eventKey, geometry } = shape;
    const edge = edgeOf(shape);
    const properties = { id, eventKey, color: inks[shownLevel(shape)] };
    const drawn: Feature[] = [
      { geometry, properties: { ...properties, shade: shadeOf(shape) } },
      { geometry: shape.edge ?? geometry, properties: { ...properties, edge } },
    ];
    if (edge !== 'sudden' && edge !== 'emergency') return drawn;
    const bounds = boundsOf(geometry);
    const below = toPosition({ ...middleOf(bounds), lat: bounds[1] });
    // Its end tells it from the next warning of the same name.
    const name = `${eventName(shape, language)}\n${eventWords[language].until(formatClock(shape.expires, {}))}`;
    return [
      ...drawn,
      { geometry: { type: 'Point', coordinates: below }, properties: { ...properties, name } },
    ];
  });
  // What comes last is drawn on top, and is the first thing that a finger hits.
  return { sources: { alerts: geoJsonSource(features.reverse()) }, layers: layersFor(inks.casing) };
}

/** A heavy outline around what is chosen, above all the other lines. */
export function outlineMark(edges: readonly Feature[], scheme: Scheme): Overlay {
  const { ink, surface } = COLORS[scheme];
  const line = (id: string, color: string, width: number): OverlayLayer => ({
    id,
    source: 'alerts-mark',
    level: 'lines',
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  });
  return {
    sources: { 'alerts-mark': geoJsonSource(edges) },
    layers: [line('alerts-mark-casing', surface, 8), line('alerts-mark-edge', ink, 4)],
  };
}

/** Around the alert whose sheet is open. */
export const alertMark = (shapes: readonly AlertShape[], scheme: Scheme): Overlay =>
  outlineMark(
    shapes.map(({ eventKey, edge, geometry }) => ({ geometry: edge ?? geometry, properties: { eventKey } })),
    scheme,
  );
