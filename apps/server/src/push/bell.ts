import type { Jobs } from '../runtime/jobs.ts';

/** How soon a process finds work that another one stored. */
const LOOK_EVERY_MS = 250;

/** Wakes a job that would otherwise wait for its next look at the database. */
export class Bell {
  #rung = false;
  #wake: (() => void) | undefined;

  readonly ring = (): void => {
    this.#rung = true;
    this.#wake?.();
  };

  /** Repeats `work` four times a second, and at once after a ring. */
  drive(jobs: Jobs, name: string, work: () => Promise<unknown>): void {
    jobs.signal.addEventListener('abort', this.ring);
    jobs.every(name, 0, async () => {
      await this.#nextRing();
      if (!jobs.signal.aborted) await work();
    });
  }

  async #nextRing(): Promise<void> {
    if (!this.#rung) {
      const timer = setTimeout(this.ring, LOOK_EVERY_MS);
      await new Promise<void>((wake) => (this.#wake = wake));
      clearTimeout(timer);
    }
    this.#rung = false;
  }
}
