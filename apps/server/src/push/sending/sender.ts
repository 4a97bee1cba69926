import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import type { ProviderName } from '@storm/core/push/registration';
import { SECOND } from '@storm/core/time';
import pLimit from 'p-limit';
import { deviceOf } from '../devices/grid.ts';
import type { PushContext } from '../context.ts';
import type { StoredNotice } from '../notices.ts';
import type { Outcome, Outgoing, Provider } from '../providers/provider.ts';
import { chunksOf } from '../support.ts';
import { composer } from './compose.ts';
import { WITHDRAWN, type Dropped } from './dropped.ts';
import type { Batch } from './outbox.ts';
import { Delivery, type Outcomes } from './delivery.ts';
import { settle, weighRefusals } from './settle.ts';

/** A process takes no new lease while this many batches are out with a provider. Only those can repeat if it dies. */
export const MOST_IN_FLIGHT = 100;
/** Wording more at once would hold up the event loop. */
const BATCHES_PER_TASK = 10;
/** Tries at recording answers while the database does renew their leases. More would be a fault of ours. */
const MOST_SETTLE_TRIES = 30;
/** After this many batches in a row have failed, one at a time tries the provider. Wording the rest would be wasted. */
const DOWN_AFTER_FAILURES = 10;
/** A try that hangs holds up the next for no longer. */
const PROBE_PATIENCE_MS = 250;

const NOT_WORDED = { result: 'retry', reason: 'not worded' } satisfies Outcome;

interface Leased {
  batch: Batch;
  notice: StoredNotice;
}

/** One provider's batches on their way. */
class Lane {
  readonly tasks = new Map<Promise<void>, Batch[]>();
  /** Whatever is answered during one transaction goes into the next together. */
  readonly answered: Delivery[] = [];
  readonly oneAtATime = pLimit(1);
  failuresInARow = 0;

  get inFlight(): Batch[] {
    return [...this.tasks.values()].flat();
  }

  note({ sent, again, reasons }: Delivery): void {
    if (sent) this.failuresInARow = 0;
    else if (again.length && !reasons.has(NOT_WORDED.reason)) this.failuresInARow++;
  }
}

function outcomesOf(provider: Provider, pushes: (Outgoing | Dropped)[]): Promise<Outcomes> {
  const wanted = pushes.filter((push) => 'to' in push);
  if (wanted.length === pushes.length) return provider.send(wanted);
  return (wanted.length ? provider.send(wanted) : Promise.resolve([])).then((outcomes) =>
    pushes.map((push) => ('to' in push ? outcomes.shift()! : push)),
  );
}

/** Sends the queue through the gateway's providers, each at its own pace. */
export class Sender {
  readonly #context: PushContext;
  readonly #pumps = new Map<ProviderName, Promise<void>>();
  /** Counts the calls of `start`. A pump that has missed one looks again before it ends. */
  #starts = 0;
  readonly #lanes = new Map<ProviderName, Lane>();

