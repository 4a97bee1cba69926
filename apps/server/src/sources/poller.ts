import { randomUUID } from 'node:crypto';
import type { Freshness } from '@storm/core/freshness';
import { MINUTE, SECOND } from '@storm/core/time';
import type { Kysely } from 'kysely';
import { digestOf } from '../digest.ts';
import type { Context } from '../context.ts';
import { reasonOf, type Source, type Watched } from './source.ts';
import type { SourceRow, SourceTables } from './tables.ts';
import { UpstreamError } from './upstream.ts';
import { WatchedSource } from './watched-source.ts';

type Needs = Pick<Context, 'settings' | 'clock' | 'log' | 'upstream' | 'jobs'>;
type AnySource = WatchedSource<unknown>;

export interface SourceHealth extends Freshness {
  /** Why the last poll failed. */
  problem: string | null;
}

/** A process that dies or freezes mid-poll is replaced after this long. A living one keeps renewing its lease. */
const LEASE_MS = 10 * SECOND;

/** Doubles with each failure. A slow source retries sooner than it polls, and a fast one never lags far. */
export function retryDelayMs(pollEveryMs: number, failures: number, retryAfterMs = 0): number {
  const backoff = Math.min(pollEveryMs, 30 * SECOND) * 2 ** (failures - 1);
  return Math.max(Math.min(backoff, 2 * pollEveryMs, 15 * MINUTE), Math.min(retryAfterMs, 5 * MINUTE));
}

/** Polls each source in one process at a time, and keeps every process's copy of it current. */
export class Poller {
  readonly #db: Kysely<SourceTables>;
  readonly #needs: Needs;
  /** The process id is for an operator who reads the table. */
  readonly #holder = `${process.pid} ${randomUUID()}`;
  readonly #watched = new Map<string, AnySource>();
  readonly #polls = new Map<string, Promise<void>>();

