import { containsIndexed } from '@storm/core/geo/banded-area';
import { boundsAround, boundsOf, type Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { countyAt, outlineOf } from '@storm/florida/county-outlines';
import { BoxIndex } from './box-index.ts';
import { outlineDistanceKm } from './outline-distance.ts';
import { kindOf, ZONE_KINDS, type ZoneKey, type ZoneKind } from './zone.ts';

/** A beach, bridge or boat in no land zone belongs to the nearest one within this distance. */
export const OFFSHORE_KM = 10;

interface Shape {
  key: ZoneKey;
  area: Area;
}

export type FloridaShapes = Record<ZoneKind, BoxIndex<Shape>>;

export function floridaShapes(areas: [ZoneKey, Area][]): FloridaShapes {
  const shapes = areas.map(([key, area]) => ({ key, area }));
  const ofKind = (kind: ZoneKind) => [
    kind,
    new BoxIndex(
      shapes.filter(({ key }) => kindOf(key) === kind),
      ({ area }) => boundsOf(area),
    ),
  ];
  return Object.fromEntries(ZONE_KINDS.map(ofKind));
}

/** Where a point lies among Florida's zones. Each answer is worked out once, and only if it is asked for. */
export class PointZones {
  readonly point: LatLon;
  readonly #shapes: FloridaShapes;
  readonly #inside: Partial<Record<ZoneKind, ZoneKey | null>> = {};
  readonly #nearest: Partial<Record<ZoneKind, ZoneKey | null>> = {};
  #county: { found: ReturnType<typeof countyAt> } | undefined;

  constructor(point: LatLon, shapes: FloridaShapes) {
    this.point = point;
    this.#shapes = shapes;
  }

  /** Its FIPS code, from the bundled outlines. Undefined outside Florida and its inshore waters. */
  get county(): string | undefined {
    return (this.#county ??= { found: countyAt(this.point) }).found?.fips;
  }

  get isOnFloridaLand(): boolean {
    if (this.#shapes.forecast.items.length) return this.#zoneAround('forecast') !== null;
    return !!this.county && containsIndexed(outlineOf(this.#county!.found!), this.point);
  }

  zone(kind: ZoneKind): ZoneKey | null {
    return this.#zoneAround(kind) ?? this.#zoneNear(kind);
  }

  #zoneAround(kind: ZoneKind): ZoneKey | null {
    const known = this.#inside[kind];
    if (known !== undefined) return known;
    const shape = this.#shapes[kind].around(this.point).find(({ area }) => containsIndexed(area, this.point));
    return (this.#inside[kind] = shape?.key ?? null);
  }

  #zoneNear(kind: ZoneKind): ZoneKey | null {
    const known = this.#nearest[kind];
    if (known !== undefined) return known;
    let [nearest, reachKm]: [ZoneKey | null, number] = [null, OFFSHORE_KM];
    const around = boundsAround(this.point, reachKm);
    // Across the state line a point is in no Florida zone either, but it is not offshore.
    for (const { key, area } of this.county ? this.#shapes[kind].touching(around) : []) {
      const distanceKm = outlineDistanceKm(area, this.point, reachKm);
      if (distanceKm <= reachKm) [nearest, reachKm] = [key, distanceKm];
    }
    return (this.#nearest[kind] = nearest);
  }
}