  constructor(context: PushContext) {
    this.#context = context;
    for (const name of context.providers.keys()) this.#lanes.set(name, new Lane());
    context.jobs.every('push-renew-leases', SECOND, () =>
      context.outbox.renew([...this.#lanes.values()].flatMap(({ inFlight }) => inFlight)),
    );
  }

  /** Sets sending going where batches are due, without waiting for it. Resolves to whether it found any. */
  async start(): Promise<boolean> {
    const { outbox, providers, logError } = this.#context;
    this.#starts++;
    const idle = [...providers.keys()].filter((name) => !this.#pumps.has(name));
    const due = (await outbox.providersWithWork(idle)).map((name) => providers.get(name)!);
    for (const provider of due.filter(({ name }) => !this.#pumps.has(name))) {
      const pump = this.#pump(provider)
        .catch((error: unknown) =>
          logError({ provider: provider.name, err: error }, 'Could not read the queue'),
        )
        .finally(() => this.#pumps.delete(provider.name));
      this.#pumps.set(provider.name, pump);
    }
    return due.length > 0 || idle.length < providers.size;
  }

  async finished(): Promise<void> {
    await Promise.all(this.#pumps.values());
    for (const { tasks } of this.#lanes.values()) await Promise.all(tasks.keys());
  }

  /** Clears the queue of notices that have expired or been stopped, without using up any provider's rate. */
  async dropStale(): Promise<void> {
    const { outbox, clock } = this.#context;
    for (let batches; (batches = await outbox.leaseStale()).length; await yieldToEventLoop()) {
      const deliveries = (await this.#withNotices(batches)).map(({ batch, notice }) => {
        const outcomes = batch.recipients.map(() => WITHDRAWN);
        return new Delivery(batch, notice, outcomes, clock.now(), clock);
      });
      await settle(this.#context, deliveries);
    }
  }

  async #pump(provider: Provider): Promise<void> {
    const { outbox, jobs, logError } = this.#context;
    const lane = this.#lanes.get(provider.name)!;
    const { tasks } = lane;
    for (;;) {
      while (lane.inFlight.length >= MOST_IN_FLIGHT) await Promise.race(tasks.keys());
      if (jobs.signal.aborted) return;
      const starts = this.#starts;
      const failures = lane.failuresInARow;
      const isDown = failures >= DOWN_AFTER_FAILURES;
      const { batches, waitMs } = await outbox.lease(provider, lane.inFlight, isDown ? 1 : undefined);
      if (!batches.length && !waitMs && starts === this.#starts) return;
      for (const some of chunksOf(batches, BATCHES_PER_TASK)) {
        const task = this.#deliver(provider, some)
          .catch((error: unknown) =>
            logError({ provider: provider.name, err: error }, 'Could not send batches'),
          )
          .finally(() => tasks.delete(task));
        tasks.set(task, some);
        if (isDown) await Promise.race([task, sleep(PROBE_PATIENCE_MS)]);
      }
      // The next poll of the queue tries again.
      if (isDown && lane.failuresInARow > failures) return;
      await (waitMs ? sleep(Math.min(waitMs, SECOND)) : yieldToEventLoop());
    }
  }

  async #withNotices(batches: Batch[]): Promise<Leased[]> {
    const leased: Leased[] = [];
    for (const batch of batches)
      leased.push({ batch, notice: await this.#context.notices.get(batch.noticeId) });
    return leased;
  }

  async #deliver(provider: Provider, batches: Batch[]): Promise<void> {
    const lane = this.#lanes.get(provider.name)!;
    const leased = await this.#withNotices(batches);
    const { clock } = this.#context;
    const triedAt = clock.now();
    const deliveries = await Promise.all(
      (await this.#handOver(provider, leased)).map(
        async ({ batch, notice, answer }) => new Delivery(batch, notice, await answer, triedAt, clock),
      ),
    );
    for (const delivery of deliveries) lane.note(delivery);
    lane.answered.push(...deliveries);
    await lane.oneAtATime(() => this.#record(provider.name, lane.answered.splice(0)));
  }

  /** Waits out a lock or a database outage, since a batch whose answer is lost is sent again. */
  async #record(provider: ProviderName, deliveries: Delivery[]): Promise<void> {
    const { outbox, jobs, logError } = this.#context;
    weighRefusals(this.#context, provider, deliveries);
    for (let tries = 1; ; await sleep(SECOND)) {
      try {
        return await settle(this.#context, deliveries, provider);
      } catch (error) {
        if (deliveries.some(({ batch }) => outbox.isLeased(batch))) tries++;
        if (tries > MOST_SETTLE_TRIES || jobs.signal.aborted) throw error;
        logError({ provider, err: error }, "Could not record a provider's answers yet");
      }
    }
  }

  /** Resolves without waiting for the provider, so that the phones' records are let go meanwhile. */
  async #handOver(provider: Provider, leased: Leased[]): Promise<(Leased & { answer: Promise<Outcomes> })[]> {
    const { devices, outbox, log } = this.#context;
    const ids: number[] = [];
    for (const { batch } of leased) for (const { place } of batch.recipients) ids.push(deviceOf(place));
    const compose = composer(this.#context, provider.name, await devices.records(ids));
    const handedOver = [];
    for (const { batch, notice } of leased) {
      // Throwing would keep the other batches of this lease from being settled, and they would all repeat.
      const pushes = await compose(notice, batch.recipients).catch((error: unknown) =>
        log.error({ kind: notice.kind, err: error }, 'Could not word a notice'),
      );
      // If this process has stalled since it took the batch, another may have sent it.
      if (!outbox.isLeased(batch)) continue;
      const answer = pushes
        ? outcomesOf(provider, pushes)
        : Promise.resolve(batch.recipients.map(() => NOT_WORDED));
      handedOver.push({ batch, notice, answer });
    }
    return handedOver;
  }
}
