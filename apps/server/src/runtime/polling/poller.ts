import { randomUUID } from 'node:crypto';
import type { Freshness } from '@storm/core/freshness';
import { MINUTE, SECOND } from '@storm/core/time';
import type { Kysely } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../context.ts';
import { ignoreOutage, StoreUnavailable } from '../store/unavailable.ts';
import { LONGEST_WAIT_MS } from '../upstream/pace-table.ts';
import { UpstreamError } from '../upstream/upstream.ts';
import { SharedSource } from './shared-source.ts';
import { LEASE_MS, LeaseLost, SourceTable } from './source-table.ts';
import { reasonOf, type Source, type Watched } from './source.ts';
import type { SourceTables } from './tables.ts';
import { WatchedSource } from './watched-source.ts';

type Needs = Pick<Context, 'settings' | 'clock' | 'log' | 'upstream' | 'jobs' | 'store'>;

export interface SourceHealth extends Freshness {
  name: string;
  /** Why the last poll failed. */
  problem: string | null;
}

/** Each try at a full disk writes megabytes. */
const CATCH_UP_EVERY_MS = 5 * SECOND;

/** Doubles with each failure. A slow source retries sooner than it polls, and a fast one never lags far. */
export function retryDelayMs(pollEveryMs: number, failures: number, retryAfterMs = 0): number {
  // A service that names a wait has said that it will answer after it.
  const [first, most] = retryAfterMs ? [5 * SECOND, pollEveryMs] : [30 * SECOND, 2 * pollEveryMs];
  const backoff = Math.min(Math.min(pollEveryMs, first) * 2 ** (failures - 1), most, 15 * MINUTE);
  return Math.max(backoff, Math.min(retryAfterMs, LONGEST_WAIT_MS));
}

/**
 * Polls each source in one process at a time, and keeps every process's copy of it current. Without the
 * database, each process polls for itself.
 */
export class Poller {
  readonly #table: SourceTable;
  readonly #needs: Needs;
  readonly #sources = new Map<string, SharedSource>();
  /** Each source's poll or catching up. */
  readonly #underWay = new Map<string, Promise<void>>();
  readonly #leased = new Set<string>();
  /** A restart must not hurry a live service, but a mirror may be showing a new scene. */
  readonly #hurried = new Set<string>();
  /** Of two reads of the store at once, the older could be taken in last. */
  readonly #oneSyncAtATime = pLimit(1);
  #catchUpAt = 0;

