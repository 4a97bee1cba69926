// Every height here is in feet above mean higher high water (MHHW): the normal high tide, which is about where
// ground that is usually dry begins.
import { z } from 'zod';
import { distanceKm, LatLon } from '../geo/point.ts';
import { HOUR, Instant, MINUTE, toInstant } from '../time.ts';
import { onceOld, type FloodCategory } from './flood.ts';
import { feetAt, LevelSeries, levelsOf, type Level } from './series.ts';

/** Readings come every 6 minutes, and a little late. */
const SILENT_AFTER_MS = HOUR;
const TREND = { overMs: 30 * MINUTE, leastFeet: 0.05 };
/** Farther than this, a gauge may be in another bay, where a storm does something else. */
export const TIDE_NEAR_KM = 25;
/** A gauge that reports stands in for a silent one if it is no more than this much farther. */
const DETOUR_KM = 50;

const Feet = z.number().nullable();

export const FloodLevels = z.object({ minor: Feet, moderate: Feet, major: Feet });
export type FloodLevels = z.infer<typeof FloodLevels>;

export const TideGauge = LatLon.extend({
  id: z.string(),
  station: z.string().describe("The station's name"),
  time: Instant.nullable().describe('Of the last reading. Null when there is none.'),
  feetAboveHighTide: Feet,
  feetAbovePredicted: Feet.describe('What the weather adds to the tide: the surge'),
  trend: z.enum(['rising', 'falling', 'steady']).nullable(),
  floodsAtFeet: Feet.describe('Where minor flooding starts, above MHHW'),
  floodLevels: FloodLevels,
}).meta({ id: 'TideGauge' });
export type TideGauge = z.infer<typeof TideGauge>;

export const HighTide = z.object({ time: Instant, feet: z.number() });
export type HighTide = z.infer<typeof HighTide>;

export const Tide = TideGauge.extend({
  distanceKm: z.number(),
  observed: LevelSeries,
  predicted: LevelSeries.describe('The tide table, which ignores the weather'),
  highTides: z.array(HighTide),
}).meta({ id: 'Tide' });
export type Tide = z.infer<typeof Tide>;

/** Gauges read to a thousandth, and subtraction leaves digits beyond that. */
export const roundFeet = (feet: number): number => Math.round(feet * 1000) / 1000;

function trendOf(levels: readonly Level[], last: Level): TideGauge['trend'] {
  const earlier = levels.findLast(({ at }) => at <= last.at - TREND.overMs);
  if (!earlier || last.at - earlier.at > 2 * TREND.overMs) return null;
  const rise = last.feet - earlier.feet;
  return Math.abs(rise) < TREND.leastFeet ? 'steady' : rise > 0 ? 'rising' : 'falling';
}

export function lastReading(
  observed: LevelSeries,
  predicted: LevelSeries,
): Pick<TideGauge, 'time' | 'feetAboveHighTide' | 'feetAbovePredicted' | 'trend'> {
  const levels = levelsOf(observed);
  const last = levels.at(-1);
  if (!last) return { time: null, feetAboveHighTide: null, feetAbovePredicted: null, trend: null };
  const expected = feetAt(predicted, last.at);
  return {
    time: toInstant(last.at),
    feetAboveHighTide: last.feet,
    feetAbovePredicted: expected === null ? null : roundFeet(last.feet - expected),
    trend: trendOf(levels, last),
  };
}

export const isTideSilent = ({ time }: TideGauge, now: number): boolean =>
  !time || now - Date.parse(time) > SILENT_AFTER_MS;

export function tideCategory(gauge: TideGauge, now: number): FloodCategory {
  const { feetAboveHighTide: feet, floodLevels: levels } = gauge;
  if (feet === null) return 'unknown';
  const reached = (['major', 'moderate', 'minor'] as const).find(
    (name) => feet >= (levels[name] ?? Infinity),
  );
  const category = reached ?? (levels.minor === null ? 'unknown' : 'no_flooding');
  return isTideSilent(gauge, now) ? onceOld(category) : category;
}

/** The nearest gauge within reach. If that one is silent and a neighbour reports, the neighbour, and the silent one. */
export function chooseTideGauge<Gauge extends TideGauge>(
  gauges: readonly Gauge[],
  point: LatLon,
  { reachKm, now }: { reachKm: number; now: number },
): { chosen: Gauge; km: number; silent: Gauge | undefined } | undefined {
  const inReach = gauges
    .map((gauge) => ({ gauge, km: distanceKm(point, gauge) }))
    .filter(({ km }) => km <= reachKm)
    .sort((a, b) => a.km - b.km);
  const [nearest] = inReach;
  if (!nearest) return undefined;
  const best =
    inReach.find(({ gauge, km }) => km <= nearest.km + DETOUR_KM && !isTideSilent(gauge, now)) ?? nearest;
  return { chosen: best.gauge, km: best.km, silent: best === nearest ? undefined : nearest.gauge };
}

export const nextHighTide = ({ highTides }: Pick<Tide, 'highTides'>, now: number): HighTide | undefined =>
  highTides.find(({ time }) => Date.parse(time) > now);
