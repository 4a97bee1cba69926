import type { Jobs } from '../runtime/jobs.ts';

/** How soon a process finds work that another one stored. */
const POLL_EVERY_MS = 250;

/** Wakes a job that would otherwise wait for its next poll of the database. */
export class WakeSignal {
  #isWoken = false;
  #resolve: (() => void) | undefined;

  readonly wake = (): void => {
    this.#isWoken = true;
    this.#resolve?.();
  };

  /** Repeats `work` four times a second, and at once when woken. */
  runJob(jobs: Jobs, name: string, work: () => Promise<unknown>): void {
    jobs.signal.addEventListener('abort', this.wake);
    jobs.every(name, 0, async () => {
      await this.#untilWoken();
      if (!jobs.signal.aborted) await work();
    });
  }

  async #untilWoken(): Promise<void> {
    if (!this.#isWoken) {
      const timer = setTimeout(this.wake, POLL_EVERY_MS);
      await new Promise<void>((resolve) => (this.#resolve = resolve));
      clearTimeout(timer);
    }
    this.#isWoken = false;
  }
}
