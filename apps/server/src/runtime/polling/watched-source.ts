import { UNAVAILABLE, type Freshness } from '@storm/core/freshness';
import { toInstant } from '@storm/core/time';
import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import { StoreUnavailable } from '../store/unavailable.ts';
import type { Source, Watched } from './source.ts';
import type { Outcome } from './tables.ts';

/** One process's copy of a source. It needs no database to answer, so reads outlive a database outage. */
export class WatchedSource<Value> implements Watched<Value> {
  readonly source: Source<Value>;
  value: Value | undefined;
  digest: string | null = null;
  outcome: Outcome = { checked_at: null, failures: 0, problem: null };
  readonly #listeners: ((value: Value) => unknown)[] = [];
  readonly #interrupted = new Set<(value: Value) => unknown>();
  readonly #clock: Clock;
  readonly #log: Logger;
  readonly #stopping: AbortSignal;
  #fresh = UNAVAILABLE;
  #stale = UNAVAILABLE;

  constructor(source: Source<Value>, clock: Clock, log: Logger, stopping: AbortSignal) {
    this.source = source;
    this.#clock = clock;
    this.#log = log;
    this.#stopping = stopping;
  }

  freshness(): Freshness {
    if (this.source.isReady?.() === false) return UNAVAILABLE;
    const { staleAfterMs, pollEveryMs } = this.source;
    const age = this.#clock.now() - (this.outcome.checked_at ?? 0);
    return this.outcome.failures || age > (staleAfterMs ?? 3 * pollEveryMs) ? this.#stale : this.#fresh;
  }

  onChange(listener: (value: Value) => unknown): void {
    this.#listeners.push(listener);
    if (this.value !== undefined) void this.#tell(listener, this.value);
  }

  record({ checked_at, failures, problem }: Outcome): void {
    this.outcome = { checked_at, failures, problem };
    if (checked_at === null) return;
    this.#fresh = { state: 'fresh', checkedAt: toInstant(checked_at) };
    this.#stale = { ...this.#fresh, state: 'stale' };
  }

  /** Resolves when every listener has dealt with the new value. */
  async replace(value: Value, digest: string): Promise<void> {
    this.value = value;
    this.digest = digest;
    await Promise.all(this.#listeners.map((listener) => this.#tell(listener, value)));
  }

  /** Gives the listeners that found the database away another go. */
  retell(): void {
    for (const listener of this.#interrupted) void this.#tell(listener, this.value!);
  }

  async #tell(listener: (value: Value) => unknown, value: Value): Promise<void> {
    this.#interrupted.delete(listener);
    try {
      await listener(value);
    } catch (error) {
      if (error instanceof StoreUnavailable) this.#interrupted.add(listener);
      // A stop ends the worker threads under their tasks.
      else if (!this.#stopping.aborted)
        this.#log.error({ source: this.source.id, err: error }, 'Could not act on new data');
    }
  }
}
