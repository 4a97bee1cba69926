import { decodePath } from '@storm/core/evac/path-codec';
import { containsIndexed } from '@storm/core/geo/banded-area';
import {
  boundsAround,
  boundsOf,
  contains,
  nearestOn,
  overlaps,
  type Area,
  type Bounds,
} from '@storm/core/geo/geometry';
import { CELL_REACH_KM, isRounded, type LatLon } from '@storm/core/geo/point';
import { COUNTIES, type County } from './counties.ts';
import lines from './generated/county-lines.ts';
import table from './generated/county-outlines.ts';
import { nearnessTo } from './nearness.ts';
import { LINE_STEPS_PER_DEGREE, TIME_ZONES } from './tables.ts';

/** A beach, bridge, key or boat this close to a county belongs to it. */
const OFFSHORE_KM = 12;
/** Rivers and bays make much of the state line, so only a point further across it is in another state. */
const BORDER_KM = 0.5;
/** How far a county line may be from where we have it, as measured against the counties' own zone maps. */
const LINE_ERROR_KM = 0.12;

/** A sketch, for drawing: it can be a kilometre out. Ask `countyAt` which county a point is in. */
export function outlineOf({ fips }: County): Area {
  return table.counties[fips]!;
}

interface Shape {
  county: County;
  land: Area;
  bounds: Bounds;
  /** Made on first need, since only the server asks. */
  mayBeNear?: (point: LatLon) => boolean;
}

const SHAPES = COUNTIES.map((county): Shape => {
  const coordinates = lines[county.fips]!.map((ring) => [decodePath(ring, LINE_STEPS_PER_DEGREE)]);
  const land: Area = { type: 'MultiPolygon', coordinates };
  return { county, land, bounds: boundsOf(land), mayBeNear: undefined };
});

function shapesWithin(km: number, point: LatLon): Shape[] {
  const around = boundsAround(point, km);
  return SHAPES.filter(({ bounds }) => overlaps(bounds, around));
}

/** Whether what lies outside the outlines here is Alabama or Georgia, and not the sea. */
function bordersAnotherState({ lat, lon }: LatLon): boolean {
  if (lon < -87.52) return true;
  if (lon < -87.3) return lat > 30.32;
  return lon < -81.55 ? lat > 30.33 && (lat > 30.65 || lon > -85) : lat > 30.72;
}

/** The counties within `slackKm` of being the nearest to a point that is in none, nearest first. */
function countiesOff(point: LatLon, slackKm: number): County[] {
  const reachKm = bordersAnotherState(point) ? BORDER_KM : OFFSHORE_KM;
  return shapesWithin(reachKm, point)
    .map(({ county, land }) => ({ county, km: nearestOn(land, point).distanceKm }))
    .sort((a, b) => a.km - b.km)
    .filter(({ km }, _, [nearest]) => km < reachKm && km <= nearest!.km + slackKm)
    .map(({ county }) => county);
}

/** Undefined outside Florida and its inshore waters. */
export function countyAt(point: LatLon): County | undefined {
  const inside = shapesWithin(0, point).find(({ land }) => containsIndexed(land, point));
  return inside?.county ?? countiesOff(point, 0)[0];
}

/** The point's county, and then any other whose line is so near that the point may really be there. */
export function countiesAt(point: LatLon): County[] {
  const doubtKm = LINE_ERROR_KM + (isRounded(point) ? CELL_REACH_KM : 0);
  const shapes = shapesWithin(doubtKm, point);
  const inside = shapes.find(({ land }) => containsIndexed(land, point));
  // On the water the line runs midway, and a step toward one shore is also a step away from the other.
  if (!inside) return countiesOff(point, 2 * doubtKm);
  const counties = [inside.county];
  for (const shape of shapes) {
    if (shape === inside) continue;
    shape.mayBeNear ??= nearnessTo(shape.land, LINE_ERROR_KM + CELL_REACH_KM);
    if (shape.mayBeNear(point) && nearestOn(shape.land, point).distanceKm <= doubtKm)
      counties.push(shape.county);
  }
  return counties;
}

/** Exact in Florida. Elsewhere it only tells Eastern from Central Time, by the Alabama line's longitude. */
export function timeZoneAt(point: LatLon): string {
  const county = countyAt(point);
  if (!county) return point.lon < -85.1 ? TIME_ZONES.C : TIME_ZONES.E;
  return county.name === 'Gulf' && contains(table.centralTimeInGulf, point) ? TIME_ZONES.C : county.timeZone;
}

/** A box around every point that `countiesAt` can give to the county, beaches, bridges and boats included. */
export function boundsWithCoast(county: County): Bounds {
  const [west, south, east, north] = SHAPES.find((shape) => shape.county === county)!.bounds;
  const low = boundsAround({ lat: south, lon: west }, OFFSHORE_KM + 1);
  const high = boundsAround({ lat: north, lon: east }, OFFSHORE_KM + 1);
  return [low[0], low[1], high[2], high[3]];
}
