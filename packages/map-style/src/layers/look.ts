import { COLORS, type Scheme } from '@storm/design/tokens';
import type { Expression, OverlayLayer } from '../overlay.ts';
import { PALETTES } from '../palette.ts';

type SymbolLayout = Extract<OverlayLayer, { type: 'symbol' }>['layout'];

/** By `zoneRank`, in the order that Florida's counties print them. Each zone is also lettered. */
export const ZONE_COLORS = ['#D7263D', '#F47B20', '#E9C000', '#3FA34D', '#8B5CC7', '#3B8EDE'];

export const SURGE_COLORS = { warning: '#B524F7', watch: '#DB7FF7', peak: '#0087B8' };

export function inksFor(scheme: Scheme): {
  text: string;
  halo: string;
  route: string;
  open: string;
  shut: string;
  quiet: string;
} {
  const { link, good, quietInk, signs } = COLORS[scheme];
  const { townName, halo } = PALETTES[scheme];
  return { text: townName, halo, route: link, open: good, shut: signs.work.face, quiet: quietInk };
}

export function labelPaint(scheme: Scheme): {
  'text-color': string;
  'text-halo-color': string;
  'text-halo-width': number;
} {
  const { text, halo } = inksFor(scheme);
  return { 'text-color': text, 'text-halo-color': halo, 'text-halo-width': 1.6 };
}

/** Grows from `far` at the zoom of the whole state to `near` at that of a street. */
export const byZoom = (far: number | Expression, near: number | Expression): Expression => [
  'interpolate',
  ['linear'],
  ['zoom'],
  6,
  far,
  14,
  near,
];

/** Behind the mark whose `id` this is, while its details are open. */
export function selectionRing(source: string, selectedId: string | undefined, scheme: Scheme): OverlayLayer {
  const { halo, route } = inksFor(scheme);
  return {
    id: `${source}-selected`,
    source,
    level: 'marks',
    type: 'circle',
    filter: ['==', ['get', 'id'], selectedId ?? ''],
    paint: {
      'circle-radius': 20,
      'circle-color': halo,
      'circle-stroke-color': route,
      'circle-stroke-width': 3,
    },
  };
}

/** The layout of a property's text, `ems` below its mark. */
export const captionOf = (property: string, ems: number): SymbolLayout => ({
  'text-field': ['get', property],
  'text-size': 12,
  'text-anchor': 'top',
  'text-offset': [0, ems],
});
