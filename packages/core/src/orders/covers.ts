// Whether a directive is meant for one home.
import { contains, distanceToKm } from '../geo/geometry.ts';
import type { LatLon } from '../geo/point.ts';
import type { HomeKind } from '../places/household.ts';
import type { Group, Order } from './order.ts';
import type { Standing, Stated } from './standing.ts';

/** A home, as far as orders tell one from another. */
export interface Residence {
  point: LatLon;
  /** Its own county first. A second one is so near that the home could be in either. */
  counties: readonly string[];
  /** Empty outside every zone, and undefined when that is not known. A rounded point can be in several. */
  zones: readonly string[] | undefined;
  /** A city or a rough fix. The home is then in at most one of `zones`. */
  isGeneralArea: boolean;
  kind: HomeKind | undefined;
}

/** In this order, so that `Math.min` is "and" and `YES - cover` is "not". */
export const [NO, MAYBE, YES] = [0, 1, 2];

/** How far from its point a home in a general area may be. */
const GENERAL_AREA_KM = 10;

function inPolygon({ area }: Order, { point, isGeneralArea }: Residence): number {
  if (!area) return YES;
  if (isGeneralArea) return distanceToKm(area, point) <= GENERAL_AREA_KM ? MAYBE : NO;
  return contains(area, point) ? YES : NO;
}

function inZone({ zone }: Group, { zones, isGeneralArea }: Residence): number {
  if (!zone) return YES;
  if (zones && !zones.includes(zone)) return NO;
  return zones && !isGeneralArea ? YES : MAYBE;
}

function inPlace({ place, isCoast }: Group, { zones }: Residence): number {
  if (!place) return YES;
  return isCoast && zones?.length === 0 ? NO : MAYBE;
}

/** Any home could be low-lying, for all we know. */
function isOfKind({ home }: Group, { kind }: Residence): number {
  if (home === 'low-lying') return MAYBE;
  return !home || home === kind ? YES : NO;
}

const inGroup = (group: Group, home: Residence): number =>
  Math.min(isOfKind(group, home), inZone(group, home), inPlace(group, home));

/** With zones or two kinds of directive in it, a message's polygon only says whose phones were to ring. */
export const drawsItsPlace = ({ area, directives }: Order): boolean =>
  area !== null &&
  directives.every(({ action, zone, place }) => action === directives[0]!.action && (place || !zone));

function isMeant({ directive, order }: Stated, home: Residence): number {
  const { zone, place, except = [], isDoubtful } = directive;
  const named = inGroup(drawsItsPlace(order) ? { zone, home: directive.home } : directive, home);
  if (named === NO) return NO;
  // A polygon has at most 100 corners, so it can cut off part of a zone that the words name whole.
  const isNamedAnywhere = (zone || directive.home) && !place;
  return Math.min(
    named,
    Math.max(inPolygon(order, home), isNamedAnywhere ? MAYBE : NO),
    ...except.map((group) => YES - inGroup(group, home)),
    isDoubtful ? MAYBE : YES,
  );
}

/** `NO`, `MAYBE` or `YES`. A rounded point that lies in several zones is covered if it is in any of them. */
export function covers(standing: Standing, home: Residence): number {
  const { zones } = home;
  if (zones && zones.length > 1 && !home.isGeneralArea)
    return Math.max(...zones.map((zone) => covers(standing, { ...home, zones: [zone] })));
  return Math.min(isMeant(standing, home), ...standing.partLifts.map((lift) => YES - isMeant(lift, home)));
}
