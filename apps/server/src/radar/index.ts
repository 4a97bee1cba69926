import { pickLoop } from '@storm/core/radar/loop';
import { RADAR_SITES } from '@storm/core/radar/sites';
import type { Context } from '../runtime/context.ts';
import type { Watched } from '../runtime/polling/source.ts';
import { watchBaron } from './baron/layers.ts';
import { FrameStore, type StoredFrame } from './frame-store.ts';
import { serveFrameList } from './frames-route.ts';
import { Ingest } from './ingest.ts';
import type { Layers } from './layers.ts';
import { modelsSource } from './models/source.ts';
import { mrmsBucket } from './mrms/bucket.ts';
import { mrmsSource } from './mrms/source.ts';
import { level3Bucket } from './nexrad/bucket.ts';
import { nexradSource, scanSeries } from './nexrad/source.ts';
import { servePointReadings } from './point-route.ts';
import { serveSketch } from './sketch-route.ts';
import { serveTiles } from './tiles/route.ts';

export interface Radar {
  /** NOAA's national frames of the past hour, oldest first, 2 to 8 minutes apart. */
  national: Watched<StoredFrame[]>;
  frames: FrameStore;
  /** Puts these frames on `/radar` and `/radar/point` as the nowcast. */
  showNowcast(frames: readonly StoredFrame[]): Promise<void>;
}

export async function serveRadar(context: Context): Promise<Radar> {
  const { env, store, clock, sources, workers } = context;
  const frames = await FrameStore.open(store, clock);
  const decoder = workers<typeof import('./radar-decode.worker.ts')>('radar-decode', { occasional: true });
  const ingest: Ingest = new Ingest(frames, (task) => decoder.run('decode', task));
  const layers: Layers = {
    national: await sources.watch(frames.backing(mrmsSource(mrmsBucket(env), ingest))),
    local: await sources.watch(frames.backing(nexradSource(level3Bucket(env), ingest))),
    future: await sources.watch(frames.backing(modelsSource(env, ingest))),
    nowcast: [],
    baron: await watchBaron(context),
  };
  /** So that these outlive a database outage. All frames together would not fit in memory. */
  async function readAhead(some: readonly StoredFrame[]): Promise<void> {
    for (const { id } of some) await frames.read(id);
  }
  layers.national.onChange((hour) => readAhead(pickLoop(hour)));
  layers.local.onChange((scans) =>
    readAhead(RADAR_SITES.flatMap(({ id }) => scans[scanSeries(id, 'reflectivity')]?.slice(-1) ?? [])),
  );

  serveFrameList(context, layers);
  servePointReadings(context, layers, frames);
  serveSketch(context, layers.national, frames);
  serveTiles(context, layers, frames);
  return { national: layers.national, frames, showNowcast: (steps) => readAhead((layers.nowcast = steps)) };
}
