import { gzipSync } from 'node:zlib';
import { LOOP_STEP_MS } from '@storm/core/radar/loop';
import { RADAR_SITES } from '@storm/core/radar/sites';
import { HOUR, MINUTE, SECOND } from '@storm/core/time';
import { LRUCache } from 'lru-cache';
import { playBucket, postedTimes, type BucketFiles } from '../../drill/bucket.ts';
import type { DrillPart, Scene } from '../../drill/scene.ts';
import { stamp } from '../../formats/s3-listing.ts';
import { MODELS, type Model } from '../models/catalogue.ts';
import { compositeDayPrefix } from '../mrms/bucket.ts';
import { GRIB_PARAMETERS, writeGrib, writeScan, type Field } from './formats.ts';
import { hurricaneAt } from './hurricane.ts';
import { forecastOf, mosaicOf, scanOf } from './pictures.ts';

type Files = ReturnType<BucketFiles>;
type MosaicAt = (time: number) => Field;

const LISTED_MS = 70 * MINUTE;
/** How long after its start a run is posted. */
const MODEL_DELAY_MS = { HRRR: 2 * HOUR, RRFS: 4 * HOUR, GFS: 5 * HOUR };

function mosaicFiles(scene: Scene, mosaicAt: MosaicAt): Files {
  return new Map(
    postedTimes(scene.now(), 2 * MINUTE, LISTED_MS).map((time) => [
      `${compositeDayPrefix(time)}${stamp(time, 'hhmmss')}.grib2.gz`,
      () => gzipSync(writeGrib(mosaicAt(time), { parameter: GRIB_PARAMETERS.mrms, run: time }), { level: 0 }),
    ]),
  );
}

function scanFiles(scene: Scene, mosaicAt: MosaicAt): Files {
  const files: Files = new Map();
  for (const scannedAt of postedTimes(scene.now(), LOOP_STEP_MS, LISTED_MS)) {
    const time = stamp(scannedAt, 'YYYY_MM_DD_hh_mm_ss');
    // The radars away from the storm scan half as often, as real ones do in fair weather.
    for (const site of RADAR_SITES.filter(({ id }) => id === 'TBW' || scannedAt % (2 * LOOP_STEP_MS) === 0)) {
      for (const product of ['N0B', 'N0G'] as const) {
        files.set(`${site.id}_${product}_${time}`, () => {
          const picture = scanOf(hurricaneAt(scene, scannedAt), mosaicAt(scannedAt), site, product);
          return writeScan({ site, product, scannedAt, ...picture });
        });
      }
    }
  }
  return files;
}

/** The newest long run. Each file holds only reflectivity. */
function modelFiles(scene: Scene, model: Model): Files {
  const files: Files = new Map();
  const [run] = postedTimes(scene.now() - MODEL_DELAY_MS[model.name], 6 * HOUR, 0) as [number];
  const [prefix, date] = [model.prefix(run), stamp(run, 'YYYYMMDDhh')];
  for (let hour = 0; hour <= model.reachHours(run); hour++) {
    const [key, validAt] = [prefix + model.suffix(hour), run + hour * HOUR];
    const parameter = GRIB_PARAMETERS.model;
    files.set(key, () => writeGrib(forecastOf(hurricaneAt(scene, validAt)), { parameter, run, validAt }));
    files.set(`${key}.idx`, () => `1:0:d=${date}:REFC:entire atmosphere:${hour} hour fcst:\n`);
  }
  return files;
}

export const play: DrillPart = (mirror, scene) => {
  // All seven radars scan at the same moments, so they share each picture.
  const mosaics = new LRUCache<number, Field>({
    max: 4,
    ttl: 20 * SECOND,
    ttlAutopurge: true,
    memoMethod: (time) => mosaicOf(hurricaneAt(scene, time)),
  });
  const mosaicAt: MosaicAt = (time) => mosaics.memo(time);
  playBucket(mirror, 'noaa-mrms-pds', () => mosaicFiles(scene, mosaicAt));
  playBucket(mirror, 'unidata-nexrad-level3', () => scanFiles(scene, mosaicAt));
  for (const model of MODELS) playBucket(mirror, model.bucket, () => modelFiles(scene, model));
};
