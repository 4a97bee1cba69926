import { NEAR_KM } from '@storm/core/console/desk-map';
import { boundsAround, boundsOf, type Area, type Bounds, type Position } from '@storm/core/geo/geometry';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import { ZoneIndex, type ZoneShapes } from '../../evac/shapes/zone-index.ts';
import { countPhones, type Census } from '../../push/matching/census-count.ts';
import { CoverIndex } from '../../push/matching/cover-index.ts';
import type { Coverage } from '../../push/notice.ts';

/** Some of a county's evacuation zones, and a box around the county. */
export interface CountyZones {
  county: string;
  names: string[];
  bounds: Bounds;
}

/** The ground that a thing on the map stands for. */
export type Ground =
  'everywhere' | { near: LatLon } | { areas: Area[]; zones?: { map: ZoneShapes; of: CountyZones[] } };

function inZones(map: ZoneShapes, counties: CountyZones[]): Coverage['nearby'] {
  const index = new ZoneIndex(map);
  return {
    boxes: counties.map(({ bounds }) => bounds),
    covers(point) {
      const zone = index.zoneAt(point);
      return (
        !!zone && counties.some(({ county, names }) => county === zone.county && names.includes(zone.name))
      );
    },
  };
}

export function phonesOn({ census, ground }: { census: Census; ground: Ground }): number {
  if (ground === 'everywhere') return countPhones(census, [-180, -90, 180, 90], () => true);
  if ('near' in ground) {
    const { near } = ground;
    return countPhones(census, boundsAround(near, NEAR_KM), (point) => distanceKm(near, point) <= NEAR_KM);
  }
  const { areas, zones } = ground;
  const index = new CoverIndex([{ inside: areas, nearby: zones && inZones(zones.map, zones.of) }]);
  const boxes = [...areas.map(boundsOf), ...(zones?.of.map(({ bounds }) => bounds) ?? [])];
  const corners = boxes.flatMap(([west, south, east, north]): Position[] => [
    [west, south],
    [east, north],
  ]);
  const bounds = boundsOf({ type: 'LineString', coordinates: corners });
  return countPhones(census, bounds, ({ lat, lon }) => index.partAt(lat, lon) !== undefined);
}
