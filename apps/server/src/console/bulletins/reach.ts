import { cross, edgesOf, polygonThrough, type Target } from '@storm/core/console/target';
import { contains, pathsOf, polygonsOf, toLatLon, type Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { COUNTIES, countyByFips, type County } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';
import { HttpError } from '../../runtime/http/errors.ts';

/** An area that takes in a third of the counties is as grave as the whole state, however it was chosen. */
const STATEWIDE_FROM_COUNTIES = 23;

export interface Reach {
  area: Area;
  areaDesc: string;
  isStatewide: boolean;
}

export function requireCounty(fips: string): County {
  const county = countyByFips(fips);
  if (!county) throw new HttpError(400, 'invalid_request', `county: ${fips} is not a Florida county.`);
  return county;
}

export function joinAreas(areas: readonly Area[]): Area {
  return { type: 'MultiPolygon', coordinates: areas.flatMap(polygonsOf) };
}

function nameAll(counties: readonly County[]): string {
  const names = new Intl.ListFormat('en-GB').format(counties.map(({ name }) => name));
  return `${names} ${counties.length === 1 ? 'County' : 'counties'}`;
}

function countiesTouchedBy(corners: LatLon[]): County[] {
  const [polygon, edges] = [polygonThrough(corners), edgesOf(corners)];
  const meets = (ring: LatLon[]): boolean =>
    contains(polygon, ring[0]!) || edgesOf(ring).some((border) => edges.some((edge) => cross(edge, border)));
  return COUNTIES.filter((county) => {
    const outline = outlineOf(county);
    return contains(outline, corners[0]!) || pathsOf(outline).some((ring) => meets(ring.map(toLatLon)));
  });
}

export function reachOf(target: Target): Reach {
  if (target.kind === 'polygon') {
    const touched = countiesTouchedBy(target.corners);
    return {
      area: polygonThrough(target.corners),
      areaDesc: touched.length ? `Parts of ${nameAll(touched)}` : 'An area offshore or outside Florida',
      isStatewide: touched.length >= STATEWIDE_FROM_COUNTIES,
    };
  }
  const chosen = new Set(target.kind === 'state' ? COUNTIES : target.counties.map(requireCounty));
  const counties = COUNTIES.filter((county) => chosen.has(county));
  return {
    area: joinAreas(counties.map(outlineOf)),
    areaDesc: counties.length === COUNTIES.length ? 'All of Florida' : nameAll(counties),
    isStatewide: counties.length >= STATEWIDE_FROM_COUNTIES,
  };
}
