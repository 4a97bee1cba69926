import type { Bounds } from '@storm/core/geo/geometry';
import { RADIANS_PER_DEGREE, type LatLon } from '@storm/core/geo/point';

export interface Camera {
  centre: LatLon;
  zoom: number;
}

/** What to show: a point at a zoom, or all of a box. `exact` is a camera to take as it is, whatever covers the map. */
export type MapView = Camera | { bounds: Bounds; mostZoom?: number } | { exact: Camera };

/** Points of the map's edges that controls and sheets cover. */
export interface Insets {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

export interface Size {
  width: number;
  height: number;
}

export const ZOOM = { least: 1, region: 6.6, county: 9, town: 11, street: 14, most: 17 } as const;

/** The width of the whole world at zoom 0. */
const WORLD_POINTS = 512;
const MARGIN_POINTS = 24;

/** Web Mercator, as shares of the world from its north-west corner. */
const toX = (lon: number): number => (lon + 180) / 360;
const toY = (lat: number): number => 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
const fromXY = (x: number, y: number): LatLon => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lon: x * 360 - 180,
});

/** Whether a point is drawn in the uncovered part of a map, and clear of its edges. */
export function isInView(point: LatLon, { centre, zoom }: Camera, size: Size, insets: Insets = {}): boolean {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const world = WORLD_POINTS * 2 ** zoom;
  const x = size.width / 2 + (toX(point.lon) - toX(centre.lon)) * world;
  const y = size.height / 2 + (toY(point.lat) - toY(centre.lat)) * world;
  return Math.min(x - left, size.width - right - x, y - top, size.height - bottom - y) >= MARGIN_POINTS;
}

/** The smallest box around several. */
export function boundsOfAll(boxes: readonly Bounds[]): Bounds {
  const sides = (index: number): number[] => boxes.map((box) => box[index]!);
  return [Math.min(...sides(0)), Math.min(...sides(1)), Math.max(...sides(2)), Math.max(...sides(3))];
}

/** To within what a renderer rounds away. */
export function isSameCamera(a: Camera, b: Camera): boolean {
  const differences = [a.zoom - b.zoom, a.centre.lat - b.centre.lat, a.centre.lon - b.centre.lon];
  return differences.every((difference) => Math.abs(difference) < 0.001);
}

function fit(
  [west, south, east, north]: Bounds,
  { width, height }: Size,
  mostZoom: number = ZOOM.town,
): Camera {
  const scale = Math.min(width / (toX(east) - toX(west)), height / (toY(south) - toY(north)));
  return {
    centre: fromXY(toX((west + east) / 2), (toY(south) + toY(north)) / 2),
    zoom: Math.max(ZOOM.least, Math.min(mostZoom, Math.log2(scale / WORLD_POINTS))),
  };
}

/** The camera that puts `view` in the middle of the uncovered part of a map. The renderers each pad differently. */
export function cameraFor(view: MapView, size: Size, insets: Insets = {}): Camera {
  if ('exact' in view) return view.exact;
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const room = (length: number): number => Math.max(2 * MARGIN_POINTS, length - 2 * MARGIN_POINTS);
  const clear = { width: room(size.width - left - right), height: room(size.height - top - bottom) };
  const { centre, zoom } = 'bounds' in view ? fit(view.bounds, clear, view.mostZoom) : view;
  const world = WORLD_POINTS * 2 ** zoom;
  return {
    centre: fromXY(
      toX(centre.lon) + (right - left) / 2 / world,
      toY(centre.lat) + (bottom - top) / 2 / world,
    ),
    zoom,
  };
}
