import { distanceKm } from '@storm/core/geo/point';
import { RADAR_SITES } from '@storm/core/radar/sites';
import { MINUTE } from '@storm/core/time';
import { playBucket, postedTimes, type BucketFiles } from '../../drill/bucket.ts';
import type { DrillPart, Scene } from '../../drill/scene.ts';
import { stamp } from '../../formats/s3-listing.ts';
import { probSevereDayPrefix } from '../probsevere/source.ts';
import { nmdFile, nstFile, probSevereFile } from './formats.ts';
import { stormsAt } from './storms.ts';

type Files = ReturnType<BucketFiles>;

const LISTED_MS = 10 * MINUTE;
const TRACKING_RANGE_KM = 345;

function probSevereFiles(scene: Scene): Files {
  return new Map(
    postedTimes(scene.now(), 2 * MINUTE, LISTED_MS).map((time) => [
      `${probSevereDayPrefix(time)}${stamp(time, 'hhmmss')}.json`,
      () => probSevereFile(stormsAt(scene, time), time),
    ]),
  );
}

function trackingFiles(scene: Scene): Files {
  const files: Files = new Map();
  for (const time of postedTimes(scene.now(), 5 * MINUTE, LISTED_MS)) {
    const when = stamp(time, 'YYYY_MM_DD_hh_mm_ss');
    for (const site of RADAR_SITES) {
      const inRange = () =>
        stormsAt(scene, time).filter((storm) => distanceKm(site, storm) < TRACKING_RANGE_KM);
      files.set(`${site.id}_NST_${when}`, () => nstFile(site, inRange(), time));
      files.set(`${site.id}_NMD_${when}`, () => nmdFile(site, inRange(), time));
    }
  }
  return files;
}

export const play: DrillPart = (mirror, scene) => {
  playBucket(mirror, 'noaa-mrms-pds', () => probSevereFiles(scene));
  playBucket(mirror, 'unidata-nexrad-level3', () => trackingFiles(scene));
};
