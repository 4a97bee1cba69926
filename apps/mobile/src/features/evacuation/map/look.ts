import { COLORS, type Scheme } from '@storm/design/tokens';
import type { Expression } from '@storm/map-style/overlay';
import { PALETTES } from '@storm/map-style/palette';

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
