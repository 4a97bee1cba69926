import type { Geometry, Position } from '@storm/core/geo/geometry';
import table from './generated/base-map.ts';
import { STEPS_PER_DEGREE, type PackedPath } from './tables.ts';

export interface BaseFeature {
  geometry: Geometry;
  properties:
    | { kind: 'sea' | 'land' | 'lake' | 'state' | 'county' }
    | { kind: 'highway' | 'road'; name: string }
    | { kind: 'town'; name: string; fromZoom: number; rank: number };
}

function unpack(path: PackedPath): Position[] {
  const positions: Position[] = [];
  for (let at = 0, east = 0, north = 0; at < path.length; at += 2) {
    east += path[at]!;
    north += path[at + 1]!;
    positions.push([east / STEPS_PER_DEGREE, north / STEPS_PER_DEGREE]);
  }
  return positions;
}

const lines = (paths: PackedPath[]): Geometry => ({
  type: 'MultiLineString',
  coordinates: paths.map(unpack),
});

const polygons = (packed: PackedPath[][], kind: 'land' | 'lake'): BaseFeature[] =>
  packed.map((rings) => ({
    geometry: { type: 'Polygon', coordinates: rings.map(unpack) },
    properties: { kind },
  }));

const WHOLE_WORLD: Position[] = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

/** Florida in detail, the Gulf and the Caribbean in outline, and the rest of the world roughly. */
export function baseMapFeatures(): BaseFeature[] {
  return [
    { geometry: { type: 'Polygon', coordinates: [WHOLE_WORLD] }, properties: { kind: 'sea' } },
    ...polygons(table.land, 'land'),
    ...polygons(table.lakes, 'lake'),
    { geometry: lines(table.states), properties: { kind: 'state' } },
    { geometry: lines(table.counties), properties: { kind: 'county' } },
    ...table.roads.map(([name, major, paths]): BaseFeature => ({
      geometry: lines(paths),
      properties: { kind: major ? 'highway' : 'road', name },
    })),
    ...table.towns.map(([name, lat, lon, fromZoom], rank): BaseFeature => ({
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { kind: 'town', name, fromZoom, rank },
    })),
  ];
}
