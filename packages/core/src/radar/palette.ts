import { z } from 'zod';
import type { ColorStop, RadarProduct } from './frame.ts';

export const Palette = z.enum(['standard', 'colorblind']);
export type Palette = z.infer<typeof Palette>;

const stops = (...pairs: [number, string][]): ColorStop[] =>
  pairs.map(([value, color]) => ({ value, color }));

/**
 * Colours by dBZ or by m/s, blended between stops. The colour-blind scales use only blue against yellow and
 * orange, and within each half they darken steadily.
 */
export const PALETTES: Record<RadarProduct, Record<Palette, ColorStop[]>> = {
  reflectivity: {
    standard: stops(
      [5, '#8FDCA000'],
      [12, '#7FD692A6'],
      [20, '#45BE5FE6'],
      [28, '#1E9E47FF'],
      [34, '#0F7D3AFF'],
      [37, '#F4E13AFF'],
      [43, '#FBB024FF'],
      [47, '#F5761AFF'],
      [51, '#E2301FFF'],
      [57, '#A8101FFF'],
      [61, '#D827B8FF'],
      [67, '#F7A6F0FF'],
      [75, '#FFFFFFFF'],
    ),
    colorblind: stops(
      [5, '#B5DDF500'],
      [12, '#A3D3F2A6'],
      [20, '#64ADE6E6'],
      [28, '#2F7CCBFF'],
      [34, '#1B4F9EFF'],
      [37, '#FFF07AFF'],
      [43, '#FBC52EFF'],
      [50, '#DD7A0BFF'],
      [57, '#8F3A05FF'],
      [63, '#3B1503FF'],
      [66, '#FFFFFFFF'],
      [75, '#FFFFFFFF'],
    ),
  },
  velocity: {
    standard: stops(
      [-70, '#E0FBFFFF'],
      [-50, '#37D5E6FF'],
      [-33, '#2BD948FF'],
      [-12, '#13762EFF'],
      [0, '#8C9196CC'],
      [12, '#8E1620FF'],
      [33, '#F5303AFF'],
      [50, '#FF9DB0FF'],
      [70, '#FFF1C2FF'],
    ),
    colorblind: stops(
      [-70, '#EAF6FFFF'],
      [-40, '#6DB8F5FF'],
      [-12, '#1A4C9EFF'],
      [0, '#8C9196CC'],
      [12, '#8A4A05FF'],
      [40, '#FAA61AFF'],
      [70, '#FFF6B8FF'],
    ),
  },
};

export const HAIL_POSSIBLE_DBZ = 55;

/** The thin diagonal lines over ground that no radar sees. */
export const NO_COVERAGE_COLOR = '#7C889452';

export function channelsOf(color: string): number[] {
  return color
    .padEnd(9, 'F')
    .match(/\w\w/g)!
    .map((pair) => parseInt(pair, 16));
}

/** Red, green, blue and opacity, from 0 to 255. Values beyond the ends take the colour of the end. */
export function colorAt(scale: readonly ColorStop[], value: number): number[] {
  const next = scale.findIndex((stop) => stop.value > value);
  if (next <= 0) return channelsOf(scale.at(next)!.color);
  const [from, to] = [scale[next - 1]!, scale[next]!];
  const share = (value - from.value) / (to.value - from.value);
  const target = channelsOf(to.color);
  return channelsOf(from.color).map((channel, index) =>
    Math.round(channel + (target[index]! - channel) * share),
  );
}
