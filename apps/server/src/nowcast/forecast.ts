// Rain is carried along its recent motion. Small detail does not last, so each size of detail fades as fast as it
// was just seen to, and the observed strengths are then restored: the idea of Seed's S-PROG (2003).
import { levelOfDbz, NO_COVERAGE } from '@storm/core/radar/levels';
import type { Raster } from '../radar/grid/grid.ts';
import { blur, emptyField, halve, type Field } from './field.ts';
import { advect, estimateFlow } from './motion.ts';
import { countStrengths, restoreStrengths } from './strengths.ts';

export interface Observation {
  raster: Raster;
  /** Before the newest one. */
  minutesAgo: number;
}

/** Weaker echoes are not rain. They only drift. */
const RAIN_LEVEL = levelOfDbz(15);
/** The blurs that split a picture into detail of about 3, 6, 12, 25 and 50 km across. */
const SCALE_RADII = [1, 2, 4, 8, 16];
/** Growth and decay are read from this blur, and go on at a share of their rate for a limited time. */
const TREND = { radius: 8, share: 0.35, minutes: 30 };

function rainOf({ width, height, levels }: Raster): Field {
  const rain = emptyField(width, height);
  for (let at = 0; at < levels.length; at++) rain.values[at] = Math.max(0, levels[at]! - RAIN_LEVEL);
  return rain;
}

function minus(a: Field, b: Field): Float32Array {
  const difference = new Float32Array(a.values.length);
  for (let at = 0; at < difference.length; at++) difference[at] = a.values[at]! - b.values[at]!;
  return difference;
}

function correlation(a: Float32Array, b: Float32Array): number {
  let [aa, ab, bb] = [0, 0, 0];
  for (let at = 0; at < a.length; at++) {
    aa += a[at]! * a[at]!;
    ab += a[at]! * b[at]!;
    bb += b[at]! * b[at]!;
  }
  return ab > 0 ? ab / Math.sqrt(aa * bb) : 0;
}

/** Splits the rain of `now` by size, and measures how much of each size was there `before`. */
function decompose(now: Field, before: Field) {
  const details: { values: Float32Array; persistence: number }[] = [];
  let [broad, broadBefore] = [now, before];
  for (const radius of SCALE_RADII) {
    const [smooth, smoothBefore] = [blur(now, radius), blur(before, radius)];
    const values = minus(broad, smooth);
    details.push({ values, persistence: correlation(values, minus(broadBefore, smoothBefore)) });
    [broad, broadBefore] = [smooth, smoothBefore];
  }
  return { details, broad, growth: blur({ ...now, values: minus(now, before) }, TREND.radius).values };
}

function addScaled(total: Float32Array, part: Float32Array, share: number): void {
  for (let at = 0; at < total.length; at++) total[at]! += share * part[at]!;
}

function levelsOf(rain: Field, observed: Raster): Raster {
  const levels = new Uint8Array(rain.values.length);
  for (let at = 0; at < levels.length; at++) {
    const [above, seen] = [(rain.values[at]! + 0.5) | 0, observed.levels[at]!];
    levels[at] = above > 0 && seen !== NO_COVERAGE ? RAIN_LEVEL + above : Math.min(seen, RAIN_LEVEL);
  }
  return { width: rain.width, height: rain.height, levels };
}

/** The picture at each lead time after the newest of two or more observations. */
export function forecast(oldestFirst: readonly Observation[], leadsMinutes: readonly number[]): Raster[] {
  const [oldest, newest] = [oldestFirst[0]!, oldestFirst.at(-1)!];
  const flow = estimateFlow(
    oldestFirst.map(({ raster, minutesAgo }) => ({ field: halve(rainOf(raster)), minutesAgo })),
  );
  const rain = rainOf(newest.raster);
  const strengths = countStrengths(rain);
  const { details, broad, growth } = decompose(rain, rainOf(advect(oldest.raster, flow, oldest.minutesAgo)));
  const future = emptyField(rain.width, rain.height);
  return leadsMinutes.map((minutes) => {
    future.values.set(broad.values);
    for (const { values, persistence } of details) {
      addScaled(future.values, values, persistence ** (minutes / oldest.minutesAgo));
    }
    addScaled(future.values, growth, (TREND.share * Math.min(minutes, TREND.minutes)) / oldest.minutesAgo);
    restoreStrengths(future, strengths);
    return advect(levelsOf(future, newest.raster), flow, minutes);
  });
}
