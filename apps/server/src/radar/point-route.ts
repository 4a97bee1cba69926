import type { LatLon } from '@storm/core/geo/point';
import { RadarPointReply, type RadarReading } from '@storm/core/radar/frame';
import { dbzOfLevel, NO_COVERAGE, NO_ECHO } from '@storm/core/radar/levels';
import { toInstant } from '@storm/core/time';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import { PointQuery } from '../http/query.ts';
import type { FrameStore, StoredFrame } from './frame-store.ts';
import { scansNear, stillAhead, type Layers } from './layers.ts';

export function servePointReadings({ api, clock }: Context, layers: Layers, frames: FrameStore): void {
  const instants = new LRUCache<number, string>({ max: 64, memoMethod: (time) => toInstant(time) });

  function readingOf(frame: StoredFrame | undefined, point: LatLon): RadarReading | null {
    const level = (frame && frames.cached(frame.id)?.levelAt(point)) ?? NO_COVERAGE;
    if (level === NO_COVERAGE) return null;
    return { dbz: level === NO_ECHO ? null : dbzOfLevel(level), validTime: instants.memo(frame!.validAt) };
  }

  const schema = {
    summary: 'Reflectivity at a point',
    querystring: PointQuery,
    response: { 200: RadarPointReply },
  };
  api.get('/radar/point', { schema, serializerCompiler: () => JSON.stringify }, ({ query: point }, reply) => {
    const now = clock.now();
    const { site, frames: scans } = scansNear(layers, point, 'reflectivity', now);
    const [mosaic, scan, steps] = [
      layers.national.value?.at(-1),
      scans.at(-1),
      stillAhead(layers.nowcast, now),
    ];
    function answer(): RadarPointReply {
      const local = readingOf(scan, point);
      return {
        national: readingOf(mosaic, point),
        local: local && { ...local, site: site! },
        nowcast: steps.map((step) => readingOf(step, point)).filter((reading) => reading !== null),
        freshness: layers.national.freshness(),
      };
    }
    reply.header('cache-control', 'private, no-cache');
    const unread = [mosaic, scan, ...steps].filter((frame) => frame && !frames.cached(frame.id));
    // With the database down, a frame that is not in memory reads as no coverage, never as no rain.
    return unread.length
      ? Promise.allSettled(unread.map((frame) => frames.read(frame!.id))).then(answer)
      : answer();
  });
}
