import type { LatLon } from '@storm/core/geo/point';
import { LEVELS, type Overlay, type OverlayLayer, type Properties } from './overlay.ts';

/** How far from a finger a thing still counts as touched, which makes a dot a 44-point target. */
const REACH_POINTS = 16;

/** What a renderer has drawn of one layer within `reach` points of the press. */
export type Query = (layerId: string, reach: number) => Promise<Properties[]> | Properties[];

type Corner = [x: number, y: number];

/** The top left and bottom right of what lies within `reach` of a press. */
export const boxAround = (x: number, y: number, reach: number): [Corner, Corner] => [
  [x - reach, y - reach],
  [x + reach, y + reach],
];

const reachOf = (layer: OverlayLayer): number => (layer.type === 'fill' ? 1 : REACH_POINTS);

/** Hands a press to the overlay with the highest layer under it. False when it hit none. */
export async function deliverPress(
  overlays: readonly Overlay[],
  point: LatLon,
  query: Query,
): Promise<boolean> {
  const pressable = overlays
    .flatMap((overlay) =>
      overlay.layers.filter((layer) => layer.pressable).map((layer) => ({ overlay, layer })),
    )
    .sort((a, b) => LEVELS.indexOf(a.layer.level) - LEVELS.indexOf(b.layer.level))
    .reverse();
  const found = await Promise.all(
    pressable.map(async ({ overlay, layer }) => ({ overlay, hits: await query(layer.id, reachOf(layer)) })),
  );
  const top = found.find(({ hits }) => hits.length > 0)?.overlay;
  top?.onPress?.(
    found.flatMap(({ overlay, hits }) => (overlay === top ? hits : [])),
    point,
  );
  return top !== undefined;
}
