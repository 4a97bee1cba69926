import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** How long all long loops together may hold one turn of the event loop. */
const TURN_MS = 15;

let pausedLoops = 0;

const endOfShare = (): number => performance.now() + TURN_MS / (pausedLoops + 1);

/**
 * Lets requests in during a long loop. On a busy server each pause waits for a whole turn of requests, so a loop
 * that paused after every small item would take seconds.
 */
export class TimeSlice {
  #endsAt = endOfShare();

  get isOver(): boolean {
    return performance.now() > this.#endsAt;
  }

  async yield(): Promise<void> {
    pausedLoops++;
    await yieldToEventLoop();
    pausedLoops--;
    this.#endsAt = endOfShare();
  }
}
