import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const LONGEST_MS = 15;

/**
 * Lets requests in during a long loop. On a busy server each pause waits for a whole turn of requests, so a loop
 * that paused after every small item would take seconds.
 */
export class TimeSlice {
  #endsAt = 0;

  get isOver(): boolean {
    return performance.now() > this.#endsAt;
  }

  async yield(): Promise<void> {
    await yieldToEventLoop();
    this.#endsAt = performance.now() + LONGEST_MS;
  }
}
