import { gunzipSync } from 'node:zlib';
import { Shelter } from '@storm/core/evac/features';
import { TILE_LAYERS, TILE_ZOOMS, type TileLayer } from '@storm/core/evac/map-data';
import { EvacPack, PACK_STEPS_PER_DEGREE } from '@storm/core/situation/offline-pack';
import { encodePath } from '@storm/core/evac/path-codec';
import type { Stretch } from '@storm/core/evac/routes';
import { sheltersFor } from '@storm/core/evac/near-shelters';
import { combineFreshness, UNAVAILABLE } from '@storm/core/freshness';
import { toLatLon } from '@storm/core/geo/geometry';
import { positionIn, tileAt, type Tile } from '@storm/core/geo/tile';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { derived } from '../runtime/derived.ts';
import type { Api } from '../runtime/http/api.ts';
import { BUSY } from '../runtime/http/errors.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { numberParam, PointQuery } from '../runtime/http/query.ts';
import type { WorkerPool } from '../runtime/workers.ts';
import type { Layers } from './layers.ts';
import type { TileRequest } from './shapes/cut.ts';

export type Cutter = WorkerPool<typeof import('./shapes/evac-cut.worker.ts')>;

const MEGABYTE = 2 ** 20;
const tags = ['evacuation'];

const whole = (min: number, max: number) =>
  numberParam(min, max).refine(Number.isInteger, 'expected a whole number');
const LAST_TILE = 2 ** TILE_ZOOMS.max - 1;
const TileParams = z
  .object({
    layer: z.enum(TILE_LAYERS),
    z: whole(0, TILE_ZOOMS.max),
    x: whole(0, LAST_TILE),
    y: whole(0, LAST_TILE),
  })
  .refine(({ z, x, y }) => Math.max(x, y) < 2 ** z, {
    path: ['x'],
    error: 'there is no such tile at this zoom',
  });

function refuseWhenBusy(error: Error): never {
  throw /queue/i.test(error.message) ? BUSY : error;
}

export function addTileRoute(api: Api, layers: Layers, cutter: Cutter): void {
  const tiles = new LRUCache<string, Buffer, { request: TileRequest }>({
    maxSize: 24 * MEGABYTE,
    sizeCalculation: (tile) => tile.length + 200,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) =>
      Buffer.from(await cutter.run('gzippedTile', context.request).catch(refuseWhenBusy)),
  });
  const requestFor = (layer: TileLayer, tile: Tile): TileRequest =>
    ({ layer, tile, shapes: layers[layer].loaded!.index.shapes }) as TileRequest;

  api.get(
    '/evac/tiles/:layer/:z/:x/:y',
    { schema: { tags, summary: 'A Mapbox vector tile of the zones or the routes', params: TileParams } },
    async ({ params: { layer, ...tile }, headers }, reply) => {
      const version = layers[layer].loaded?.version;
      // Empty, and not to be kept: the layer may be there in a moment.
      if (!version) return reply.code(204).header('cache-control', 'no-store').send();
      const etag = `W/"${version}"`;
      if (headers['if-none-match'] === etag) return reply.code(304).header('etag', etag).send();

      const context = { request: requestFor(layer, tile) };
      const gzipped = await tiles.forceFetch(`${version} ${tile.z} ${tile.x} ${tile.y}`, { context });
      reply.headers({
        etag,
        'content-type': 'application/vnd.mapbox-vector-tile',
        'cache-control': 'public, max-age=3600',
        vary: 'accept-encoding',
      });
      if (!headers['accept-encoding']?.includes('gzip')) return reply.send(gunzipSync(gzipped));
      return reply.header('content-encoding', 'gzip').send(gzipped);
    },
  );
}

function roadsOf(stretches: Stretch[]): EvacPack['roads'] {
  return [...new Set(stretches.map(({ road }) => road))].map((road) => ({
    ...road,
    paths: stretches
      .filter((stretch) => stretch.road === road)
      .map(({ path }) => encodePath(path, PACK_STEPS_PER_DEGREE)),
  }));
}

export function addPackRoute(api: Api, layers: Layers, cutter: Cutter): void {
  type Maps = [
    zones: NonNullable<Layers['zones']['loaded']>,
    routes: Layers['routes']['loaded'],
    shelters: Shelter[],
  ];

  async function packFor(
    tile: Tile,
    ...[zones, routes, shelters]: Maps
  ): Promise<Omit<EvacPack, 'freshness'>> {
    const centre = toLatLon(positionIn(tile, 0.5, 0.5));
    return {
      ...(await cutter.run('zonesForPack', { shapes: zones.index.shapes, tile }).catch(refuseWhenBusy)),
      mappedCounties: [...zones.index.counties].filter((county) => county !== null),
      roads: roadsOf(routes?.index.stretchesNear(centre) ?? []),
      roadsUpdatedAt: (routes ?? zones).changedAt,
      shelters: Shelter.array().parse(sheltersFor(centre, shelters)),
    };
  }
  const packsOf = derived(
    (...maps: Maps) =>
      new LRUCache<string, PreparedReply, Tile>({
        maxSize: 32 * MEGABYTE,
        sizeCalculation: ({ size }) => size,
        ignoreFetchAbort: true,
        fetchMethod: async (_key, _stale, { context }) =>
          new PreparedReply(await packFor(context, ...maps), { sharedSeconds: 600, isKeptCompressed: true }),
      }),
  );
  const noPack = new PreparedReply({
    bounds: [0, 0, 0, 0],
    zones: [],
    mappedCounties: [],
    roads: [],
    roadsUpdatedAt: new Date(0),
    shelters: [],
  });

  api.get(
    '/evac/pack',
    {
      config: { isCostly: true },
      schema: {
        tags,
        summary: 'The zones, routes and shelters around a point, to keep offline',
        querystring: PointQuery,
        response: { 200: EvacPack },
      },
    },
    ({ query }, reply) => {
      const { zones, routes } = layers;
      if (!zones.loaded || Math.abs(query.lat) > 85 || query.lon === 180)
        return noPack.send(reply, UNAVAILABLE);
      const tile = tileAt(query, TILE_ZOOMS.max);
      const freshness = combineFreshness([
        zones.freshness(),
        routes.freshness(),
        layers.inventoryFreshness(),
      ]);
      const [packs, key] = [
        packsOf(zones.loaded, routes.loaded, layers.surveyedShelters()),
        `${tile.x} ${tile.y}`,
      ];
      const known = packs.get(key);
      if (known) return known.send(reply, freshness);
      return packs.forceFetch(key, { context: tile }).then((pack) => pack.send(reply, freshness));
    },
  );
}
