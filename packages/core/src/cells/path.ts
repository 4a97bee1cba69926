import { contains, distanceToKm, pathsOf, toPosition, type Area } from '../geo/geometry.ts';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, roundPoint, travel, type LatLon } from '../geo/point.ts';
import { HOUR, MINUTE } from '../time.ts';
import { KM_PER_NAUTICAL_MILE, kmToMiles } from '../units.ts';
import type { StormCell } from './cell.ts';

type Tracked = Pick<StormCell, 'lat' | 'lon' | 'observedAt' | 'motion'>;

/** Storms seldom hold a course for longer. */
export const TRACK_MS = HOUR;
/** A cell that no tracker has reported for this long is gone, or its tracker is. */
export const CELL_LIFETIME_MS = 20 * MINUTE;
/** Below this speed a heading is mostly noise. */
const SLOWEST_KT = 3;
/** A town is wider than its point, and a storm's weather is wider than its core. */
export const PATH_MARGIN_KM = 3;

export function isCurrent({ observedAt }: Pick<StormCell, 'observedAt'>, now: number): boolean {
  return now - Date.parse(observedAt) <= CELL_LIFETIME_MS;
}

/** The cell's motion, unless it is unknown or too slow to have a direction. */
export function courseOf({ motion }: Pick<StormCell, 'motion'>): StormCell['motion'] {
  return motion && motion.speedKt >= SLOWEST_KT ? motion : null;
}

/** Where the centre is at `time`, if the storm holds its course. */
export function centreAt(cell: Tracked, time: number): LatLon {
  const course = courseOf(cell);
  if (!course) return { lat: cell.lat, lon: cell.lon };
  const hours = (time - Date.parse(cell.observedAt)) / HOUR;
  return travel(cell, course.headingDegrees, hours * course.speedKt * KM_PER_NAUTICAL_MILE);
}

const CLOCK_FACE = Array.from({ length: 13 }, (_, hour) => {
  const angle = (hour % 12) * 30 * RADIANS_PER_DEGREE;
  return { sin: Math.sin(angle), cos: Math.cos(angle) };
});

export function circleAround(centre: LatLon, radiusKm: number): Area {
  const north = radiusKm / KM_PER_DEGREE;
  const east = north / Math.cos(centre.lat * RADIANS_PER_DEGREE);
  const ring = CLOCK_FACE.map(({ sin, cos }) =>
    toPosition(roundPoint({ lat: centre.lat + north * cos, lon: centre.lon + east * sin })),
  );
  return { type: 'Polygon', coordinates: [ring] };
}

/** How far the storm has to go until its outline first reaches the point, and until it last does. */
function passage(outline: Area, point: LatLon, headingDegrees: number): { firstKm: number; lastKm: number } {
  const heading = headingDegrees * RADIANS_PER_DEGREE;
  const [sin, cos] = [Math.sin(heading), Math.cos(heading)];
  const narrowing = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let [firstKm, lastKm] = [Infinity, -Infinity];
  const meet = (km: number): void => {
    firstKm = Math.min(firstKm, km);
    lastKm = Math.max(lastKm, km);
  };
  for (const ring of pathsOf(outline)) {
    let previous: { ahead: number; aside: number } | undefined;
    for (const [lon, lat] of ring) {
      const east = (point.lon - lon) * narrowing * KM_PER_DEGREE;
      const north = (point.lat - lat) * KM_PER_DEGREE;
      const [ahead, aside] = [east * sin + north * cos, east * cos - north * sin];
      if (Math.abs(aside) <= PATH_MARGIN_KM) meet(ahead);
      for (const side of [-PATH_MARGIN_KM, PATH_MARGIN_KM]) {
        if (!previous || previous.aside > side === aside > side) continue;
        meet(ahead + ((previous.ahead - ahead) * (side - aside)) / (previous.aside - aside));
      }
      previous = { ahead, aside };
    }
  }
  return { firstKm, lastKm };
}

/**
 * When the storm's leading edge reaches a point: `now` if it is there already, and undefined if it misses,
 * has passed, or needs longer than its track is good for.
 */
export function arrivalAt(cell: StormCell, point: LatLon, now: number): number | undefined {
  const course = courseOf(cell);
  if (!course) return contains(cell.outline, point) ? now : undefined;
  const { firstKm, lastKm } = passage(cell.outline, point, course.headingDegrees);
  const observedAt = Date.parse(cell.observedAt);
  const timeAt = (km: number): number => observedAt + (km / (course.speedKt * KM_PER_NAUTICAL_MILE)) * HOUR;
  if (timeAt(lastKm) < now || timeAt(firstKm) > observedAt + TRACK_MS) return undefined;
  return Math.max(now, Math.round(timeAt(firstKm)));
}

/** The places that a storm will cross, soonest first. */
export function placesInPath<Spot extends LatLon>(
  cell: StormCell,
  places: readonly Spot[],
  now: number,
): { place: Spot; arrivesAt: number }[] {
  return places
    .flatMap((place) => {
      const arrivesAt = arrivalAt(cell, place, now);
      return arrivesAt === undefined ? [] : { place, arrivesAt };
    })
    .sort((a, b) => a.arrivesAt - b.arrivesAt);
}

export interface Arrival {
  cell: StormCell;
  arrivesAt: number;
}

/** The storm that reaches a point first. */
export function firstToArrive(cells: readonly StormCell[], point: LatLon, now: number): Arrival | undefined {
  let first: Arrival | undefined;
  for (const cell of cells) {
    const arrivesAt = arrivalAt(cell, point, now);
    if (arrivesAt !== undefined && (!first || arrivesAt < first.arrivesAt)) first = { cell, arrivesAt };
  }
  return first;
}

export const CELL_RANGE_MILES = 50;

/** The storms worth telling of at a point: those that will reach it, soonest first, then the near ones. */
export function cellsAround(cells: readonly StormCell[], point: LatLon, now: number): StormCell[] {
  const never = Number.MAX_SAFE_INTEGER;
  return cells
    .map((cell) => ({
      cell,
      at: arrivalAt(cell, point, now) ?? never,
      km: distanceToKm(cell.outline, point),
    }))
    .filter(({ at, km }) => at !== never || kmToMiles(km) <= CELL_RANGE_MILES)
    .sort((a, b) => a.at - b.at || a.km - b.km)
    .map(({ cell }) => cell);
}

/** "About 20 minutes": no track is good to the minute. */
export function roughMinutes(ms: number): number {
  return Math.max(5, Math.round(ms / (5 * MINUTE)) * 5);
}
