// The one rule for whether a message covers a point.
import { isTropical } from '@storm/core/alerts/alert';
import { containsIndexed } from '@storm/core/geo/banded-area';
import {
  boundsAround,
  boundsOf,
  isInBounds,
  nearestOn,
  polygonsOf,
  type Area,
  type Bounds,
} from '@storm/core/geo/geometry';
import { countyByFips } from '@storm/florida/counties';
import { countyAt, outlineOf } from '@storm/florida/county-outlines';
import { townAt, townsTouchedBy, type TownArea } from '@storm/florida/town-areas';
import { digestOf } from '../runtime/digest.ts';
import type { Zones } from '../zones/index.ts';
import { outlineDistanceKm } from '../zones/outline-distance.ts';
import { OFFSHORE_KM, type PointZones } from '../zones/point-zones.ts';
import { floridaFipsOf, isAtSea, isInFlorida, kindOf, ZONE_KINDS, type ZoneKey } from '../zones/zone.ts';
import type { ActiveAlert } from './alerts.ts';
import { floridaCountiesOf } from './civil.ts';
import type { Entry } from './ledger.ts';

/** The surest first. */
export const MATCHES = ['exact', 'approximate', 'part-of-town'] as const;
export type Match = (typeof MATCHES)[number] | undefined;

export interface Coverage extends ActiveAlert {
  match(where: PointZones): Match;
  /** It names only marine zones. */
  isAtSea: boolean;
}

/** Outside Florida we hold too few zones to tell the shore from the next county, so edges get only this. */
const EDGE_KM = 0.5;
/** The bundled counties reach a little further offshore than zones do. */
const COUNTY_REACH_KM = 12;

function boundsOfAll(areas: Area[], marginKm: number): Bounds {
  const [west, south, east, north] = boundsOf({
    type: 'MultiPolygon',
    coordinates: areas.flatMap(polygonsOf),
  });
  const lat = Math.max(Math.abs(south), Math.abs(north));
  const [, , wider, higher] = boundsAround({ lat, lon: 0 }, marginKm);
  const taller = higher - lat;
  return areas.length ? [west - wider, south - taller, east + wider, north + taller] : [0, 0, 0, 0];
}

/** Whether the point's county, forecast zone or fire zone in Florida is one of `keys`. */
export function zoneTest(keys: ZoneKey[]): (where: PointZones) => boolean {
  const florida = new Set<ZoneKey | null>(keys.filter(isInFlorida));
  const kinds = ZONE_KINDS.filter((kind) => keys.some((key) => florida.has(key) && kindOf(key) === kind));
  return (where) => kinds.some((kind) => florida.has(where.zone(kind)));
}

/** The Florida counties that stand in for zones whose outline we lack. */
function standInCounties({ zones: keys, message }: Entry, zones: Zones): Set<string> {
  const missing = keys.filter((key) => isInFlorida(key) && !zones.get(key)?.outline);
  const codes = missing.flatMap((key) => (kindOf(key) === 'county' ? floridaFipsOf(key) : message.counties));
  return new Set(codes.filter((fips) => countyByFips(fips)));
}

interface Shape {
  area: Area;
  edgeKm: number;
  bounds: Bounds;
}

const shapeOf = (area: Area, edgeKm: number): Shape => ({
  area,
  edgeKm,
  bounds: boundsOfAll([area], edgeKm),
});

/** Whether the point is in an area, or within `edgeKm` of it and not in a Florida zone, which settles its own. */
function reaches({ area, bounds, edgeKm }: Shape, where: PointZones): boolean {
  const { point } = where;
  if (!isInBounds(point, bounds)) return false;
  if (containsIndexed(area, point)) return true;
  return edgeKm > 0 && !where.isOnFloridaLand && outlineDistanceKm(area, point, edgeKm) <= edgeKm;
}

type Rule = Pick<Coverage, 'inside' | 'areas' | 'marginKm' | 'match'> & { drawing: Area | null };

function byZones(entry: Entry, zones: Zones): Rule {
  const outlines = entry.zones.flatMap((key) => {
    const outline = zones.get(key)?.outline;
    return outline ? { key, ...outline } : [];
  });
  const shapes = outlines.map(({ key, area }) => shapeOf(area, isInFlorida(key) ? 0 : EDGE_KM));
  const isInZone = zoneTest(entry.zones);
  const counties = standInCounties(entry, zones);
  const countyAreas = [...counties].map((fips) => outlineOf(countyByFips(fips)!));
  // Whole counties drawn over the zones that we do have would only double their shading.
  const sketches = outlines.length ? outlines.map(({ sketch }) => sketch) : countyAreas;

  const areas = [...outlines.map(({ area }) => area), ...countyAreas];
  return {
    inside: areas,
    areas,
    marginKm: counties.size ? COUNTY_REACH_KM : entry.zones.some(isInFlorida) ? OFFSHORE_KM : EDGE_KM,
    drawing: sketches.length ? { type: 'MultiPolygon', coordinates: sketches.flatMap(polygonsOf) } : null,
    match(where) {
      if (isInZone(where) || shapes.some((shape) => reaches(shape, where))) return 'exact';
      return counties.size && counties.has(where.county ?? '') ? 'approximate' : undefined;
    },
  };
}

