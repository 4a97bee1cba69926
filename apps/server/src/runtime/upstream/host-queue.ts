import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@storm/core/time';
import { WeightedQueue } from './weighted-queue.ts';
import { UpstreamError } from './upstream-error.ts';

/** How a host with a rate limit is asked. A kind of request is the first part of its path. */
export interface PaceRules {
  /** Over all processes. */
  perSecond: number;
  /** These never queue. They must be few. */
  urgent: string[];
  /** How many turns a kind gets for each turn of a kind that is not listed. */
  weights: Record<string, number>;
}

export interface QueueNeeds {
  stopping: AbortSignal;
  /** Claims this much of the host's time, and resolves with its start. Rejects while the database is away. */
  reserve(ms: number): Promise<number>;
  processes(): number;
}

/** The rest of the rate is for urgent requests, and for requests that the network bunches together. */
const QUEUED_SHARE = 0.8;
const MOST_WAITING_OF_A_KIND = 500;
/** At a high rate, one write claims time for many requests. */
const LEAST_RESERVED_MS = 100;
/** One refusal can be bad luck. More show that the true limit is lower, and each halves the rate for a while. */
const SLOWING = { most: 8, forWaits: 12, forMostMs: 10 * MINUTE };

/** Lets one host's requests leave evenly spaced, in stretches of time that no other process has. */
export class HostQueue {
  readonly #rules: PaceRules;
  readonly #needs: QueueNeeds;
  readonly #waiting = new WeightedQueue<() => void>();
  #isRunning = false;
  #nextAt = 0;
  #heldUntil = 0;
  #slowed = { times: 1, until: 0 };
  #grant = { turns: 0, gapMs: 0, until: 0 };

  constructor(rules: PaceRules, needs: QueueNeeds) {
    this.#rules = rules;
    this.#needs = needs;
  }

  /** Resolves when the request may leave, or when the server stops. */
  turn(url: string, kind: string): Promise<void> {
    if (this.#waiting.lengthOf(kind) >= MOST_WAITING_OF_A_KIND)
      return Promise.reject(new UpstreamError(url, 'has too many of our requests waiting'));
    return new Promise((go) => {
      this.#waiting.add(kind, this.#rules.weights[kind] ?? 1, go);
      if (!this.#isRunning) void this.#run();
    });
  }

  holdUntil(time: number): void {
    this.#heldUntil = Math.max(this.#heldUntil, time);
  }

  /** After a refusal that costs this long a wait. */
  slowDown(waitMs: number): void {
    // Requests that were already under way are refused together.
    if (Date.now() < this.#heldUntil) return;
    const until = Date.now() + Math.min(waitMs * SLOWING.forWaits, SLOWING.forMostMs);
    const times = Date.now() < this.#slowed.until ? Math.min(2 * this.#slowed.times, SLOWING.most) : 1;
    this.#slowed = { times, until };
  }

  #slowness(): number {
    return Date.now() < this.#slowed.until ? this.#slowed.times : 1;
  }

  async #run(): Promise<void> {
    const { stopping } = this.#needs;
    this.#isRunning = true;
    while (!this.#waiting.isEmpty) {
      await this.#waitUntil(this.#heldUntil);
      if (!stopping.aborted && (!this.#grant.turns || Date.now() > this.#grant.until)) await this.#reserve();
      await this.#waitUntil(this.#nextAt);
      if (!stopping.aborted && Date.now() < this.#heldUntil) continue;
      this.#grant.turns--;
      this.#nextAt = Math.max(this.#nextAt, Date.now()) + this.#grant.gapMs;
      this.#waiting.take()!();
    }
    this.#isRunning = false;
  }

  async #reserve(): Promise<void> {
    const gapMs = (this.#slowness() * SECOND) / (this.#rules.perSecond * QUEUED_SHARE);
    const turns = Math.ceil(LEAST_RESERVED_MS / gapMs);
    const ms = Math.ceil(turns * gapMs);
    try {
      const from = await this.#needs.reserve(ms);
      this.#nextAt = Math.max(this.#nextAt, from);
      this.#grant = { turns, gapMs, until: from + ms };
    } catch {
      const processes = this.#needs.processes();
      this.#grant = { turns, gapMs: gapMs * processes, until: Date.now() + ms * processes };
    }
  }

  async #waitUntil(time: number): Promise<void> {
    const ms = time - Date.now();
    if (ms >= 1) await sleep(ms, undefined, { signal: this.#needs.stopping }).catch(() => {});
  }
}
