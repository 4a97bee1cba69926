import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../runtime/clock.ts';
import { TimeSlice } from '../../runtime/time-slice.ts';
import type { PushDb } from '../tables.ts';
import { CachedLedger } from './cached-ledger.ts';
import type { EventLedger, LedgerEntry } from './once.ts';

const MOST_CACHED_BYTES = 40 * 2 ** 20;

/** An event under its lock. */
export class LockedLedger implements EventLedger {
  /** The page being written: pairs of a device and what it has now been told. */
  readonly page: number[] = [];
  readonly cached: CachedLedger;
  readonly event: { key: string; edition: string; pages: number };

  constructor(cached: CachedLedger, event: LockedLedger['event']) {
    this.cached = cached;
    this.event = event;
  }

  get(device: number): LedgerEntry {
    return this.cached.get(device);
  }

  set(device: number, entry: LedgerEntry): void {
    if (entry === this.cached.get(device)) return;
    this.cached.set(device, entry);
    this.page.push(device, entry);
  }
}

/**
 * Who has been told of which event. It is stored as pages that are only ever added, thousands of phones to a page,
 * in the transaction that queues their pushes. So matching is safe to repeat, in any process.
 */
export class Ledger {
  readonly #db: PushDb;
  readonly #clock: Clock;
  readonly #cache = new LRUCache<string, CachedLedger>({ maxSize: MOST_CACHED_BYTES });

  constructor(db: PushDb, clock: Clock) {
    this.#db = db;
    this.#clock = clock;
  }

  /** Runs `work` in one transaction that holds these events' locks, and stores what it notes in their ledgers. */
  async update<Result>(
    keys: Iterable<string>,
    work: (db: PushDb, ledgerOf: (key: string) => LockedLedger) => Promise<Result>,
  ): Promise<Result> {
    const ledgers = new Map<string, LockedLedger>();
    const result = await this.#db.transaction().execute(async (db) => {
      // Always in the same order, so that two transactions cannot wait for each other.
      for (const key of [...new Set(keys)].sort()) ledgers.set(key, await this.#open(db, key));
      const outcome = await work(db, (key) => ledgers.get(key)!);
      const pages = [...ledgers.values()]
        .filter(({ page }) => page.length)
        .map(({ event, page }) => ({
          event_key: event.key,
          page: event.pages,
          entries: Buffer.from(new Int32Array(page).buffer),
        }));
      if (pages.length) await db.insertInto('push_ledger').values(pages).execute();
      return outcome;
    });
    for (const { cached, event } of ledgers.values())
      this.#cache.set(event.edition, cached, { size: cached.bytes });
    return result;
  }

  async #open(db: PushDb, key: string): Promise<LockedLedger> {
    const active_at = this.#clock.now();
    const event = await db
      .insertInto('push_events')
      .values({ key, edition: randomUUID(), round: 0, pages: 1, active_at })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((is) => ({ pages: is('push_events.pages', '+', 1), active_at })),
      )
      .returning(['key', 'edition', 'pages'])
      .executeTakeFirstOrThrow();
    const cached = this.#cache.get(event.edition) ?? new CachedLedger();
    // It comes back only after a commit, so the changes of a failed transaction go with it.
    this.#cache.delete(event.edition);
    if (cached.pages < event.pages - 1) {
      const unread = db
        .selectFrom('push_ledger')
        .select('entries')
        .where('event_key', '=', key)
        .where('page', '>', cached.pages);
      const pages = await unread.orderBy('page').execute();
      const slice = new TimeSlice();
      for (const { entries } of pages) {
        if (slice.isOver) await slice.yield();
        const pairs = new Int32Array(new Uint8Array(entries).buffer);
        for (let at = 0; at < pairs.length; at += 2) cached.set(pairs[at]!, pairs[at + 1]!);
      }
    }
    cached.pages = event.pages;
    return new LockedLedger(cached, event);
  }

  /** Whether anyone was ever noted for an event. */
  async knows(key: string): Promise<boolean> {
    const query = this.#db.selectFrom('push_ledger').select('page').where('event_key', '=', key);
    return Boolean(await query.limit(1).executeTakeFirst());
  }

  /** The phones that have been told of an event, in chunks. */
  async *recipients(key: string, chunkSize: number): AsyncGenerator<Map<number, LedgerEntry>> {
    const cached = await this.update([key], async (_, ledgerOf) => ledgerOf(key).cached);
    let chunk = new Map<number, LedgerEntry>();
    for (const [device, entry] of cached) {
      if (chunk.set(device, entry).size < chunkSize) continue;
      yield chunk;
      chunk = new Map();
    }
    if (chunk.size) yield chunk;
  }
}
