import { distanceToKm, type Geometry } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { LEVELS, type Overlay, type OverlayLayer, type Properties } from './overlay.ts';

/** How far from a finger a thing still counts as touched, which makes a dot a 44-point target. */
const REACH_POINTS = { touched: 1, near: 16 };

export interface Hit {
  properties: Properties;
  geometry: Geometry;
}

/** What a renderer has drawn of one layer within `reach` points of the press, top first. */
export type Query = (layerId: string, reach: number) => Promise<Hit[]> | Hit[];

/** Takes the features that a renderer found. They are GeoJSON, whatever its types call them. */
export function hitsOf(found: readonly { properties: object | null; geometry: object }[] = []): Hit[] {
  return found.map(({ properties, geometry }) => ({ properties: properties ?? {}, geometry }) as Hit);
}

type Corner = [x: number, y: number];

/** The top left and bottom right of what lies within `reach` of a press. */
export const boxAround = (x: number, y: number, reach: number): [Corner, Corner] => [
  [x - reach, y - reach],
  [x + reach, y + reach],
];

/** One thing that a press may have meant. */
export interface Target {
  /** From the overlay's `nameOf`. */
  name: string | undefined;
  open(): void;
}

interface Found {
  overlay: Overlay;
  properties: Properties;
  isTouchedMark: boolean;
  /** An area is everywhere under the finger, so it comes after whatever has a place of its own. */
  km: number;
}

async function foundIn(overlay: Overlay, layer: OverlayLayer, point: LatLon, query: Query): Promise<Found[]> {
  const isArea = layer.type === 'fill';
  const hits = await query(layer.id, isArea ? REACH_POINTS.touched : REACH_POINTS.near);
  const isMark = hits.length > 0 && !isArea && layer.type !== 'line';
  const isTouchedMark = isMark && (await query(layer.id, REACH_POINTS.touched)).length > 0;
  return hits.map(({ properties, geometry }) => ({
    overlay,
    properties,
    isTouchedMark,
    km: isArea ? Number.MAX_VALUE : distanceToKm(geometry, point),
  }));
}

/** What lies under a press, one for each overlay and the likeliest first: the nearest, and of areas the highest. */
export async function targetsAt(
  overlays: readonly Overlay[],
  point: LatLon,
  query: Query,
): Promise<Target[]> {
  const topFirst = overlays
    .flatMap((overlay) =>
      overlay.layers.filter((layer) => layer.pressable).map((layer) => ({ overlay, layer })),
    )
    .sort((a, b) => LEVELS.indexOf(a.layer.level) - LEVELS.indexOf(b.layer.level))
    .reverse();
  const found = (
    await Promise.all(topFirst.map(({ overlay, layer }) => foundIn(overlay, layer, point, query)))
  )
    .flat()
    .sort((a, b) => Number(b.isTouchedMark) - Number(a.isTouchedMark) || a.km - b.km);

  const holds = found.map(({ overlay, properties }) => overlay.holdOf?.(properties));
  const givesWay = ({ overlay, isTouchedMark }: Found): boolean =>
    !!overlay.yields && (holds.includes('firm') || (holds.includes('loose') && !isTouchedMark));
  const ranked = [...found.filter((each) => !givesWay(each)), ...found.filter(givesWay)];

  return [...new Set(ranked.map(({ overlay }) => overlay))].map((overlay) => {
    const hits = ranked.filter((each) => each.overlay === overlay).map(({ properties }) => properties);
    return { name: overlay.nameOf?.(hits, point), open: () => overlay.onPress?.(hits, point) };
  });
}
