import { z } from 'zod';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from './point.ts';

/** GeoJSON order: longitude, then latitude. */
export const Position = z.tuple([z.number(), z.number()], z.number());
export type Position = z.infer<typeof Position>;

const Path = z.array(Position);
const shape = <Type extends string, Coordinates extends z.ZodType>(type: Type, coordinates: Coordinates) =>
  z.object({ type: z.literal(type), coordinates });

export const Point = shape('Point', Position);
export const Line = z.discriminatedUnion('type', [
  shape('LineString', Path),
  shape('MultiLineString', z.array(Path)),
]);
export const Area = z
  .discriminatedUnion('type', [
    shape('Polygon', z.array(Path)),
    shape('MultiPolygon', z.array(z.array(Path))),
  ])
  .meta({ id: 'Area' });
export const Geometry = z.union([Point, Line, Area]).meta({ id: 'Geometry' });

export type Point = z.infer<typeof Point>;
export type Line = z.infer<typeof Line>;
export type Area = z.infer<typeof Area>;
export type Geometry = z.infer<typeof Geometry>;

export type Bounds = [west: number, south: number, east: number, north: number];

export const toPosition = ({ lat, lon }: LatLon): Position => [lon, lat];
export const toLatLon = (position: Position): LatLon => ({ lat: position[1], lon: position[0] });

/** Each polygon is an outer ring followed by its holes. */
export function polygonsOf(area: Area): Position[][][] {
  return area.type === 'Polygon' ? [area.coordinates] : area.coordinates;
}

/** Every ring or line of a geometry. A point is a path of one position. */
export function pathsOf(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

export function boundsOf(geometry: Geometry): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of pathsOf(geometry)) {
    for (const [lon, lat] of path) {
      west = Math.min(west, lon);
      south = Math.min(south, lat);
      east = Math.max(east, lon);
      north = Math.max(north, lat);
    }
  }
  return [west, south, east, north];
}

/** A box that holds everything within `km` of the point. */
export function boundsAround({ lat, lon }: LatLon, km: number): Bounds {
  const north = km / KM_PER_DEGREE;
  const east = north / Math.cos(Math.min(89, Math.abs(lat) + north) * RADIANS_PER_DEGREE);
  return [lon - east, lat - north, lon + east, lat + north];
}

export function isInBounds({ lat, lon }: LatLon, bounds: Bounds): boolean {
  return lon >= bounds[0] && lat >= bounds[1] && lon <= bounds[2] && lat <= bounds[3];
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];
}

/** Where the line through two positions is at the height `y`. */
export function crossingAt(y: number, ax: number, ay: number, bx: number, by: number): number {
  return ax + ((y - ay) / (by - ay)) * (bx - ax);
}

/** Whether a ray due east from `x`, `y` crosses an edge. Every test of a point shares it, so that all agree. */
export function crossesEastOf(x: number, y: number, ax: number, ay: number, bx: number, by: number): boolean {
  return ay > y !== by > y && x < crossingAt(y, ax, ay, bx, by);
}

/** Even-odd test. Official outlines sometimes cross themselves or are left unclosed, and both are accepted. */
export function contains(area: Area, { lat, lon }: LatLon): boolean {
  return polygonsOf(area).some((rings) => {
    let inside = false;
    for (const ring of rings) {
      for (let i = 0, previous = ring.length - 1; i < ring.length; previous = i++) {
        const a = ring[previous]!;
        const b = ring[i]!;
        if (crossesEastOf(lon, lat, a[0], a[1], b[0], b[1])) inside = !inside;
      }
    }
    return inside;
  });
}

/** The nearest spot on a geometry's lines or outline. The earth is taken as flat, which holds within a state. */
export function nearestOn(geometry: Geometry, { lat, lon }: LatLon): { point: LatLon; distanceKm: number } {
  const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
  let least = Infinity;
  let east = 0;
  let north = 0;
  for (const path of pathsOf(geometry)) {
    let ax = NaN;
    let ay = NaN;
    for (let i = 0; i < path.length; i++) {
      const bx = (path[i]![0] - lon) * narrowing;
      const by = path[i]![1] - lat;
      const dx = i ? ax - bx : 0;
      const dy = i ? ay - by : 0;
      const toward = -(bx * dx + by * dy);
      const along = toward > 0 ? Math.min(1, toward / (dx * dx + dy * dy)) : 0;
      const x = bx + along * dx;
      const y = by + along * dy;
      if (x * x + y * y < least) {
        least = x * x + y * y;
        east = x;
        north = y;
      }
      ax = bx;
      ay = by;
    }
  }
  return {
    point: { lat: lat + north, lon: lon + east / narrowing },
    distanceKm: Math.sqrt(least) * KM_PER_DEGREE,
  };
}

/** Zero inside an area. */
export function distanceToKm(geometry: Geometry, from: LatLon): number {
  const isArea = geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
  return isArea && contains(geometry, from) ? 0 : nearestOn(geometry, from).distanceKm;
}

/** Positive when `c` is to the left of the way from `a` to `b`. */
const sideOf = (a: Position, b: Position, c: Position): number =>
  (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

export type Edge = [from: Position, to: Position];

const boundsOfEdge = ([a, b]: Edge): Bounds => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[0], b[0]),
  Math.max(a[1], b[1]),
];

export function edgesMeet(first: Edge, second: Edge): boolean {
  return (
    sideOf(first[0], first[1], second[0]) * sideOf(first[0], first[1], second[1]) <= 0 &&
    sideOf(second[0], second[1], first[0]) * sideOf(second[0], second[1], first[1]) <= 0 &&
    overlaps(boundsOfEdge(first), boundsOfEdge(second))
  );
}

/** The edges of an outline that may pass through a box. */
export function edgesIn(area: Area, [west, south, east, north]: Bounds): Edge[] {
  const edges: Edge[] = [];
  for (const ring of pathsOf(area)) {
    for (let i = 0, previous = ring.length - 1; i < ring.length; previous = i++) {
      const [a, b] = [ring[previous]!, ring[i]!];
      if (Math.max(a[0], b[0]) < west || Math.min(a[0], b[0]) > east) continue;
      if (Math.max(a[1], b[1]) >= south && Math.min(a[1], b[1]) <= north) edges.push([a, b]);
    }
  }
  return edges;
}

/** Whether two areas have any point in common. It is quickest with the simpler one second. */
export function intersects(area: Area, other: Area): boolean {
  const bounds = boundsOf(other);
  const [edges, otherEdges] = [edgesIn(area, bounds), edgesIn(other, bounds)];
  return (
    edges.some(([from]) => contains(other, toLatLon(from))) ||
    edges.some((edge) => otherEdges.some((otherEdge) => edgesMeet(edge, otherEdge))) ||
    polygonsOf(other).some(([outer]) => outer?.[0] && contains(area, toLatLon(outer[0])))
  );
}
