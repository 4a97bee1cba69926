import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../runtime/clock.ts';
import type { PushDb } from '../tables.ts';
import type { Book, Told } from './once.ts';

const MOST_CACHED_BYTES = 96 * 2 ** 20;
const SHEET_BITS = 10;
const SHEET = 2 ** SHEET_BITS;

/** One process's copy of an event's pages. A sheet of devices takes memory only once one of them is told. */
class Copy implements Book {
  readonly sheets: (Int32Array | undefined)[] = [];
  pages = 0;
  bytes = 256;

  get(device: number): Told {
    return this.sheets[device >> SHEET_BITS]?.[device & (SHEET - 1)] ?? 0;
  }

  set(device: number, told: Told): void {
    const index = device >> SHEET_BITS;
    // Filling the gap keeps the array from turning into a slow dictionary.
    while (this.sheets.length <= index) this.sheets.push(undefined);
    if (!this.sheets[index]) this.bytes += (this.sheets[index] = new Int32Array(SHEET)).byteLength + 200;
    this.sheets[index][device & (SHEET - 1)] = told;
  }
}

/** An event under its lock. */
export class OpenBook implements Book {
  /** The page being written: pairs of a device and what it has now been told. */
  readonly page: number[] = [];
  readonly copy: Copy;
  readonly event: { key: string; edition: string; round: number; pages: number };

  constructor(copy: Copy, event: OpenBook['event']) {
    this.copy = copy;
    this.event = event;
  }

  get(device: number): Told {
    return this.copy.get(device);
  }

  set(device: number, told: Told): void {
    if (told === this.copy.get(device)) return;
    this.copy.set(device, told);
    this.page.push(device, told);
  }
}

/**
 * Who has been told of which event. It is stored as pages that are only ever added, thousands of phones to a page,
 * in the transaction that queues their pushes. So matching is safe to repeat, in any process.
 */
export class Ledger {
  readonly #db: PushDb;
  readonly #clock: Clock;
  readonly #copies = new LRUCache<string, Copy>({ maxSize: MOST_CACHED_BYTES });

  constructor(db: PushDb, clock: Clock) {
    this.#db = db;
    this.#clock = clock;
  }

  /** Runs `work` in one transaction that holds these events' locks, and stores what it notes in their books. */
  async update<Result>(
    keys: Iterable<string>,
    work: (db: PushDb, bookOf: (key: string) => OpenBook) => Promise<Result>,
  ): Promise<Result> {
    const books = new Map<string, OpenBook>();
    const result = await this.#db.transaction().execute(async (db) => {
      // Always in the same order, so that two transactions cannot wait for each other.
      for (const key of [...new Set(keys)].sort()) books.set(key, await this.#open(db, key));
      const outcome = await work(db, (key) => books.get(key)!);
      const pages = [...books.values()]
        .filter(({ page }) => page.length)
        .map(({ event, page }) => ({
          event_key: event.key,
          page: event.pages,
          entries: Buffer.from(new Int32Array(page).buffer),
        }));
      if (pages.length) await db.insertInto('push_ledger').values(pages).execute();
      return outcome;
    });
    for (const { copy, event } of books.values()) this.#copies.set(event.edition, copy, { size: copy.bytes });
    return result;
  }

  async #open(db: PushDb, key: string): Promise<OpenBook> {
    const active_at = this.#clock.now();
    const event = await db
      .insertInto('push_events')
      .values({ key, edition: randomUUID(), round: 0, pages: 1, active_at })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((is) => ({ pages: is('push_events.pages', '+', 1), active_at })),
      )
      .returning(['key', 'edition', 'round', 'pages'])
      .executeTakeFirstOrThrow();
    const copy = this.#copies.get(event.edition) ?? new Copy();
    // It comes back only after a commit, so the changes of a failed transaction go with it.
    this.#copies.delete(event.edition);
    if (copy.pages < event.pages - 1) {
      const unread = db
        .selectFrom('push_ledger')
        .select('entries')
        .where('event_key', '=', key)
        .where('page', '>', copy.pages);
      for (const { entries } of await unread.orderBy('page').execute()) {
        const pairs = new Int32Array(new Uint8Array(entries).buffer);
        for (let at = 0; at < pairs.length; at += 2) copy.set(pairs[at]!, pairs[at + 1]!);
      }
    }
    copy.pages = event.pages;
    return new OpenBook(copy, event);
  }

  /** Whether anyone was ever noted for an event. */
  async knows(key: string): Promise<boolean> {
    return Boolean(
      await this.#db
        .selectFrom('push_ledger')
        .select('page')
        .where('event_key', '=', key)
        .limit(1)
        .executeTakeFirst(),
    );
  }

  /** The phones that have been told of an event, in chunks. */
  async *recipients(key: string, chunkSize: number): AsyncGenerator<Map<number, Told>> {
    const { sheets } = await this.update([key], async (_, bookOf) => bookOf(key).copy);
    let chunk = new Map<number, Told>();
    for (const [index, sheet] of sheets.entries()) {
      sheet?.forEach((told, offset) => told && chunk.set(index * SHEET + offset, told));
      if (chunk.size < chunkSize) continue;
      yield chunk;
      chunk = new Map();
    }
    if (chunk.size) yield chunk;
  }
}
