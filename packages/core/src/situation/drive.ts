import { z } from 'zod';
import { RoadEvent } from '../evac/features.ts';
import { Freshness } from '../freshness.ts';
import { bearingDegrees, distanceKm, KM_PER_DEGREE, travel, type LatLon } from '../geo/point.ts';
import { AlertBrief, Facts } from './facts.ts';

/** To each side of the line. We do not know which roads the driver will take. */
export const CORRIDOR_KM = 30;
export const LONGEST_DRIVE_KM = 2000;
const MILESTONE_EVERY_KM = 10;

type Region = (point: LatLon) => boolean;

const inKeys: Region = ({ lat }) => lat < 25.3;
const onMainland: Region = (point) => !inKeys(point);
const inLowerKeys: Region = (point) => inKeys(point) && point.lon < -81.1;
const onPeninsula: Region = ({ lat, lon }) => lat < 29.4 && lon > -83.2;
const westOfBigBend: Region = ({ lat, lon }) => lat > 29 && lon < -83.2;

/** A straight line between these regions would cross the sea, so the corridor bends. In order, going north. */
const GATEWAYS: { name: string; at: LatLon; from: Region; to: Region }[] = [
  { name: 'Marathon', at: { lat: 24.71, lon: -81.09 }, from: inLowerKeys, to: onMainland },
  { name: 'Key Largo', at: { lat: 25.12, lon: -80.42 }, from: inKeys, to: onMainland },
  { name: 'Florida City', at: { lat: 25.45, lon: -80.48 }, from: inKeys, to: onMainland },
  {
    name: 'Wildwood',
    at: { lat: 28.85, lon: -82.09 },
    from: (point) => onPeninsula(point) && point.lat < 28.85,
    to: westOfBigBend,
  },
  { name: 'Lake City', at: { lat: 30.29, lon: -82.8 }, from: onPeninsula, to: westOfBigBend },
];

/** A point on the way, and how far along it is. */
export interface Milestone extends LatLon {
  alongKm: number;
}

/** The middle of the corridor, from start to end. It is not a route. */
export function corridorBetween(start: LatLon, end: LatLon): Milestone[] {
  const passed = (a: LatLon, b: LatLon): LatLon[] =>
    GATEWAYS.filter(({ from, to }) => from(a) && to(b)).map(({ at }) => at);
  const milestones: Milestone[] = [{ lat: start.lat, lon: start.lon, alongKm: 0 }];
  for (const corner of [...passed(start, end), ...passed(end, start).reverse(), end]) {
    const last = milestones.at(-1)!;
    const legKm = distanceKm(last, corner);
    const steps = Math.ceil(legKm / MILESTONE_EVERY_KM);
    for (let step = 1; step <= steps; step++) {
      const km = (legKm * step) / steps;
      milestones.push({ ...travel(last, bearingDegrees(last, corner), km), alongKm: last.alongKm + km });
    }
  }
  return milestones;
}

/** Those of `things` that lie in the corridor, in the order in which they are passed. */
export function alongTheWay<Thing extends LatLon>(
  corridor: readonly Milestone[],
  things: readonly Thing[],
  reachKm = CORRIDOR_KM,
): (Thing & { alongKm: number })[] {
  return things
    .flatMap((thing) => {
      let [nearest, leastKm]: [Milestone | undefined, number] = [undefined, Infinity];
      for (const milestone of corridor) {
        if (Math.abs(milestone.lat - thing.lat) * KM_PER_DEGREE > reachKm) continue;
        const km = distanceKm(milestone, thing);
        if (km < leastKm) [nearest, leastKm] = [milestone, km];
      }
      return nearest && leastKm <= reachKm ? { ...thing, alongKm: Math.round(nearest.alongKm) } : [];
    })
    .sort((a, b) => a.alongKm - b.alongKm);
}

const along = { alongKm: z.number().describe('From the start, along the corridor') };

/** The reply of `GET /evac/drive`. */
export const DriveReport = z.object({
  destination: Facts.extend({
    hasOrder: z.boolean().describe('An evacuation order for it or its county is not known to be lifted'),
  }),
  alerts: z
    .array(AlertBrief.extend(along))
    .describe('Watches and warnings on the way, each where it is first met'),
  closures: z.array(RoadEvent.extend(along)).describe('In Florida only'),
  sources: z.object({
    alerts: Freshness.shape.state,
    orders: Freshness.shape.state,
    closures: Freshness.shape.state,
  }),
  freshness: Freshness,
});
export type DriveReport = z.infer<typeof DriveReport>;
