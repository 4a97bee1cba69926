// Where things go on the tide chart, in points from the top left of its plot.
import { floorTo, HOUR, MINUTE } from '@storm/core/time';
import { levelsOf, type Level, type LevelSeries } from '@storm/core/water/series';
import type { FloodLevels, Tide } from '@storm/core/water/tide';

const SPAN = { backMs: 18 * HOUR, aheadMs: 24 * HOUR };
/** A longer silence is drawn as a gap. */
const LONGEST_STEP_MS = 30 * MINUTE;

export interface TidePlot {
  xOf: (time: number) => number;
  yOf: (feet: number) => number;
  /** Each unbroken run of levels. */
  observed: Level[][];
  predicted: Level[][];
  /** The flood levels that the water has reached, and the next one. */
  floods: { name: keyof FloodLevels; feet: number }[];
  feetMarks: number[];
  hours: number[];
}

function runsOf(series: LevelSeries, from: number, until: number): Level[][] {
  const runs: Level[][] = [];
  for (const level of levelsOf(series).filter(({ at }) => at >= from && at <= until)) {
    const run = runs.at(-1);
    if (run && level.at - run.at(-1)!.at <= LONGEST_STEP_MS) run.push(level);
    else runs.push([level]);
  }
  return runs;
}

/** Undefined when a saved copy has nothing left in the hours around now. */
export function plotTide(
  tide: Tide,
  now: number,
  { width, height }: { width: number; height: number },
): TidePlot | undefined {
  const [from, until] = [now - SPAN.backMs, now + SPAN.aheadMs];
  const [observed, predicted] = [runsOf(tide.observed, from, until), runsOf(tide.predicted, from, until)];
  const heights = [...observed, ...predicted].flat().map(({ feet }) => feet);
  if (!heights.length) return undefined;

  const known = (['minor', 'moderate', 'major'] as const).flatMap((name) => {
    const feet = tide.floodLevels[name];
    return feet === null ? [] : { name, feet };
  });
  const floods = known.slice(0, known.filter(({ feet }) => feet <= Math.max(...heights)).length + 1);
  const shown = [0, ...heights, ...floods.map(({ feet }) => feet)];
  const [lowest, highest] = [Math.min(...shown), Math.max(...shown, 1)];
  // The room above is for the top line's name.
  const [bottom, top] = [lowest - 0.06 * (highest - lowest), highest + 0.16 * (highest - lowest)];
  const step = Math.ceil((top - bottom) / 6);
  const firstMark = Math.ceil(bottom / step);
  return {
    xOf: (time) => (width * (time - from)) / (until - from),
    yOf: (feet) => (height * (top - feet)) / (top - bottom),
    observed,
    predicted,
    floods,
    feetMarks: Array.from(
      { length: Math.floor(top / step) - firstMark + 1 },
      (_, at) => (firstMark + at) * step,
    ),
    hours: Array.from({ length: (until - from) / HOUR }, (_, at) => floorTo(from, HOUR) + (at + 1) * HOUR),
  };
}
