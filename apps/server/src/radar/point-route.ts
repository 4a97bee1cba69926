import type { LatLon } from '@storm/core/geo/point';
import { RadarPointReply, type RadarReading } from '@storm/core/radar/frame';
import { dbzOfLevel, NO_COVERAGE, NO_ECHO } from '@storm/core/radar/levels';
import { toInstant } from '@storm/core/time';
import type { Context } from '../runtime/context.ts';
import { PointQuery } from '../runtime/http/query.ts';
import { sendBytes } from '../runtime/http/send-bytes.ts';
import type { FrameStore, StoredFrame } from './frame-store.ts';
import type { PackedFrame } from './grid/packed-frame.ts';
import { scansNear, stillAhead, type Layers } from './layers.ts';

const HEADERS = { 'content-type': 'application/json; charset=utf-8', 'cache-control': 'private, no-cache' };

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
  api.get('/radar/point', { schema }, ({ query: point }, reply) => {
    const now = clock.now();
    const { site, frames: scans } = scansNear(layers, point, 'reflectivity', now);
    const wanted = [layers.national.value?.at(-1), scans.at(-1), ...stillAhead(layers.nowcast, now)];
    function answer(packed: (PackedFrame | undefined)[]): undefined {
      const [national, local, ...steps] = wanted.map((frame, at) => readingOf(frame, packed[at], point));
      const body: RadarPointReply = {
        national: national ?? null,
        local: local ? { site: site!, ...local } : null,
        nowcast: steps.filter((step) => step !== undefined),
        freshness: layers.national.freshness(),
      };
      return sendBytes(reply, HEADERS, Buffer.from(JSON.stringify(body)));
    }
    const inMemory = wanted.map((frame) => frame && frames.cached(frame.id));
    if (wanted.every((frame, at) => !frame || inMemory[at])) return answer(inMemory);
    // With the database down, a frame that is not in memory reads as no coverage, never as no rain.
    return Promise.all(
      wanted.map(async (frame) => frame && frames.read(frame.id).catch(() => undefined)),
    ).then(answer);
  });
}
