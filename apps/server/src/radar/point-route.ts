import type { LatLon } from '@storm/core/geo/point';
import { RadarPointReply, type RadarReading } from '@storm/core/radar/frame';
import { dbzOfLevel, NO_COVERAGE, NO_ECHO } from '@storm/core/radar/levels';
import { toInstant } from '@storm/core/time';
import type { Context } from '../runtime/context.ts';
import { PointQuery } from '../runtime/http/query.ts';
import type { FrameStore, StoredFrame } from './frame-store.ts';
import type { PackedFrame } from './grid/packed-frame.ts';
import { scansNear, stillAhead, type Layers } from './layers.ts';

/** Undefined where the frame has no coverage. */
function readingOf(
  frame: StoredFrame | undefined,
  packed: PackedFrame | undefined,
  point: LatLon,
): RadarReading | undefined {
  const level = packed?.levelAt(point) ?? NO_COVERAGE;
  if (!frame || level === NO_COVERAGE) return undefined;
  const dbz = level === NO_ECHO ? null : dbzOfLevel(level);
  return { dbz, validTime: toInstant(frame.validAt) };
}

export function servePointReadings({ api, clock }: Context, layers: Layers, frames: FrameStore): void {
  const schema = {
    summary: 'Reflectivity at a point',
    querystring: PointQuery,
    response: { 200: RadarPointReply },
  };
  api.get('/radar/point', { schema }, async ({ query: point }, reply): Promise<RadarPointReply> => {
    const now = clock.now();
    const { site, frames: scans } = scansNear(layers, point, 'reflectivity', now);
    const wanted = [layers.national.value?.at(-1), scans.at(-1), ...stillAhead(layers.nowcast, now)];
    // With the database down, a frame that is not in memory reads as no coverage, never as no rain.
    const packed = await Promise.all(
      wanted.map(async (frame) => frame && frames.read(frame.id).catch(() => undefined)),
    );
    const [national, local, ...steps] = wanted.map((frame, at) => readingOf(frame, packed[at], point));
    reply.header('cache-control', 'private, no-cache');
    return {
      national: national ?? null,
      local: local ? { site: site!, ...local } : null,
      nowcast: steps.filter((step) => step !== undefined),
      freshness: layers.national.freshness(),
    };
  });
}