  constructor(db: Kysely<SourceTables>, needs: Needs) {
    // The process id is for an operator who reads the table.
    const holder = `${process.pid} ${randomUUID()}`;
    this.#table = new SourceTable(db, holder);
    this.#needs = needs;
    const tickMs = Math.min(needs.settings.pollEveryMs ?? Infinity, SECOND) / 4;
    needs.jobs.every('poll-sources', tickMs, () => this.#tick());
    needs.jobs.every('renew-leases', LEASE_MS / 4, async () => {
      for (const id of this.#leased) await this.#table.renew(id);
    });
    needs.jobs.onStop(() => Promise.allSettled(this.#underWay.values()));
    // Pushes must see the merged alerts, or they would tell an event again under another key.
    needs.store.beforeReopening<SourceTables>(async (early) => {
      const table = new SourceTable(early, holder);
      for (const source of this.#sources.values()) source.forgiveFailures();
      await this.#follow(table);
      await this.#catchUp(table);
      this.#catchUpAt = 0;
    });
  }

  /** Puts a source on the schedule. Resolves with its stored value already loaded, if the database is there. */
  async watch<Value>(source: Source<Value>): Promise<Watched<Value>> {
    const { settings, clock, log, jobs } = this.#needs;
    const watched = new WatchedSource(source, clock, log, jobs.signal);
    this.#sources.set(source.id, new SharedSource(watched as WatchedSource<unknown>));
    if (settings.mirror) this.#hurried.add(source.id);
    await this.sync().catch(ignoreOutage);
    return watched;
  }

  health(): Record<string, SourceHealth> {
    return Object.fromEntries(
      [...this.#sources].map(([id, { watched }]) => [
        id,
        { ...watched.freshness(), name: watched.source.name, problem: watched.outcome.problem },
      ]),
    );
  }

  /** A source's present value, for the source check to describe. */
  latest(id: string): unknown {
    return this.#sources.get(id)?.watched.value;
  }

  /** Polls now, whatever the schedule says, unless another process is doing so. A failure shows in `health`. */
  async poll(id: string): Promise<void> {
    const source = this.#sources.get(id);
    if (!source) throw new Error(`No source is named ${id}`);
    while (this.#underWay.has(id)) await this.#underWay.get(id);
    await this.#start(source, () => this.#poll(source, { early: true }));
  }

  /** Takes over what other processes have stored. */
  sync(): Promise<void> {
    return this.#oneSyncAtATime(() => this.#follow(this.#table));
  }

  async #follow(table: SourceTable): Promise<void> {
    const leased = new Set(this.#leased);
    for (const row of await table.rows()) {
      // A row read during one of our own polls may be older than what that poll has stored since.
      if (!leased.has(row.id) && !this.#leased.has(row.id))
        await this.#sources.get(row.id)?.follow(table, row);
    }
  }

  async #tick(): Promise<void> {
    try {
      await this.sync();
      if (Date.now() < this.#catchUpAt) return;
      this.#catchUpAt = Date.now() + CATCH_UP_EVERY_MS;
      for (const { watched } of this.#sources.values()) watched.retell();
      await this.#catchUp(this.#table);
    } finally {
      for (const [id, source] of this.#sources) {
        if (this.#underWay.has(id)) continue;
        const early = this.#hurried.delete(id);
        if (early || source.dueAt <= Date.now())
          void this.#start(source, () => this.#poll(source, { early }));
      }
    }
  }

  async #catchUp(table: SourceTable): Promise<void> {
    for (const [id, source] of this.#sources) {
      if (!source.isAhead || this.#underWay.has(id)) continue;
      this.#leased.add(id);
      await this.#start(source, () => source.catchUp(table));
    }
  }

  #start({ id }: SharedSource, work: () => Promise<void>): Promise<void> {
    const done = work()
      .catch((error: unknown) => this.#noteUnsaved(id, error))
      .finally(() => {
        this.#underWay.delete(id);
        this.#leased.delete(id);
      });
    this.#underWay.set(id, done);
    return done;
  }

  /** The store logs an outage itself. */
  #noteUnsaved(id: string, error: unknown): void {
    if (!(error instanceof StoreUnavailable))
      this.#needs.log.error({ source: id, err: error }, 'Could not store a poll');
  }

  async #poll(source: SharedSource, { early }: { early: boolean }): Promise<void> {
    const startedAt = Date.now();
    let table: SourceTable | undefined = this.#table;
    try {
      this.#leased.add(source.id);
      const row = await table.lease(source.id, { early });
      if (!row) return;
      await source.follow(table, row);
    } catch (error) {
      this.#noteUnsaved(source.id, error);
      this.#leased.delete(source.id);
      table = undefined;
    }

    const { settings, log, jobs } = this.#needs;
    const { id, watched } = source;
    const before = watched.outcome;
    const everyMs = settings.pollEveryMs ?? watched.source.pollEveryMs;
    let dueAt = startedAt + everyMs;
    try {
      await this.#download(source, table);
      if (before.failures) log.info({ source: id }, 'A source is back');
    } catch (error) {
      if (error instanceof LeaseLost) return;
      if (!jobs.signal.aborted) {
        const [failures, problem] = [before.failures + 1, reasonOf(error).replaceAll('\0', '').slice(0, 300)];
        watched.record({ checked_at: watched.outcome.checked_at, failures, problem });
        if (problem !== before.problem) log.warn({ source: id, problem }, 'A source failed');
        const retryAfterMs = error instanceof UpstreamError ? error.retryAfterMs : undefined;
        dueAt = Date.now() + retryDelayMs(everyMs, failures, retryAfterMs);
      }
    }
    await source.finish(table, dueAt);
  }

  async #download(source: SharedSource, table: SourceTable | undefined): Promise<void> {
    const { upstream, clock, log } = this.#needs;
    const { id, watched } = source;
    const rejected: string[] = [];
    const reject = (reason: string): void => void rejected.push(reason);
    const handIn = source.publisher(table, (error) => this.#noteUnsaved(id, error));
    const publish = (value: unknown): Promise<void> =>
      handIn(value, { checked_at: Math.round(clock.now()), failures: 0, problem: null });
    await publish(
      await watched.source.poll({ upstream, previous: watched.value, now: clock.now(), reject, publish }),
    );
    if (rejected.length)
      log.warn({ source: id, count: rejected.length, first: rejected[0] }, 'Left out records');
  }
}