  constructor(db: Kysely<SourceTables>, needs: Needs) {
    this.#db = db;
    this.#needs = needs;
    const tickMs = Math.min(needs.settings.pollEveryMs ?? Infinity, SECOND) / 4;
    needs.jobs.every('poll-sources', tickMs, async () => this.#startDue(await this.sync()));
    needs.jobs.every('renew-leases', LEASE_MS / 4, () => this.#renewLeases());
    needs.jobs.onStop(() => Promise.allSettled(this.#polls.values()));
  }

  /** Puts a source on the schedule. Resolves with its stored value already loaded. */
  async watch<Value>(source: Source<Value>): Promise<Watched<Value>> {
    const { settings, clock, log } = this.#needs;
    const watched = new WatchedSource(source, clock, log);
    this.#watched.set(source.id, watched as AnySource);
    await this.#db
      .insertInto('sources')
      .values({ id: source.id, failures: 0, due_at: 0 })
      .onConflict((conflict) =>
        // A restart must not hurry a live service, but a mirror may be showing a new scene.
        settings.mirror
          ? conflict.column('id').doUpdateSet({ due_at: 0 }).where('sources.holder', 'is', null)
          : conflict.doNothing(),
      )
      .execute();
    await this.sync();
    return watched;
  }

  health(): Record<string, SourceHealth> {
    return Object.fromEntries(
      [...this.#watched].map(([id, watched]) => [
        id,
        { ...watched.freshness(), problem: watched.outcome.problem },
      ]),
    );
  }

  /** A source's present value, for the source check to describe. */
  latest(id: string): unknown {
    return this.#watched.get(id)?.value;
  }

  /** Polls now, whatever the schedule says, unless another process is doing so. A failure shows in `health`. */
  async poll(id: string): Promise<void> {
    const watched = this.#watched.get(id);
    if (!watched) throw new Error(`No source is named ${id}`);
    while (this.#polls.has(id)) await this.#polls.get(id);
    await this.#start(watched, { early: true });
  }

  /** Takes over what other processes have stored. */
  async sync(): Promise<SourceRow[]> {
    const busy = new Set(this.#polls.keys());
    const rows = await this.#db.selectFrom('sources').selectAll().execute();
    for (const row of rows) {
      const watched = this.#watched.get(row.id);
      // A row read during one of our own polls may be older than what that poll has stored since.
      if (watched && !busy.has(row.id) && !this.#polls.has(row.id)) await this.#adopt(watched, row);
    }
    return rows;
  }

  async #adopt(watched: AnySource, row: SourceRow): Promise<void> {
    if (row.digest !== watched.digest) {
      const query = this.#db.selectFrom('source_values').selectAll().where('id', '=', row.id);
      const { value, digest } = await query.executeTakeFirstOrThrow();
      // Not awaited: one source's slow listener must not hold up the schedule of the others.
      if (digest !== watched.digest) void watched.replace(JSON.parse(value), digest);
    }
    watched.record(row);
  }

  #startDue(rows: SourceRow[]): void {
    for (const { id, due_at } of rows) {
      const watched = this.#watched.get(id);
      if (watched && due_at <= Date.now() && !this.#polls.has(id))
        void this.#start(watched, { early: false });
    }
  }

  #start(watched: AnySource, { early }: { early: boolean }): Promise<void> {
    const { id } = watched.source;
    const poll = this.#pollUnderLease(watched, early)
      .catch((error: unknown) => this.#needs.log.error({ source: id, err: error }, 'Could not store a poll'))
      .finally(() => this.#polls.delete(id));
    this.#polls.set(id, poll);
    return poll;
  }

  async #pollUnderLease(watched: AnySource, early: boolean): Promise<void> {
    const { settings, log, jobs } = this.#needs;
    const { id, pollEveryMs } = watched.source;
    const startedAt = Date.now();
    const row = await this.#db
      .updateTable('sources')
      .set({ holder: this.#holder, due_at: startedAt + LEASE_MS })
      .where('id', '=', id)
      .where((is) => is.or([is('due_at', '<=', startedAt), ...(early ? [is('holder', 'is', null)] : [])]))
      .returningAll()
      .executeTakeFirst();
    if (!row) return;

    const everyMs = settings.pollEveryMs ?? pollEveryMs;
    let dueAt = startedAt + everyMs;
    try {
      await this.#adopt(watched, row);
      await this.#download(watched);
      if (row.failures) log.info({ source: id }, 'A source is back');
    } catch (error) {
      if (!jobs.signal.aborted) {
        const [failures, problem] = [row.failures + 1, reasonOf(error).replaceAll('\0', '').slice(0, 300)];
        watched.record({ checked_at: watched.outcome.checked_at, failures, problem });
        if (problem !== row.problem) log.warn({ source: id, problem }, 'A source failed');
        const retryAfterMs = error instanceof UpstreamError ? error.retryAfterMs : undefined;
        dueAt = Date.now() + retryDelayMs(everyMs, failures, retryAfterMs);
      }
    }
    await this.#ownRow(this.#db, id)
      .set({ ...watched.outcome, holder: null, due_at: Math.round(dueAt) })
      .execute();
  }

  async #download(watched: AnySource): Promise<void> {
    const { upstream, clock, log } = this.#needs;
    const rejected: string[] = [];
    const publish = (value: unknown): Promise<void> => this.#publish(watched, value);
    const reject = (reason: string): void => void rejected.push(reason);
    await publish(
      await watched.source.poll({ upstream, previous: watched.value, now: clock.now(), reject, publish }),
    );
    if (rejected.length) {
      log.warn({ source: watched.source.id, count: rejected.length, first: rejected[0] }, 'Left out records');
    }
  }

  async #publish(watched: AnySource, value: unknown): Promise<void> {
    const outcome = { checked_at: Math.round(this.#needs.clock.now()), failures: 0, problem: null };
    const json = value === watched.value ? undefined : JSON.stringify(value);
    const digest = json && digestOf(json);
    if (!json || !digest || digest === watched.digest) return watched.record(outcome);

    const { id } = watched.source;
    await this.#db.transaction().execute(async (transaction) => {
      const { numUpdatedRows } = await this.#ownRow(transaction, id)
        .set({ ...outcome, digest })
        .executeTakeFirst();
      if (!numUpdatedRows) throw new Error('another process took over the poll');
      await transaction
        .insertInto('source_values')
        .values({ id, digest, value: json })
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet((row) => ({ digest, value: row.ref('excluded.value') })),
        )
        .execute();
    });
    watched.record(outcome);
    await watched.replace(value, digest);
  }

  #ownRow(db: Kysely<SourceTables>, id: string) {
    return db.updateTable('sources').where('id', '=', id).where('holder', '=', this.#holder);
  }

  async #renewLeases(): Promise<void> {
    for (const id of this.#polls.keys()) {
      await this.#ownRow(this.#db, id)
        .set({ due_at: Date.now() + LEASE_MS })
        .execute();
    }
  }
}
