import { MINUTE } from '@storm/core/time';

/** Older frames show motion that has since changed. */
const HISTORY_MS = 21 * MINUTE;
/** In less time than this, rain moves too little to measure. */
const LEAST_SPAN_MS = 3.5 * MINUTE;

/** The frames that a nowcast is made from, oldest first, or none when they cannot show motion. */
export function historyOf<Frame extends { validAt: number }>(oldestFirst: readonly Frame[]): Frame[] {
  const newestAt = oldestFirst.at(-1)?.validAt ?? 0;
  const recent = oldestFirst.filter(({ validAt }) => newestAt - validAt <= HISTORY_MS);
  return recent.some(({ validAt }) => newestAt - validAt >= LEAST_SPAN_MS) ? recent : [];
}
