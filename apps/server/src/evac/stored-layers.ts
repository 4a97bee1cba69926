import type { TileLayer } from '@storm/core/evac/map-data';
import type { Freshness } from '@storm/core/freshness';
import { MINUTE, SECOND, type Instant } from '@storm/core/time';
import type { Kysely } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../runtime/context.ts';
import { digestOf } from '../runtime/digest.ts';
import type { Source } from '../runtime/polling/source.ts';
import type { Migration } from '../runtime/store/store.ts';
import type { WorkerPool } from '../runtime/workers.ts';
import type { Addresses } from './addresses.ts';
import { referenceSource, type Reference } from './arcgis-sources.ts';
import { RouteIndex } from './shapes/route-index.ts';
import { ZoneIndex } from './shapes/zone-index.ts';

interface Tables {
  evac_pages: { layer: TileLayer; digest: string; body: Uint8Array };
}

const MIGRATIONS: Migration<Tables>[] = [
  (db, { bytes }) =>
    db.schema
      .createTable('evac_pages')
      .addColumn('layer', 'text')
      .addColumn('digest', 'text')
      .addColumn('body', bytes, (column) => column.notNull())
      .addPrimaryKeyConstraint('evac_pages_key', ['layer', 'digest'])
      .execute(),
];

type Ingest = WorkerPool<typeof import('./shapes/evac-ingest.worker.ts')>;

/** One row can be a whole county's zone. */
const FIRST_PAGE_ROWS = { zones: 8, routes: 1000 };

/** The source's value lists the digests of its pages, so a run that breaks off leaves the last good list standing. */
function pagedSource(
  layer: TileLayer,
  addresses: string[],
  db: Kysely<Tables>,
  ingest: Ingest,
): Source<Reference<string>> {
  return referenceSource({
    id: `fdem-${layer}`,
    name: `State evacuation ${layer}`,
    addresses,
    options: { firstPageRows: FIRST_PAGE_ROWS[layer], timeoutMs: MINUTE },
    async read(service, { previous, reject }) {
      // Superseded pages go only now, long after any process could still be loading them.
      await db
        .deleteFrom('evac_pages')
        .where('layer', '=', layer)
        .where('digest', 'not in', previous?.items ?? [''])
        .execute();
      let hasShapes = false;
      const digests = await service.pages(async (bytes) => {
        const { content, ...page } = await ingest.run('convertPage', { layer, bytes });
        content.rejected.forEach((reason) => reject(reason));
        hasShapes ||= content.hasShapes;
        if (!content.stored) return { ...page, content: [] };
        const row = { layer, digest: digestOf(content.stored), body: Buffer.from(content.stored) };
        await db
          .insertInto('evac_pages')
          .values(row)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        return { ...page, content: [row.digest] };
      });
      return hasShapes ? digests.flat() : [];
    },
  });
}

interface Loaded<Index> {
  index: Index;
  /** Changes with the layer's content, and is the same in every process. */
  version: string;
  changedAt: Instant;
}

export interface StoredLayer<Index> {
  /** Undefined until the layer has been read once. */
  readonly loaded: Loaded<Index> | undefined;
  freshness(): Freshness;
  /** Resolves when the loading that is under way has ended, well or not. */
  settled(): Promise<void>;
}

async function watchLayer<Index>(
  { sources, jobs }: Context,
  db: Kysely<Tables>,
  source: Source<Reference<string>>,
  build: (pages: Uint8Array[]) => Promise<Index>,
): Promise<StoredLayer<Index>> {
  let loaded: Loaded<Index> | undefined;
  const watched = await sources.watch({ ...source, isReady: () => loaded !== undefined });

  async function load(): Promise<void> {
    const { value } = watched;
    const version = value && digestOf(value.items.join());
    if (!version || version === loaded?.version) return;
    const pages: Uint8Array[] = [];
    for (const digest of value.items) {
      pages.push(
        (
          await db
            .selectFrom('evac_pages')
            .select('body')
            .where('digest', '=', digest)
            .executeTakeFirstOrThrow()
        ).body,
      );
    }
    loaded = { index: await build(pages), version, changedAt: value.changedAt };
  }

  const inTurn = pLimit(1);
  const loadInTurn = (): Promise<void> => inTurn(load);
  watched.onChange(loadInTurn);
  // Covers a load that failed, as in a database outage.
  jobs.every(`load-${source.id}`, 30 * SECOND, loadInTurn);
  return {
    get loaded() {
      return loaded;
    },
    freshness: () => watched.freshness(),
    settled: () => inTurn(() => {}),
  };
}

/** The statewide zones and routes: stored page by page, and indexed in every process without holding up its requests. */
export async function watchStoredLayers(
  context: Context,
  addresses: Addresses,
): Promise<{ zones: StoredLayer<ZoneIndex>; routes: StoredLayer<RouteIndex> }> {
  const db = await context.store.tables('evac', MIGRATIONS);
  const ingest: Ingest = context.workers('evac-ingest', { occasional: true });
  const zones = await watchLayer(
    context,
    db,
    pagedSource('zones', addresses.EVAC_ZONES_URL, db, ingest),
    async (pages) => new ZoneIndex(await ingest.run('indexZones', pages)),
  );
  // Without its stored zones, a restarted process would push every standing order again as unclear.
  await zones.settled();
  const routes = await watchLayer(
    context,
    db,
    pagedSource('routes', addresses.EVAC_ROUTES_URL, db, ingest),
    async (pages) => new RouteIndex(await ingest.run('indexRoutes', pages)),
  );
  return { zones, routes };
}
