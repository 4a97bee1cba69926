import { setImmediate as breathe, setTimeout as sleep } from 'node:timers/promises';
import type { ProviderName } from '@storm/core/push/registration';
import { SECOND } from '@storm/core/time';
import pLimit from 'p-limit';
import { deviceOf } from '../devices/grid.ts';
import type { Machinery } from '../machinery.ts';
import type { StoredNotice } from '../notices.ts';
import type { Outcome, Outgoing, Provider } from '../providers/provider.ts';
import { chunksOf } from '../support.ts';
import { composer } from './compose.ts';
import { WITHDRAWN, type Dropped } from './dropped.ts';
import type { Batch } from './outbox.ts';
import { Reckoning, type Outcomes } from './reckoning.ts';
import { settle } from './settle.ts';

/** A process takes no new lease while this many batches are out with a provider. Only those can repeat if it dies. */
export const MOST_IN_FLIGHT = 100;
/** Wording more at once would hold up the event loop. */
const BATCHES_PER_FLIGHT = 20;

interface Leased {
  batch: Batch;
  notice: StoredNotice;
}

/** One provider's batches on their way. */
class Lane {
  readonly flights = new Map<Promise<void>, Batch[]>();
  /** Whatever is answered during one transaction goes into the next together. */
  readonly answered: Reckoning[] = [];
  readonly oneAtATime = pLimit(1);
}

function outcomesOf(provider: Provider, pushes: (Outgoing | Dropped)[]): Promise<Outcomes> {
  const wanted = pushes.filter((push) => 'to' in push);
  if (wanted.length === pushes.length) return provider.send(wanted);
  return (wanted.length ? provider.send(wanted) : Promise.resolve([])).then((outcomes) =>
    pushes.map((push) => ('to' in push ? outcomes.shift()! : push)),
  );
}

const NOT_WORDED: Outcome = { result: 'retry', reason: 'not worded' };

/** Sends the queue through the gateway's providers, each at its own pace. */
export class Sender {
  readonly #machinery: Machinery;
  readonly #pumps = new Map<ProviderName, Promise<void>>();
  /** Counts the calls of `start`. A pump that has missed one looks again before it ends. */
  #starts = 0;
  readonly #lanes = new Map<ProviderName, Lane>();

  constructor(machinery: Machinery) {
    this.#machinery = machinery;
    for (const name of machinery.providers.keys()) this.#lanes.set(name, new Lane());
  }

  /** Sets sending going where batches are due, without waiting for it. Resolves to whether it found any. */
  async start(): Promise<boolean> {
    const { outbox, providers, log } = this.#machinery;
    this.#starts++;
    const idle = [...providers.keys()].filter((name) => !this.#pumps.has(name));
    const due = (await outbox.providersWithWork(idle)).map((name) => providers.get(name)!);
    for (const provider of due.filter(({ name }) => !this.#pumps.has(name))) {
      const pump = this.#pump(provider)
        .catch((error: unknown) =>
          log.error({ provider: provider.name, err: error }, 'Could not read the queue'),
        )
        .finally(() => this.#pumps.delete(provider.name));
      this.#pumps.set(provider.name, pump);
    }
    return due.length > 0 || idle.length < providers.size;
  }

  async finished(): Promise<void> {
    await Promise.all(this.#pumps.values());
    for (const { flights } of this.#lanes.values()) await Promise.all(flights.keys());
  }

  /** Clears the queue of notices that have expired or been stopped, without using up any provider's rate. */
  async dropStale(): Promise<void> {
    const { outbox, clock } = this.#machinery;
    for (let batches; (batches = await outbox.stale()).length; await breathe()) {
      const reckonings = (await this.#withNotices(batches)).map(({ batch, notice }) => {
        const outcomes = batch.recipients.map(() => WITHDRAWN);
        return new Reckoning(batch, notice, outcomes, clock.now());
      });
      await settle(this.#machinery, reckonings);
    }
  }

  async #pump(provider: Provider): Promise<void> {
    const { outbox, jobs, log } = this.#machinery;
    const { flights } = this.#lanes.get(provider.name)!;
    for (;;) {
      while ([...flights.values()].flat().length >= MOST_IN_FLIGHT) await Promise.race(flights.keys());
      if (jobs.signal.aborted) return;
      const starts = this.#starts;
      const { batches, waitMs } = await outbox.lease(provider);
      if (!batches.length && !waitMs && starts === this.#starts) return;
      for (const some of chunksOf(batches, BATCHES_PER_FLIGHT)) {
        const flight = this.#deliver(provider, some)
          .catch((error: unknown) =>
            log.error({ provider: provider.name, err: error }, 'Could not send batches'),
          )
          .finally(() => flights.delete(flight));
        flights.set(flight, some);
      }
      await (waitMs ? sleep(Math.min(waitMs, SECOND)) : breathe());
    }
  }

  async #withNotices(batches: Batch[]): Promise<Leased[]> {
    const leased: Leased[] = [];
    for (const batch of batches)
      leased.push({ batch, notice: await this.#machinery.notices.get(batch.noticeId) });
    return leased;
  }

  async #deliver(provider: Provider, batches: Batch[]): Promise<void> {
    const { answered, oneAtATime } = this.#lanes.get(provider.name)!;
    const leased = await this.#withNotices(batches);
    const triedAt = this.#machinery.clock.now();
    const answers = await this.#handOver(provider, leased);
    const reckonings = await Promise.all(
      leased.map(async ({ batch, notice }) => new Reckoning(batch, notice, await answers.shift()!, triedAt)),
    );
    answered.push(...reckonings);
    await oneAtATime(() => settle(this.#machinery, answered.splice(0), provider.name));
  }

  /** Resolves without waiting for the provider, so that the phones' records are let go meanwhile. */
  async #handOver(provider: Provider, leased: Leased[]): Promise<Promise<Outcomes>[]> {
    const { devices, clock, log } = this.#machinery;
    const ids: number[] = [];
    for (const { batch } of leased) for (const { place } of batch.recipients) ids.push(deviceOf(place));
    const compose = composer(this.#machinery, await devices.records(ids), clock.now());
    return leased.map(({ batch, notice }) => {
      try {
        return outcomesOf(provider, compose(notice, batch.recipients));
      } catch (error) {
        // Throwing would keep the other batches of this lease from being settled, and they would all repeat.
        log.error({ kind: notice.kind, err: error }, 'Could not word a notice');
        return Promise.resolve(batch.recipients.map(() => NOT_WORDED));
      }
    });
  }
}
