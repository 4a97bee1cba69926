import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { StoreUnavailable } from './store/unavailable.ts';

/** So that an hourly job is not left undone for an hour by a short outage. */
const RETRY_AFTER_OUTAGE_MS = 5000;

interface Job {
  everyMs: number;
  work: () => Promise<unknown>;
}

/** Background work that every process repeats. Tests never start the timers and call `run` instead. */
export class Jobs {
  readonly #jobs = new Map<string, Job>();
  readonly #cleanups: (() => unknown)[] = [];
  readonly #stopping = new AbortController();
  readonly #log: Logger;
  #loops: Promise<void>[] = [];

  constructor(log: Logger) {
    this.#log = log;
  }

  /** Aborts when the server starts to shut down. */
  get signal(): AbortSignal {
    return this.#stopping.signal;
  }

  /** Runs `work` at start-up, and again `everyMs` after each run ends. A failure is logged, not fatal. */
  every(name: string, everyMs: number, work: Job['work']): void {
    this.#jobs.set(name, { everyMs, work });
  }

  /** Runs at shutdown once the jobs have ended, the last one registered first. */
  onStop(cleanup: () => unknown): void {
    this.#cleanups.push(cleanup);
  }

  async run(name: string): Promise<void> {
    const job = this.#jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}`);
    await job.work();
  }

  start(): void {
    this.#loops = [...this.#jobs].map(([name, job]) => this.#repeat(name, job));
  }

  async stop(): Promise<void> {
    this.#stopping.abort();
    await Promise.all(this.#loops);
    for (const cleanup of this.#cleanups.splice(0).reverse()) await cleanup();
  }

  async #repeat(name: string, { everyMs, work }: Job): Promise<void> {
    let wasFailing = false;
    while (!this.signal.aborted) {
      let pauseMs = everyMs;
      try {
        await work();
        wasFailing = false;
      } catch (error) {
        // The store logs its outage itself, and any other fault would write the same line every second.
        if (error instanceof StoreUnavailable) pauseMs = Math.min(everyMs, RETRY_AFTER_OUTAGE_MS);
        else if (!wasFailing && !this.signal.aborted)
          this.#log.error({ job: name, err: error }, 'A job failed');
        wasFailing = !(error instanceof StoreUnavailable);
      }
      await sleep(pauseMs, undefined, { signal: this.signal }).catch(() => {});
    }
  }
}
