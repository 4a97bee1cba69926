import { z } from 'zod';
import { Shelter } from '../evac/features.ts';
import { decodePath } from '../evac/path-codec.ts';
import { routesFor, type Stretch } from '../evac/routes.ts';
import { sheltersFor } from '../evac/near-shelters.ts';
import { compareZones, ZONE_EDGE_KM, zoneAnswer } from '../evac/zones.ts';
import { Freshness } from '../freshness.ts';
import { contains, nearestOn, type Area } from '../geo/geometry.ts';
import { CELL_REACH_KM, distanceKm, isRounded, type LatLon } from '../geo/point.ts';
import { Instant } from '../time.ts';
import { nothingKnown } from './known.ts';
import type { ZoneAnswer } from '../evac/findings.ts';
import type { EvacReport } from './report.ts';

/** About a metre. */
export const PACK_STEPS_PER_DEGREE = 1e5;

const Path = z.array(z.number());

/** What a phone keeps around a saved place. It holds nothing live, so it changes only with the state's maps. */
export const EvacPack = z.object({
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).describe('The zones are cut to this box'),
  zones: z
    .array(z.object({ name: z.string(), polygons: z.array(z.array(Path)) }))
    .describe('First to leave first'),
  mappedCounties: z.array(z.string()),
  roads: z.array(
    z.object({ id: z.string(), name: z.string(), county: z.string().nullable(), paths: z.array(Path) }),
  ),
  roadsUpdatedAt: Instant,
  shelters: z.array(Shelter),
  freshness: Freshness,
});
export type EvacPack = z.infer<typeof EvacPack>;

