import type { PhoneCounts } from '@storm/core/console/desk-map';
import { MINUTE, SECOND, toInstant } from '@storm/core/time';
import type { CensusTaker } from '../../push/census.ts';
import type { Push } from '../../push/index.ts';
import { placesIn, type Census } from '../../push/matching/census-count.ts';
import type { Context } from '../../runtime/context.ts';
import type { WorkerPool } from '../../runtime/workers.ts';
import type { Ground } from './desk-phones.worker.ts';

/** A desk asks every few seconds. After this long none is open, and the census gives its memory back. */
const UNWATCHED_AFTER_MS = 5 * MINUTE;
/** The more places there are, the more a census costs and the less one new phone matters. */
const CENSUS_LASTS_MS = { least: 30 * SECOND, most: 10 * MINUTE, perPlace: 0.5 };

export interface Thing {
  key: string;
  /** It is counted again when this changes. */
  version: string;
  ground: Ground;
}

interface Taken {
  census: Census;
  at: number;
  total: number;
  counts: Map<string, { version: string; phones: number }>;
}

function isOld({ census, at }: Taken, now: number): boolean {
  const { least, most, perPlace } = CENSUS_LASTS_MS;
  return now - at >= Math.min(most, Math.max(least, placesIn(census) * perPlace));
}

/** Counts in the background, and only while somebody looks. A request gets the last counts and waits for nothing. */
export class PhoneCounter {
  readonly #context: Context;
  readonly #push: Push;
  readonly #things: () => Thing[];
  readonly #worker: WorkerPool<typeof import('./desk-phones.worker.ts')>;
  #askedAt = -Infinity;
  #taker: CensusTaker | undefined;
  /** A new census, until everything has been counted from it. */
  #next: Taken | undefined;
  #taken: Taken | undefined;

  constructor(context: Context, push: Push, things: () => Thing[]) {
    this.#context = context;
    this.#push = push;
    this.#things = things;
    this.#worker = context.workers('desk-phones');
    context.jobs.every('desk-phones', SECOND, () => this.#catchUp());
  }

  latest(): PhoneCounts | null {
    this.#askedAt = this.#context.clock.now();
    if (!this.#taken) return null;
    const { at, total, counts } = this.#taken;
    const under = Object.fromEntries([...counts].map(([key, { phones }]) => [key, phones]));
    return { countedAt: toInstant(at), total, under };
  }

  async #catchUp(): Promise<void> {
    const now = this.#context.clock.now();
    if (now - this.#askedAt > UNWATCHED_AFTER_MS) {
      this.#taken = this.#next = this.#taker = undefined;
      return;
    }
    if (!this.#taken || isOld(this.#taken, now)) this.#next ??= await this.#takeCensus();
    if (this.#next && (await this.#count(this.#next))) [this.#taken, this.#next] = [this.#next, undefined];
    else if (this.#taken) await this.#count(this.#taken);
  }

  async #takeCensus(): Promise<Taken | undefined> {
    const { clock, jobs } = this.#context;
    const taker = this.#taker ?? this.#push.startCensus();
    // One that fails has lost its place, so only one that has paused is kept.
    this.#taker = undefined;
    const census = await taker.readOn(jobs.signal);
    if (!census) return void (this.#taker = taker);
    const total = await this.#worker.run('phonesOn', { census, ground: 'everywhere' });
    return { census, at: clock.now(), total, counts: new Map() };
  }

  /** Counts what is new or has changed. False if it had to stop for a push. */
  async #count({ census, counts }: Taken): Promise<boolean> {
    const things = new Map(this.#things().map((thing) => [thing.key, thing]));
    for (const [key, { version }] of counts) if (things.get(key)?.version !== version) counts.delete(key);
    for (const { key, version, ground } of things.values()) {
      if (counts.has(key)) continue;
      if (this.#context.jobs.signal.aborted || (await this.#push.isMatching())) return false;
      counts.set(key, { version, phones: await this.#worker.run('phonesOn', { census, ground }) });
    }
    return true;
  }
}
