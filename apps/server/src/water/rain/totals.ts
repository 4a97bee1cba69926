import type { LatLon } from '@storm/core/geo/point';
import { NO_COVERAGE } from '@storm/core/radar/levels';
import { toInstant } from '@storm/core/time';
import type { FallenRain } from '@storm/core/water/rain';
import { cellAt, type LatLonProjection } from '../../formats/projection.ts';
import type { Grid } from '../../radar/grid/grid.ts';
import { PackedFrame } from '../../radar/grid/packed-frame.ts';
import { mmOfLevel, RAIN_BOUNDS } from './decode.ts';

const MM_PER_INCH = 25.4;

/** The last hour's grid, and for each of its cells the sum of all the hours. */
export interface RainTotals {
  until: number;
  lastHour: Grid<LatLonProjection>;
  mm: Float32Array;
  hoursKnown: Uint8Array;
}

/** `hours` are packed frames, oldest first. */
export function addUp({ hours, until }: { hours: Uint8Array[]; until: number }): RainTotals {
  const gridOf = (bytes: Uint8Array): Grid<LatLonProjection> => new PackedFrame(bytes).crop(RAIN_BOUNDS);
  const lastHour = gridOf(hours.at(-1)!);
  const cells = lastHour.levels.length;
  const [mm, hoursKnown] = [new Float32Array(cells), new Uint8Array(cells)];
  for (const bytes of hours) {
    const { levels } = gridOf(bytes);
    if (levels.length !== cells) continue;
    for (let at = 0; at < cells; at++) {
      if (levels[at] === NO_COVERAGE) continue;
      mm[at]! += mmOfLevel(levels[at]!);
      hoursKnown[at]!++;
    }
  }
  return { until, lastHour, mm, hoursKnown };
}

const inchesOf = (mm: number): number => Math.round((100 * mm) / MM_PER_INCH) / 100;

export function rainAt({ until, lastHour, mm, hoursKnown }: RainTotals, point: LatLon): FallenRain | null {
  const { col, row } = cellAt(lastHour.projection, point);
  const at = row * lastHour.width + col;
  if (col >= lastHour.width || !hoursKnown[at]) return null;
  const level = lastHour.levels[at]!;
  return {
    until: toInstant(until),
    lastHourInches: level === NO_COVERAGE ? null : inchesOf(mmOfLevel(level)),
    inches: inchesOf(mm[at]!),
    hoursKnown: hoursKnown[at],
  };
}