/** The point to ask a pack for. A GPS place that moves a little keeps its pack. */
export function packPoint({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

export function packCovers({ bounds: [west, south, east, north] }: EvacPack, { lat, lon }: LatLon): boolean {
  return lon > west && lon < east && lat > south && lat < north;
}

export function zonesIn(pack: EvacPack): { name: string; area: Area }[] {
  return pack.zones.map(({ name, polygons }) => ({
    name,
    area: {
      type: 'MultiPolygon',
      coordinates: polygons.map((rings) => rings.map((ring) => decodePath(ring, PACK_STEPS_PER_DEGREE))),
    },
  }));
}

export function stretchesIn(pack: EvacPack): Stretch[] {
  return pack.roads.flatMap(({ paths, ...road }) =>
    paths.map((path) => ({ road, path: decodePath(path, PACK_STEPS_PER_DEGREE) })),
  );
}

/** How far a pack's outlines may be from the state's. */
const PACK_ERROR_KM = 0.005;

interface ZoneAround {
  name: string;
  isIn: boolean;
  edgeKm: number;
}

/** Measuring walks every outline, and each sign and list of a place asks again. */
const measured = new WeakMap<EvacPack, WeakMap<LatLon, ZoneAround[]>>();

/** A pack's zones as seen from a point, first to leave first. */
function zonesAround(pack: EvacPack, point: LatLon): ZoneAround[] {
  const byPoint = measured.get(pack) ?? new WeakMap<LatLon, ZoneAround[]>();
  const zones =
    byPoint.get(point) ??
    zonesIn(pack)
      .sort((a, b) => compareZones(a.name, b.name))
      .map(({ name, area }) => ({
        name,
        isIn: contains(area, point),
        edgeKm: nearestOn(area, point).distanceKm,
      }));
  measured.set(pack, byPoint.set(point, zones));
  return zones;
}

/** Nearer than this to an outline, a pack cannot tell which side of it the place is on. */
const doubtKm = (point: LatLon): number => PACK_ERROR_KM + (isRounded(point) ? CELL_REACH_KM : 0);

function zoneFromPack(
  pack: EvacPack,
  point: LatLon,
  county: string | null,
  zones = zonesAround(pack, point),
): ZoneAnswer {
  const own = zones.find(({ isIn }) => isIn);
  return zoneAnswer({
    zone: zones.find(({ isIn, edgeKm }) => isIn || edgeKm <= doubtKm(point))?.name,
    alsoIn: own && [own.name],
    closeBy: zones.find(({ edgeKm }) => edgeKm <= ZONE_EDGE_KM)?.name,
    isCountyMapped: county === null ? undefined : pack.mappedCounties.includes(county),
  });
}

/**
 * The server answers for the cell around a rounded point, and the pack decides for the exact one. Where the pack
 * cannot, the zone that leaves first counts: on an outline, or when its map is older and lacks the server's zone.
 */
export function withZoneFromPack(report: EvacReport, pack: EvacPack, point: LatLon): EvacReport {
  const zones = zonesAround(pack, point);
  const [told, exact] = [report.zone, zoneFromPack(pack, point, report.county, zones)];
  const decides =
    zones.every(({ edgeKm }) => edgeKm > doubtKm(point)) &&
    zones.some(({ name, isIn, edgeKm }) => name === told.zoneLetter && (isIn || edgeKm <= 2 * CELL_REACH_KM));
  const leavesSooner =
    exact.zoneLetter !== null &&
    (told.zoneLetter === null || compareZones(exact.zoneLetter, told.zoneLetter) < 0);
  return decides || leavesSooner || told.because === 'not-loaded' ? { ...report, zone: exact } : report;
}

/** Within this distance, one point in the surge area is taken to put the other in it too. */
const SHARES_SURGE_KM = 3;

/** The dangers in a `known` report from nearby carry over, and its reassurances do not. */
function carriedOver(
  place: LatLon & { county: string | null },
  known: EvacReport | undefined,
): Omit<EvacReport, 'zone' | 'routes' | 'shelters' | 'freshness'> {
  const sharesSurge = known?.surge.result === 'in' && distanceKm(place, known.point) <= SHARES_SURGE_KM;
  const nothing = nothingKnown({ lat: place.lat, lon: place.lon }, place.county);
  return {
    ...nothing,
    surge: sharesSurge ? { ...known.surge, decidedBy: 'nearby' } : nothing.surge,
    alerts: known?.alerts ?? [],
    orders: known?.county === place.county ? known.orders : [],
    recovery: known?.recovery ?? [],
    contacts: known?.county === place.county ? known.contacts : null,
    order: { result: 'unknown' },
    mustShelter: known?.mustShelter ?? false,
    shelterCalls: known?.shelterCalls ?? [],
    winds: known?.winds ?? null,
    sources: {
      ...nothing.sources,
      zones: 'stale',
      routes: 'stale',
      closures: 'unavailable',
      openShelters: known ? 'stale' : 'unavailable',
      weather: 'unavailable',
    },
  };
}

/** A report for a point that the server was never asked about. Zone and distances come from the pack. */
export function reportFromPack(
  pack: EvacPack,
  place: LatLon & { county: string | null },
  known: EvacReport | undefined,
): EvacReport {
  const shelters = new Map(
    [...pack.shelters, ...(known?.shelters ?? [])].map((shelter) => [shelter.id, shelter]),
  );
  const routes = routesFor(place, stretchesIn(pack), pack.roadsUpdatedAt).map((route) => {
    const closed = known?.routes.find(({ id, status }) => id === route.id && status === 'closed');
    return closed ? { ...closed, geometry: route.geometry, distanceKm: route.distanceKm } : route;
  });
  return {
    ...carriedOver(place, known),
    zone: zoneFromPack(pack, place, place.county),
    routes,
    shelters: sheltersFor(place, [...shelters.values()]),
    freshness: { state: 'stale', checkedAt: (known ?? pack).freshness.checkedAt },
  };
}

/** The same without a pack. A zone then carries over only within a short walk. */
export function reportFromNeighbour(
  known: EvacReport,
  place: LatLon & { county: string | null },
): EvacReport {
  const sharesZone = known.zone.result === 'in' && distanceKm(place, known.point) <= ZONE_EDGE_KM;
  return {
    ...carriedOver(place, known),
    zone: sharesZone ? known.zone : { result: 'unknown', zoneLetter: null, because: 'not-loaded' },
    routes: known.routes
      .map((route) => ({ ...route, distanceKm: nearestOn(route.geometry, place).distanceKm }))
      .sort((a, b) => a.distanceKm - b.distanceKm),
    shelters: sheltersFor(place, known.shelters),
    freshness: { state: 'stale', checkedAt: known.freshness.checkedAt },
  };
}
