import { z } from 'zod';

export const LatLon = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });
export type LatLon = z.infer<typeof LatLon>;

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

function haversine(degrees: number): number {
  const sine = Math.sin((degrees * RADIANS_PER_DEGREE) / 2);
  return sine * sine;
}

/** Great-circle distance, by the haversine formula. */
export function distanceKm(from: LatLon, to: LatLon): number {
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const chord = haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** A point on a globe of radius one. Between many points, distances are several times quicker to find from these. */
export type UnitVector = readonly [x: number, y: number, z: number];

export function toUnitVector({ lat, lon }: LatLon): UnitVector {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** The same as `distanceKm`. */
export function arcKm(from: UnitVector, to: UnitVector): number {
  const chord = Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2 + (to[2] - from[2]) ** 2);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2));
}

/** The direction in which `to` lies, clockwise from north, from 0 up to 360. */
export function bearingDegrees(from: LatLon, to: LatLon): number {
  const [start, end] = [from.lat * RADIANS_PER_DEGREE, to.lat * RADIANS_PER_DEGREE];
  const across = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(across) * Math.cos(end);
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Where one arrives after `km` along a great circle that starts on `bearing`. */
export function travel(from: LatLon, bearing: number, km: number): LatLon {
  const [start, heading] = [from.lat * RADIANS_PER_DEGREE, bearing * RADIANS_PER_DEGREE];
  const arc = km / EARTH_RADIUS_KM;
  const end = Math.asin(
    Math.sin(start) * Math.cos(arc) + Math.cos(start) * Math.sin(arc) * Math.cos(heading),
  );
  const across = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(start),
    Math.cos(arc) - Math.sin(start) * Math.sin(end),
  );
  return { lat: end / RADIANS_PER_DEGREE, lon: from.lon + across / RADIANS_PER_DEGREE };
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function compassPoint(bearing: number): CompassPoint {
  return COMPASS_POINTS.at(Math.round(bearing / 45) % 8)!;
}

/** Three decimals, about 100 m: all that ever leaves the phone. */
export function roundPoint({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 1000) / 1000, lon: Math.round(lon * 1000) / 1000 };
}

/** How far a rounded point's cell reaches from it, in each of the four directions. */
export const HALF_CELL_DEGREES = 0.0005;
/** And to its corners, in Florida. */
export const CELL_REACH_KM = 0.075;

/** A point of three decimals or fewer stands for all that round to it. One with more is taken as given. */
export function isRounded(point: LatLon): boolean {
  const { lat, lon } = roundPoint(point);
  return lat === point.lat && lon === point.lon;
}
