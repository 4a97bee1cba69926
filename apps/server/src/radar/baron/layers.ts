import type { Tile } from '@storm/core/geo/tile';
import { MINUTE } from '@storm/core/time';
import { LRUCache } from 'lru-cache';
import { readBaronAccount } from '../../formats/baron-api.ts';
import type { Context } from '../../runtime/context.ts';
import { reasonOf, type Watched } from '../../runtime/polling/source.ts';
import { UpstreamError } from '../../runtime/upstream/upstream.ts';
import { baronRadarSource, downloadTile, type BaronFrame, type BaronRadar } from './source.ts';

export interface BaronLayers {
  watched: Watched<BaronRadar>;
  /** Undefined while Baron is failing, so that NOAA takes over. */
  current(): BaronRadar | undefined;
  /** Only frames that Baron has listed: nothing a client names is ever signed. */
  frame(id: string): BaronFrame | undefined;
  /** Undefined when Baron does not supply it. */
  tile(frame: BaronFrame, tile: Tile): Promise<Buffer | undefined>;
}

const REST_AFTER_FAILURE_MS = 2 * MINUTE;
const MOST_REQUESTS_AT_ONCE = 64;
/** These concern one tile, such as one beyond Baron's deepest zoom, and not the service. */
const NO_SUCH_TILE = new Set([400, 404]);

/** Undefined unless Baron is configured. The drill always plays NOAA's radar. */
export async function watchBaron({
  env,
  settings,
  sources,
  upstream,
  clock,
  log,
}: Context): Promise<BaronLayers | undefined> {
  const account = readBaronAccount(env);
  if (!account || settings.mode === 'drill') return undefined;
  const watched = await sources.watch(baronRadarSource(account, env));
  const listed = new LRUCache<string, BaronFrame>({ max: 1000 });
  watched.onChange(({ national, future }) =>
    [...national, ...future].forEach((frame) => listed.set(frame.id, frame)),
  );

  let [restingUntil, requests] = [0, 0];
  const current = (): BaronRadar | undefined =>
    watched.freshness().state === 'fresh' && clock.now() >= restingUntil ? watched.value : undefined;
  return {
    watched,
    current,
    frame: (id) => listed.get(id),
    async tile(frame, tile) {
      if (!current() || requests >= MOST_REQUESTS_AT_ONCE) return undefined;
      requests++;
      try {
        return await downloadTile(upstream, account, frame, tile);
      } catch (error) {
        if (current() && !(error instanceof UpstreamError && NO_SUCH_TILE.has(error.status ?? 0))) {
          restingUntil = clock.now() + REST_AFTER_FAILURE_MS;
          log.warn(
            { source: 'baron-radar', problem: reasonOf(error) },
            "A tile failed, so NOAA's radar takes over",
          );
        }
        return undefined;
      } finally {
        requests--;
      }
    },
  };
}
