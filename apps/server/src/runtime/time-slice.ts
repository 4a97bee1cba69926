import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** How long all long loops together may hold one turn of the event loop. */
const TURN_MS = { usual: 15, whileAccepting: 3 };

let pausedLoops = 0;
let acceptedAt = -Infinity;

/** Node accepts one connection in each turn, so turns are kept short while more may be waiting. */
export function noteNewConnection(): void {
  acceptedAt = performance.now();
}

function endOfShare(): number {
  const now = performance.now();
  const turnMs = now - acceptedAt < TURN_MS.usual ? TURN_MS.whileAccepting : TURN_MS.usual;
  return now + turnMs / (pausedLoops + 1);
}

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
