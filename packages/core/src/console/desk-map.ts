// What the desk's map shows beside the public layers: where orders stand, and how many phones lie under each thing.
import type { Shelter } from '../evac/features.ts';
import type { Road } from '../evac/routes.ts';
import { shelterState } from '../evac/shelters.ts';
import type { Freshness } from '../freshness.ts';
import type { Area } from '../geo/geometry.ts';
import { groupBy } from '../group-by.ts';
import { covers, drawsItsPlace, YES } from '../orders/covers.ts';
import type { Directive } from '../orders/order.ts';
import type { Standing } from '../orders/standing.ts';
import type { Instant } from '../time.ts';

export type ThingKind =
  'alert' | 'alerts' | 'cone' | 'wind' | 'order' | 'orders' | 'shelter' | 'closure' | 'route' | 'gauge';

/**
 * Names a thing on the map. An alert goes by its event key, and a cone or a wind map by its storm's id.
 * `alerts` are all those of one name, and `orders` all that ask the same.
 */
export const thingKey = (kind: ThingKind, id: string): string => `${kind} ${id}`;

/** A shelter, closure or gauge is a point, so the phones under it are those this near: three miles. */
export const NEAR_KM = 4.83;

/** A phone counts once under each thing that covers any of its places, whatever it has switched off. */
export interface PhoneCounts {
  /** When the phones were read. */
  countedAt: Instant;
  total: number;
  /** By `thingKey`. A thing that is absent has not been counted. */
  under: Record<string, number>;
}

/** All that stands in one county and asks the same, as far as a map can show it. */
export interface OrderArea {
  id: string;
  county: string;
  action: Directive['action'];
  directives: Directive[];
  /** On the state's map. */
  zones: string[];
  polygons: Area[];
  isWholeCounty: boolean;
  /** False if it has a part that has no outline, such as mobile homes or an exception. */
  isExact: boolean;
}

/** Staff close a route for its whole length in a county, so it has no point to mark. */
export interface ClosedRoute extends Road {
  note?: string | null;
  author: string;
  updatedAt: Instant;
}

export interface DeskMap {
  orders: OrderArea[];
  closedRoutes: ClosedRoute[];
  /** The Florida counties of each alert, by event key. */
  alertCounties: Record<string, string[]>;
  /** Null until the first count is done. */
  phones: PhoneCounts | null;
  /** Of the counties' messages, which most orders come in. */
  freshness: Freshness;
}

export const hasOutline = ({ zones, polygons, isWholeCounty }: OrderArea): boolean =>
  isWholeCounty || zones.length + polygons.length > 0;

/** The hundreds of sites that nobody has announced would bury those that matter. */
export const isInUse = (shelter: Shelter, now: number): boolean =>
  ['open', 'full', 'ordered-out'].includes(shelterState(shelter, now));

type Outline = { zone: string } | { polygon: Area } | 'county' | undefined;

function outlineOf(standing: Standing, county: string, mappedZones: readonly string[]): Outline {
  const { directive, order } = standing;
  const { zone, home, place, isDoubtful } = directive;
  if (isDoubtful || home) return undefined;
  if (!zone) {
    if (order.area) return !place || drawsItsPlace(order) ? { polygon: order.area } : undefined;
    return place ? undefined : 'county';
  }
  // A zone is drawn whole, so only if the app would tell any house in it the same.
  const point = { lat: 0, lon: 0 };
  const house = { point, counties: [county], zones: [zone], isGeneralArea: false, kind: 'house' } as const;
  const isWhole = covers({ ...standing, order: { ...order, area: null } }, house) === YES;
  return isWhole && mappedZones.includes(zone) ? { zone } : undefined;
}

export function orderAreasOf(
  county: string,
  inForce: readonly Standing[],
  mappedZones: readonly string[],
): OrderArea[] {
  return [...groupBy(inForce, ({ directive }) => directive.action)].map(([action, own]) => {
    const outlines = own.map((standing) => outlineOf(standing, county, mappedZones));
    const drawn = outlines.filter((outline) => typeof outline === 'object');
    const hasGaps = own.some(({ directive, partLifts }) => directive.except?.length || partLifts.length);
    return {
      id: `${county} ${action}`,
      county,
      action,
      directives: own.map(({ directive }) => directive),
      zones: [...new Set(drawn.flatMap((outline) => ('zone' in outline ? outline.zone : [])))].sort(),
      polygons: [...new Set(drawn.flatMap((outline) => ('polygon' in outline ? outline.polygon : [])))],
      isWholeCounty: outlines.includes('county'),
      isExact: !hasGaps && !outlines.includes(undefined),
    };
  });
}
