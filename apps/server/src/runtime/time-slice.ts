import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_MS = 15;

/**
 * Lets requests in during a long loop. On a busy server each pause waits for a whole turn of requests, so a loop
 * that paused after every small item would take seconds.
 */
export class Stretch {
  #endsAt = 0;

  get isOver(): boolean {
    return performance.now() > this.#endsAt;
  }

  async breathe(): Promise<void> {
    await nextTurn();
    this.#endsAt = performance.now() + LONGEST_MS;
  }
}
