import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@storm/core/time';
import type { Kysely } from 'kysely';
import type { Context } from '../context.ts';
import { ignoreOutage } from '../store/unavailable.ts';
import { HostQueue, type PaceRules } from './host-queue.ts';
import { LONGEST_WAIT_MS, PaceTable, type PaceTables } from './pace-table.ts';
import { retryAfterOf, UpstreamError } from './upstream-error.ts';

type Needs = Pick<Context, 'settings' | 'store' | 'jobs' | 'log'>;

/** The weather service's limit usually clears in this time. */
const UNNAMED_WAIT_MS = 5 * SECOND;
/** An urgent request sits out a wait this short. A longer one fails it, so that its source shows as stale. */
const URGENT_PATIENCE_MS = 10 * SECOND;
/** For a process that has never seen its PostgreSQL, and so cannot count the others. */
const ASSUMED_PROCESSES = 4;

const kindOf = ({ pathname }: URL): string => pathname.split('/')[1]!;

/** Decides when each request may leave: every host gets the wait that it asks for, and some a rate as well. */
export class Pacer {
  readonly #table: PaceTable;
  readonly #rules: Map<string, PaceRules>;
  readonly #needs: Needs;
  readonly #queues = new Map<string, HostQueue>();
  readonly #closedUntil = new Map<string, number>();

  constructor(db: Kysely<PaceTables>, rules: Record<string, PaceRules>, needs: Needs) {
    const { store, jobs } = needs;
    this.#table = new PaceTable(db);
    this.#rules = new Map(Object.entries(rules));
    this.#needs = needs;
    for (const [host, rule] of this.#rules) {
      const queue = new HostQueue(rule, {
        stopping: jobs.signal,
        reserve: (ms) => this.#table.reserve(host, ms),
        processes: () => store.processes ?? (store.engine === 'postgres' ? ASSUMED_PROCESSES : 1),
      });
      this.#queues.set(host, queue);
    }
    // Not read before each request, since the alert list must never wait for the database.
    jobs.every('hear-of-refusals', SECOND, async () => {
      for (const { host, closed_until } of await this.#table.closed()) this.#close(host, closed_until);
    });
  }

  isUrgent(url: string): boolean {
    const address = new URL(url);
    return this.#rules.get(address.host)?.urgent.includes(kindOf(address)) ?? false;
  }

  /** Resolves when the request may leave. Rejects if that is too far off. */
  async turn(url: string): Promise<void> {
    const address = new URL(url);
    const [queue, isUrgent] = [this.#queues.get(address.host), this.isUrgent(url)];
    if (queue && !isUrgent) return queue.turn(url, kindOf(address));
    const retryAfterMs = (this.#closedUntil.get(address.host) ?? 0) - Date.now();
    if (retryAfterMs <= 0) return;
    if (!isUrgent || retryAfterMs > URGENT_PATIENCE_MS)
      throw new UpstreamError(url, 'answered 429 and asked us to wait', { status: 429, retryAfterMs });
    await sleep(retryAfterMs, undefined, { signal: this.#needs.jobs.signal });
  }

  /** Only a 429 that names a wait stops urgent requests too. Lesser signs of a limit hold back the queue. */
  heed(url: string, { status, headers }: { status: number; headers: Headers }): void {
    if (status < 400) return;
    const { settings, log } = this.#needs;
    const { host } = new URL(url);
    const [queue, askedMs] = [this.#queues.get(host), retryAfterOf(headers)];
    const closes = status === 429 && askedMs !== undefined;
    const isRefusal = status === 429 || status === 403;
    if (!closes && !(queue && (isRefusal || askedMs))) return;

    const waitMs = askedMs ?? Math.min(UNNAMED_WAIT_MS, settings.pollEveryMs ?? Infinity);
    const until = Math.ceil(Date.now() + Math.min(waitMs, LONGEST_WAIT_MS));
    if (isRefusal) queue?.slowDown(waitMs);
    queue?.holdUntil(until);
    if (closes) this.#close(host, until);
    this.#table
      .hold(host, { next_at: until, closed_until: closes ? until : 0 })
      .catch(ignoreOutage)
      .catch((error: unknown) => log.error({ source: host, err: error }, 'Could not share a rate limit'));
  }

  #close(host: string, until: number): void {
    this.#closedUntil.set(host, Math.max(until, this.#closedUntil.get(host) ?? 0));
    this.#queues.get(host)?.holdUntil(until);
  }
}
