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
      this.#taken = this.#taker = undefined;
      return;
    }
    const taken =
      (!this.#taken || isOld(this.#taken, now) ? await this.#takeCensus() : undefined) ?? this.#taken;
    if (taken) this.#taken = await this.#counted(taken);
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

  async #counted(taken: Taken): Promise<Taken> {
    const counts: Taken['counts'] = new Map();
    for (const { key, version, ground } of this.#things()) {
      if (this.#context.jobs.signal.aborted) break;
      const known = taken.counts.get(key);
      const phones =
        known?.version === version
          ? known.phones
          : await this.#worker.run('phonesOn', { census: taken.census, ground });
      counts.set(key, { version, phones });
    }
    return { ...taken, counts };
  }
}
