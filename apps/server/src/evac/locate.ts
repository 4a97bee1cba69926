import { ZONE_EDGE_KM, zoneAnswer } from '@storm/core/evac/zones';
import type { LatLon } from '@storm/core/geo/point';
import type { Location } from '@storm/core/situation/findings';
import { countiesAt } from '@storm/florida/county-outlines';
import { townAt } from '@storm/florida/town-areas';
import type { ZoneIndex } from './shapes/zone-index.ts';

/** A zone settles which side of a county line a point is on. A few counties draw theirs well across the line. */
function countiesOf(point: LatLon, ofZone: string | null | undefined): string[] {
  const near = countiesAt(point).map(({ name }) => name);
  if (!ofZone) return near;
  return near.includes(ofZone) ? [ofZone] : [...near, ofZone];
}

/** The county and evacuation zone of a point, as far as they can be told. */
export function locate(map: ZoneIndex | undefined, { lat, lon }: LatLon): Location {
  const point = { lat, lon };
  const [zone, ...others] = map?.zonesAt(point) ?? [];
  const [county = null, ...nearCounties] = countiesOf(point, zone?.county);
  const isCountyMapped = county === null ? undefined : map?.counties.has(county);
  const town = isCountyMapped && townAt(point);
  return {
    point,
    county,
    nearCounties,
    zone: zoneAnswer(
      map && {
        zone: zone?.name,
        alsoIn: others.map(({ name }) => name),
        closeBy: map.zoneCloseTo(point, ZONE_EDGE_KM)?.name,
        isCountyMapped,
      },
    ),
    townZones: town
      ? map!.zonesOver(town.area).flatMap((each) => (each.county === county ? each.name : []))
      : undefined,
  };
}
