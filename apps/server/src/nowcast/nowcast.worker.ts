import { REGION } from '@storm/core/nowcast/region';
import { MINUTE } from '@storm/core/time';
import { PackedFrame, packFrame } from '../radar/grid/packed-frame.ts';
import { forecast } from './forecast.ts';

export interface TimedBytes {
  validAt: number;
  bytes: Uint8Array;
}

const LEADS_MINUTES = [5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60];

/** From packed national frames, oldest first, to the packed frames of the region's next hour. */
export function nextHour(history: TimedBytes[]): TimedBytes[] {
  const newestAt = history.at(-1)!.validAt;
  const observations = history.map(({ validAt, bytes }) => ({
    raster: new PackedFrame(bytes).crop(REGION),
    minutesAgo: (newestAt - validAt) / MINUTE,
  }));
  return forecast(observations, LEADS_MINUTES).map((raster, step) => ({
    validAt: newestAt + LEADS_MINUTES[step]! * MINUTE,
    bytes: packFrame({ ...observations[0]!.raster, ...raster }),
  }));
}
