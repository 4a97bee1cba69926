import { createHash } from 'node:crypto';
import { MINUTE } from '@storm/core/time';
import type { Kysely } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../runtime/clock.ts';
import type { Source } from '../runtime/polling/source.ts';
import type { Migration, Store } from '../runtime/store/store.ts';
import { ignoreOutage, StoreUnavailable } from '../runtime/store/unavailable.ts';
import { PackedFrame } from './grid/packed-frame.ts';

/** How a source's value names a frame. The id follows from the content, so its tiles never change. */
export interface StoredFrame {
  id: string;
  validAt: number;
}

interface FrameTables {
  radar_frames: { id: string; series: string; retired_at: number | null };
  radar_blocks: { frame_id: string; bytes: Uint8Array };
}

const MIGRATIONS: Migration<FrameTables>[] = [
  async (db, types) => {
    await db.schema
      .createTable('radar_frames')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('series', 'text', (column) => column.notNull())
      .addColumn('retired_at', 'bigint')
      .execute();
    // Apart, because SQLite rewrites a whole row when one column changes.
    await db.schema
      .createTable('radar_blocks')
      .addColumn('frame_id', 'text', (column) =>
        column.primaryKey().references('radar_frames.id').onDelete('cascade'),
      )
      .addColumn('bytes', types.bytes, (column) => column.notNull())
      .execute();
  },
];

/** An open app may still ask for the tiles of a frame this long after it left the list. */
const RETIRED_FOR_MS = 15 * MINUTE;
const FRAME_CACHE_BYTES = 64 * 2 ** 20;
/** Of frames that wait for the database. Past it, radar turns stale. */
const MOST_HELD_BYTES = 128 * 2 ** 20;
/** Enough for all of Florida in the newest frames and the nowcast, at 64 kB each. */
const BLOCKS_FOR_POINTS = 384;

/** Frames in the database, so that any process can serve any tile, behind a bounded cache. */
export class FrameStore {
  readonly #db: Kysely<FrameTables>;
  readonly #clock: Clock;
  /** Frames that came while the database was away. */
  readonly #held = new Map<string, { series: string; frame: PackedFrame }>();
  readonly #blocks = new LRUCache<object, Uint8Array>({ max: BLOCKS_FOR_POINTS });
  readonly #frames = new LRUCache<string, PackedFrame>({
    maxSize: FRAME_CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
    fetchMethod: (id) => this.#load(id),
    ignoreFetchAbort: true,
  });

  static async open(store: Store, clock: Clock): Promise<FrameStore> {
    return new FrameStore(await store.tables('radar', MIGRATIONS), clock);
  }

  private constructor(db: Kysely<FrameTables>, clock: Clock) {
    this.#db = db;
    this.#clock = clock;
  }

  /** Stores what `packFrame` made. Follow it with `retain`, or the series grows without end. */
  async put(series: string, validAt: number, bytes: Uint8Array): Promise<StoredFrame> {
    const digest = createHash('sha1').update(`${validAt}`).update(bytes).digest('hex');
    const id = `${series}-${digest.slice(0, 16)}`;
    try {
      await this.#insert(id, series, bytes);
    } catch (error) {
      const heldBytes = [...this.#held.values()].reduce((sum, { frame }) => sum + frame.bytes.length, 0);
      if (!(error instanceof StoreUnavailable) || heldBytes > MOST_HELD_BYTES) throw error;
      this.#held.set(id, { series, frame: this.#open(bytes) });
    }
    return { id, validAt };
  }

  /** The source, made to store the frames held in memory before it tells other processes of them. */
  backing<Value>(source: Source<Value>): Source<Value> {
    const beforeSaving = async (): Promise<void> => {
      for (const [id, { series, frame }] of this.#held) {
        await this.#insert(id, series, frame.bytes);
        this.#frames.set(id, frame);
        this.#held.delete(id);
      }
    };
    return { ...source, beforeSaving };
  }

  async #insert(id: string, series: string, bytes: Uint8Array): Promise<void> {
    await this.#db.transaction().execute(async (transaction) => {
      await transaction
        .insertInto('radar_frames')
        .values({ id, series })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ retired_at: null }))
        .execute();
      await transaction
        .insertInto('radar_blocks')
        .values({ frame_id: id, bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
  }

  /** Keeps these frames of a series, and lets the others go once no app can still be showing them. */
  async retain(series: string, frames: readonly StoredFrame[]): Promise<void> {
    // The empty id keeps the list valid SQL when there are no frames.
    const kept = ['', ...frames.map(({ id }) => id)];
    for (const [id, held] of this.#held) {
      if (held.series !== series || kept.includes(id)) continue;
      this.#frames.set(id, held.frame);
      this.#held.delete(id);
    }
    await this.#retire(series, kept).catch(ignoreOutage);
  }

  async #retire(series: string, kept: string[]): Promise<void> {
    const now = Math.round(this.#clock.now());
    await this.#db
      .updateTable('radar_frames')
      .set({ retired_at: now })
      .where('series', '=', series)
      .where('retired_at', 'is', null)
      .where('id', 'not in', kept)
      .execute();
    await this.#db
      .deleteFrom('radar_frames')
      .where('series', '=', series)
      .where('retired_at', '<', now - RETIRED_FOR_MS)
      .where('id', 'not in', kept)
      .execute();
  }

  /** Its `bytes` are shared memory: hand them to a worker, which opens them with `new PackedFrame(bytes)`. */
  async read(id: string): Promise<PackedFrame | undefined> {
    return this.#held.get(id)?.frame ?? this.#frames.fetch(id);
  }

  async #load(id: string): Promise<PackedFrame | undefined> {
    const query = this.#db.selectFrom('radar_blocks').select('bytes').where('frame_id', '=', id);
    const row = await query.executeTakeFirst();
    return row && this.#open(row.bytes);
  }

  #open(bytes: Uint8Array): PackedFrame {
    const shared = new Uint8Array(new SharedArrayBuffer(bytes.length));
    shared.set(bytes);
    return new PackedFrame(shared, this.#blocks);
  }
}
