import { z } from 'zod';
import { Instant, MINUTE, toInstant } from '../time.ts';

/** Water levels at even steps. */
export const LevelSeries = z
  .object({
    start: Instant,
    stepMinutes: z.number().positive(),
    feet: z.array(z.number().nullable()).describe('Above MHHW. Null is a gap.'),
  })
  .meta({ id: 'LevelSeries' });
export type LevelSeries = z.infer<typeof LevelSeries>;

export interface Level {
  at: number;
  feet: number;
}

/** Each level goes to its nearest step, and those outside the span are left out. */
export function seriesOf(
  levels: readonly Level[],
  { from, until, stepMinutes }: { from: number; until: number; stepMinutes: number },
): LevelSeries {
  const stepMs = stepMinutes * MINUTE;
  const kept = levels.filter(({ at }) => at >= from && at <= until);
  const start = kept.length ? Math.min(...kept.map(({ at }) => at)) : from;
  const sparse: number[] = [];
  for (const { at, feet } of kept) sparse[Math.round((at - start) / stepMs)] = feet;
  return { start: toInstant(start), stepMinutes, feet: Array.from(sparse, (feet?: number) => feet ?? null) };
}

/** Oldest first, without the gaps. */
export function levelsOf({ start, stepMinutes, feet }: LevelSeries): Level[] {
  const first = Date.parse(start);
  return feet.flatMap((value, step) =>
    value === null ? [] : { at: first + step * stepMinutes * MINUTE, feet: value },
  );
}

/** Between the two steps around `time`. Null in a gap or beyond the ends. */
export function feetAt({ start, stepMinutes, feet }: LevelSeries, time: number): number | null {
  const step = (time - Date.parse(start)) / (stepMinutes * MINUTE);
  const [before = null, after = null] = [feet[Math.floor(step)], feet[Math.ceil(step)]];
  return before === null || after === null ? null : before + (after - before) * (step % 1);
}
