import { z } from 'zod';
import { distanceKm, LatLon } from '../geo/point.ts';
import { HOUR, Instant } from '../time.ts';
import { KM_PER_MILE } from '../units.ts';
import { FloodCategory, isHighWater, onceOld, rankOf } from './flood.ts';

export const RIVER_REACH_MILES = 25;
/** Readings can be two hours late, and some gauges send only a few a day. */
const SILENT_AFTER_MS = 6 * HOUR;
/** Forecasts are in steps of 6 hours, so a crest may come this long after its time. */
const CREST_LASTS_MS = 6 * HOUR;
const MOST_LISTED = { calm: 3, high: 8 };

const StageFeet = z.number().nullable().describe("Above the gauge's own zero, so it is no depth");

export const RiverGauge = LatLon.extend({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['river', 'lake', 'tidal']),
  time: Instant.nullable().describe('Of the last reading. Null when there is none.'),
  stageFeet: StageFeet,
  category: FloodCategory.describe('The worse of the reading and the forecast'),
  observedCategory: FloodCategory,
  crest: z.object({ time: Instant, stageFeet: StageFeet, category: FloodCategory }).nullable(),
  floodStageFeet: StageFeet.describe('Looked up only during high water'),
  impact: z
    .object({ stageFeet: z.number(), statement: z.string() })
    .nullable()
    .describe("What floods at the reading or the crest, in the weather service's words"),
}).meta({ id: 'RiverGauge' });
export type RiverGauge = z.infer<typeof RiverGauge>;

export const NearbyRiver = RiverGauge.extend({ distanceKm: z.number() });
export type NearbyRiver = z.infer<typeof NearbyRiver>;

export const isRiverSilent = ({ time }: RiverGauge, now: number): boolean =>
  !time || now - Date.parse(time) > SILENT_AFTER_MS;

/** A forecast can be far behind the river, so it may raise the category and never lowers it. */
export function worseOf(observed: FloodCategory, forecast: FloodCategory = 'unknown'): FloodCategory {
  return isHighWater(forecast) && rankOf(forecast) > rankOf(observed) ? forecast : observed;
}

/** What a gauge's report still says at `now`, on the server or in a phone's saved copy. */
export function riverAt<Gauge extends RiverGauge>(gauge: Gauge, now: number): Gauge {
  const observedCategory = isRiverSilent(gauge, now)
    ? onceOld(gauge.observedCategory)
    : gauge.observedCategory;
  const crest = gauge.crest && now - Date.parse(gauge.crest.time) <= CREST_LASTS_MS ? gauge.crest : null;
  return { ...gauge, observedCategory, crest, category: worseOf(observedCategory, crest?.category) };
}

/** Those in high water, worst first, and then the nearest of the others. */
export function riversNear(gauges: readonly RiverGauge[], point: LatLon, now: number): NearbyRiver[] {
  const near = gauges
    .flatMap((gauge) => {
      const km = distanceKm(point, gauge);
      return km <= RIVER_REACH_MILES * KM_PER_MILE
        ? riverAt({ ...gauge, distanceKm: Math.round(km * 10) / 10 }, now)
        : [];
    })
    .sort((a, b) => a.distanceKm - b.distanceKm);
  const worstFirst = (a: NearbyRiver, b: NearbyRiver): number => rankOf(b.category) - rankOf(a.category);
  const high = near.filter(({ category }) => isHighWater(category));
  // The nearest is the likeliest to reach the home, however many are worse.
  const listed = [...high.slice(0, 1), ...high.slice(1).sort(worstFirst)].slice(0, MOST_LISTED.high);
  // The tide has its own chart, on another datum.
  const calm = near.filter(({ category, kind }) => !isHighWater(category) && kind !== 'tidal');
  return [...listed.sort(worstFirst), ...calm.slice(0, MOST_LISTED.calm)];
}