function byPolygon(entry: Entry, polygon: Area, zones: Zones): Rule {
  const { message } = entry;
  const landZones = entry.zones.filter((key) => isInFlorida(key) && kindOf(key) !== 'county');
  const edgeKm = !landZones.length && isTropical(message.alert) ? EDGE_KM : 0;
  const shape = shapeOf(polygon, edgeKm);
  const cancelled = message.zones.filter((key) => isInFlorida(key) && !entry.zones.includes(key));
  const isInCancelledZone = zoneTest(cancelled);
  const isInside = (where: PointZones): boolean => reaches(shape, where) && !isInCancelledZone(where);
  const drawn = { inside: cancelled.length ? [] : [polygon], drawing: message.alert.geometry };
  if (!landZones.length) {
    return {
      ...drawn,
      areas: [polygon],
      marginKm: edgeKm,
      match: (where) => (isInside(where) ? 'exact' : undefined),
    };
  }

  const isInZone = zoneTest(landZones);
  const counties = standInCounties(entry, zones);
  return {
    ...drawn,
    areas: [polygon, ...landZones.flatMap((key) => zones.get(key)?.outline?.area ?? [])],
    marginKm: OFFSHORE_KM,
    match(where) {
      if (isInside(where)) return 'exact';
      if (where.isOnFloridaLand) return undefined;
      // A zone's polygon follows the land, and would leave out a beach, a bridge or a boat.
      if (isInZone(where)) return 'exact';
      const isOffItsCoast = counties.has(where.county ?? '');
      return isOffItsCoast && nearestOn(polygon, where.point).distanceKm <= OFFSHORE_KM
        ? 'approximate'
        : undefined;
    },
  };
}

/** Changes whenever one of the entry's outlines does. */
export const outlinesVersionOf = (entry: Entry, zones: Zones): string =>
  entry.zones.map((key) => key + zones.get(key)?.fetchedAt).join();

const namedAreaOf = ({ message: { alert, zones, counties }, exactArea }: Entry): string =>
  digestOf(JSON.stringify([zones, counties, exactArea ?? alert.geometry]));

/** A town's area is only an estimate, so polygons that follow the coast or county lines are not held against it. */
function townsUnder({ message, zones: left, exactArea }: Entry): TownArea[] {
  const { alert, zones } = message;
  if (!alert.geometry || exactArea || isTropical(alert) || zones.some(isAtSea)) return [];
  const cancelled = zones
    .filter((key) => isInFlorida(key) && kindOf(key) === 'county' && !left.includes(key))
    .map(floridaFipsOf);
  const counties = floridaCountiesOf(message).filter((fips) => !cancelled.includes(fips));
  const touched = counties.length ? townsTouchedBy(alert.geometry) : [];
  return touched.filter(({ town }) => counties.includes(countyAt(town)?.fips ?? ''));
}

export function coverageOf(entry: Entry, zones: Zones): Coverage {
  const { geometry, threat } = entry.message.alert;
  const { drawing, ...rule } = geometry
    ? byPolygon(entry, entry.exactArea ?? geometry, zones)
    : byZones(entry, zones);
  const touched = townsUnder(entry);
  const towns = new Set<TownArea | undefined>(touched);
  const match: Coverage['match'] = towns.size
    ? (where) => rule.match(where) ?? (towns.has(townAt(where.point)) ? 'part-of-town' : undefined)
    : rule.match;
  const named = entry.message.zones;
  const namedArea = namedAreaOf(entry);
  return {
    ...rule,
    match,
    towns: touched.map(({ town }) => town),
    coversOnlyPartOfTown: (point) => towns.has(townAt(point)) && !rule.match(zones.locate(point)),
    isAtSea: named.length > 0 && named.every(isAtSea),
    isLast: !!entry.message.isLast,
    alert: {
      ...entry.message.alert,
      eventKey: entry.eventKey,
      geometry: drawing,
      threat: threat + (entry.renewals ?? 0),
    },
    touchesFlorida: entry.message.zones.some(isInFlorida),
    floridaCounties: () => floridaCountiesOf(entry.message),
    bounds: boundsOfAll([...rule.areas, ...touched.map(({ area }) => area)], rule.marginKm),
    namedArea,
    // Of all that `byZones` and `byPolygon` read from the entry.
    footprint: digestOf([namedArea, outlinesVersionOf(entry, zones), entry.message.alert.event].join()),
    covers: (point) => match(zones.locate(point)) !== undefined,
  };
}
