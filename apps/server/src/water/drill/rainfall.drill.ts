import { DAY, HOUR } from '@storm/core/time';
import { playBucket, postedTimes } from '../../drill/bucket.ts';
import type { DrillPart } from '../../drill/scene.ts';
import { rainKey, writeRainHour } from './rain-file.ts';
import { rainRate } from './storm-water.ts';

export const play: DrillPart = (mirror, scene) => {
  function hourUntil(time: number): Buffer {
    const centre = scene.centreAt(time - HOUR / 2);
    return writeRainHour(time, (point) => rainRate(centre, point));
  }
  playBucket(mirror, 'noaa-mrms-pds', () => {
    const times = postedTimes(scene.now() - HOUR, HOUR, DAY);
    return new Map(times.map((time) => [rainKey(time), () => hourUntil(time)]));
  });
};
