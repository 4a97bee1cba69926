import { z } from 'zod';
import { distanceKm, type LatLon } from '../geo/point.ts';

export const SiteId = z.enum(['AMX', 'BYX', 'EVX', 'JAX', 'MLB', 'TBW', 'TLH']);
export type SiteId = z.infer<typeof SiteId>;

export interface RadarSite extends LatLon {
  id: SiteId;
  name: string;
}

/** Florida's NEXRAD radars. */
export const RADAR_SITES: readonly RadarSite[] = [
  { id: 'EVX', name: 'Eglin AFB', lat: 30.565, lon: -85.9217 },
  { id: 'JAX', name: 'Jacksonville', lat: 30.4846, lon: -81.7019 },
  { id: 'BYX', name: 'Key West', lat: 24.5975, lon: -81.7032 },
  { id: 'MLB', name: 'Melbourne', lat: 28.1132, lon: -80.6541 },
  { id: 'AMX', name: 'Miami', lat: 25.6111, lon: -80.4127 },
  { id: 'TLH', name: 'Tallahassee', lat: 30.3976, lon: -84.3289 },
  { id: 'TBW', name: 'Tampa Bay', lat: 27.7055, lon: -82.4018 },
];

export const siteById = (id: SiteId): RadarSite => RADAR_SITES.find((site) => site.id === id)!;

/** Farther out, the beam passes over most rain. */
const REACH_KM = 230;

export const reaches = (site: RadarSite, point: LatLon): boolean => distanceKm(site, point) <= REACH_KM;

/** The nearest radar of `among`, or undefined when that is empty. */
export function nearestSite(point: LatLon, among: readonly RadarSite[] = RADAR_SITES): RadarSite | undefined {
  const distances = among.map((site) => distanceKm(point, site));
  return among[distances.indexOf(Math.min(...distances))];
}
