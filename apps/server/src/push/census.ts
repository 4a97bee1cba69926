import { setTimeout as sleep } from 'node:timers/promises';
import { NEAR_FLORIDA } from '@storm/core/alerts/status';
import { deviceOf } from './devices/grid.ts';
import { ENTRY_LENGTH } from './devices/record.ts';
import { CENSUS_STEPS_PER_DEGREE, type Census } from './matching/census-count.ts';
import { entriesWithin } from './matching/scan.ts';
import type { PushDb } from './tables.ts';

/** After each read it rests this many times as long, which leaves the database and this thread to pushes. */
const REST = 3;

function shared(parts: readonly Int32Array[]): Int32Array {
  const all = new Int32Array(new SharedArrayBuffer(parts.reduce((sum, part) => sum + part.byteLength, 0)));
  let at = 0;
  for (const part of parts) {
    all.set(part, at);
    at += part.length;
  }
  return all;
}

/** Whether a push, in any process, is still looking for its phones. */
export async function isMatching(db: PushDb): Promise<boolean> {
  const unmatched = db.selectFrom('push_notices').select('id').where('match_due_at', 'is not', null);
  return (await unmatched.limit(1).executeTakeFirst()) !== undefined;
}

/** Reads where every phone's places are, once, so that any number of areas can be counted without the database. */
export class CensusTaker {
  readonly #db: PushDb;
  readonly #reading: AsyncGenerator<number[][]>;
  readonly #places: Int32Array[] = [];
  readonly #pages: number[] = [];
  #length = 0;
  #lastPhone = 0;

  constructor(db: PushDb) {
    this.#db = db;
    this.#reading = entriesWithin(db, NEAR_FLORIDA);
  }

  /** Undefined as soon as a push is looking for its phones. Call it again later, and it goes on from there. */
  async readOn(signal: AbortSignal): Promise<Census | undefined> {
    while (!signal.aborted && !(await isMatching(this.#db))) {
      const startedAt = performance.now();
      const { done, value } = await this.#reading.next();
      if (done) {
        const pages = shared([Int32Array.from(this.#pages)]);
        return { places: shared(this.#places), pages, lastPhone: this.#lastPhone };
      }
      for (const entries of value) this.#keep(entries);
      await sleep(Math.min(REST * (performance.now() - startedAt), 1000));
    }
    return undefined;
  }

  #keep(entries: number[]): void {
    if (!entries.length) return;
    const places = new Int32Array((3 * entries.length) / ENTRY_LENGTH);
    let [south, north] = [Infinity, -Infinity];
    for (let from = 0, to = 0; from < entries.length; from += ENTRY_LENGTH, to += 3) {
      const phone = deviceOf(entries[from]!);
      const lat = Math.round(entries[from + 2]! * CENSUS_STEPS_PER_DEGREE);
      places[to] = phone;
      places[to + 1] = lat;
      places[to + 2] = Math.round(entries[from + 3]! * CENSUS_STEPS_PER_DEGREE);
      south = Math.min(south, lat);
      north = Math.max(north, lat);
      this.#lastPhone = Math.max(this.#lastPhone, phone);
    }
    this.#places.push(places);
    this.#length += places.length;
    this.#pages.push(this.#length, south, north);
  }
}
