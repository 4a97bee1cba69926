import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../clock.ts';
import type { PushDb } from '../tables.ts';
import type { Book, Told } from './once.ts';

const MOST_CACHED_BYTES = 96 * 2 ** 20;
const SHEET = 256;

/** One process's copy of an event's committed pages. A sheet of devices takes memory only once one is told. */
class Copy {
  readonly sheets: (Int32Array | undefined)[] = [];
  pages = 0;
  bytes = 256;

  get(device: number): Told {
    return this.sheets[Math.floor(device / SHEET)]?.[device % SHEET] ?? 0;
  }

  /** Takes pairs of a device and what it has been told. */
  apply(entries: Int32Array): void {
    for (let at = 0; at < entries.length; at += 2) {
      const index = Math.floor(entries[at]! / SHEET);
      if (!this.sheets[index]) this.bytes += (this.sheets[index] = new Int32Array(SHEET)).byteLength + 200;
      this.sheets[index][entries[at]! % SHEET] = entries[at + 1]!;
    }
  }
}

/** An event under its lock. Changes stay apart from the copy until they are committed. */
export class OpenBook implements Book {
  readonly #changes = new Map<number, Told>();
  readonly copy: Copy;
  readonly event: { key: string; edition: string; round: number; pages: number };

  constructor(copy: Copy, event: OpenBook['event']) {
    this.copy = copy;
    this.event = event;
  }

  get(device: number): Told {
    return this.#changes.get(device) ?? this.copy.get(device);
  }

  set(device: number, told: Told): void {
    if (told !== this.get(device)) this.#changes.set(device, told);
  }

  entries(): Int32Array {
    const entries = new Int32Array(2 * this.#changes.size);
    let at = 0;
    this.#changes.forEach((told, device) => {
      entries[at++] = device;
      entries[at++] = told;
    });
    return entries;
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
    const written = new Map<OpenBook, Int32Array>();
    const result = await this.#db.transaction().execute(async (db) => {
      // Always in the same order, so that two transactions cannot wait for each other.
      for (const key of [...new Set(keys)].sort()) books.set(key, await this.#open(db, key));
      const outcome = await work(db, (key) => books.get(key)!);
      for (const book of books.values()) written.set(book, book.entries());
      const pages = [...written]
        .filter(([, entries]) => entries.length)
        .map(([{ event }, entries]) => ({
          event_key: event.key,
          page: event.pages,
          entries: Buffer.from(entries.buffer),
        }));
      if (pages.length) await db.insertInto('push_ledger').values(pages).execute();
      return outcome;
    });
    for (const [{ copy, event }, entries] of written) {
      // Otherwise the next holder of the lock has already read this page back.
      if (copy.pages !== event.pages - 1) continue;
      copy.apply(entries);
      copy.pages = event.pages;
      // Setting the same object again would keep its old size.
      this.#copies.delete(event.edition);
      this.#copies.set(event.edition, copy, { size: copy.bytes });
    }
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
    if (copy.pages < event.pages - 1) {
      const unread = db
        .selectFrom('push_ledger')
        .select('entries')
        .where('event_key', '=', key)
        .where('page', '>', copy.pages);
      for (const { entries } of await unread.orderBy('page').execute())
        copy.apply(new Int32Array(new Uint8Array(entries).buffer));
      copy.pages = event.pages - 1;
    }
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
