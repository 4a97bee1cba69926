import type { Tile } from '@storm/core/geo/tile';
import { LOOP_STEP_MS, nearestInTime } from '@storm/core/radar/loop';
import { Palette } from '@storm/core/radar/palette';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../../runtime/context.ts';
import { BUSY, HttpError } from '../../runtime/http/errors.ts';
import type { BaronFrame } from '../baron/source.ts';
import type { FrameStore } from '../frame-store.ts';
import type { Layers } from '../layers.ts';

const DEEPEST_ZOOM = 16;
const TILE_CACHE_BYTES = 32 * 2 ** 20;
/** What an entry costs beside its bytes, which matters for empty tiles. */
const ENTRY_BYTES = 600;
const MOST_WAITING = 2000;

const IMMUTABLE = { 'content-type': 'image/png', 'cache-control': 'public, max-age=86400, immutable' };
/** NOAA's picture under the address of Baron's, which a cache must not keep for long. */
const SUBSTITUTE = { 'content-type': 'image/png', 'cache-control': 'public, max-age=60' };

const wholeNumber = z.string().regex(/^(0|[1-9]\d{0,8})$/, 'expected a whole number');
const Params = z.object({
  frame: z.string().regex(/^[a-z\d-]{1,64}$/, 'expected the id of a frame'),
  z: wholeNumber,
  x: wholeNumber,
  y: wholeNumber,
});
const Query = z.object({ palette: Palette.default('standard') });

function tileOf(params: z.infer<typeof Params>): Tile {
  const tile = { z: Number(params.z), x: Number(params.x), y: Number(params.y) };
  const highest = { z: DEEPEST_ZOOM, x: 2 ** tile.z - 1, y: 2 ** tile.z - 1 };
  const wrong = (['z', 'x', 'y'] as const).find((name) => tile[name] > highest[name]);
  if (wrong)
    throw new HttpError(400, 'invalid_request', `${wrong}: expected a number from 0 to ${highest[wrong]}`);
  return tile;
}

function askAgain(): never {
  throw BUSY;
}

export function serveTiles({ api, workers }: Context, layers: Layers, frames: FrameStore): void {
  const renderer = workers<typeof import('../radar-tiles.worker.ts')>('radar-tiles', { threads: 2 });
  const cache = new LRUCache<string, Buffer>({
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: ({ length }) => length + ENTRY_BYTES,
  });
  const making = new Map<string, Promise<Buffer | undefined>>();
  const keyOf = (id: string, { z, x, y }: Tile, palette: Palette): string =>
    `${id}/${z}/${x}/${y}/${palette}`;

  /** Makes a tile once, however many ask for it meanwhile. */
  async function cached(key: string, make: () => Promise<Buffer | undefined>): Promise<Buffer | undefined> {
    const known = cache.get(key) ?? making.get(key);
    if (known) return known;
    if (making.size >= MOST_WAITING) askAgain();
    const made = make();
    making.set(key, made);
    const png = await made.finally(() => making.delete(key));
    if (png) cache.set(key, png);
    return png;
  }

  function fromNoaa(id: string, tile: Tile, palette: Palette): Promise<Buffer | undefined> {
    return cached(keyOf(id, tile, palette), async () => {
      // A frame that is not in memory has to wait for the database to come back.
      const frame = await frames.read(id).catch(askAgain);
      return (
        frame && Buffer.from((await renderer.run('render', { id, bytes: frame.bytes, tile, palette })).buffer)
      );
    });
  }

  async function insteadOfBaron(
    frame: BaronFrame,
    tile: Tile,
    palette: Palette,
  ): Promise<Buffer | undefined> {
    const twin = nearestInTime(
      (frame.validTime ? layers.future : layers.national).value ?? [],
      frame.validAt,
    );
    if (!twin || Math.abs(twin.validAt - frame.validAt) > 2 * LOOP_STEP_MS) return undefined;
    return fromNoaa(twin.id, tile, palette);
  }

  async function sendNew(
    reply: FastifyReply,
    id: string,
    tile: Tile,
    palette: Palette,
  ): Promise<FastifyReply> {
    const baronFrame = layers.baron?.frame(id);
    const png = await (baronFrame
      ? cached(keyOf(id, tile, palette), () => layers.baron!.tile(baronFrame, tile))
      : fromNoaa(id, tile, palette));
    if (png) return reply.headers(IMMUTABLE).send(png);
    const substitute = baronFrame && (await insteadOfBaron(baronFrame, tile, palette));
    if (substitute) return reply.headers(SUBSTITUTE).send(substitute);
    throw new HttpError(404, 'not_found', 'That frame is gone. /radar lists the current ones.');
  }

  const schema = { summary: 'A radar tile, as a PNG', params: Params, querystring: Query };
  api.get('/radar/tiles/:frame/:z/:x/:y.png', { schema }, ({ params, query: { palette } }, reply) => {
    const tile = tileOf(params);
    const png = cache.get(keyOf(params.frame, tile, palette));
    return png ? void reply.headers(IMMUTABLE).send(png) : sendNew(reply, params.frame, tile, palette);
  });
}
