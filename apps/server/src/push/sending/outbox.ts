import { randomInt } from 'node:crypto';
import type { ProviderName } from '@storm/core/push/registration';
import { SECOND } from '@storm/core/time';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Clock } from '../../runtime/clock.ts';
import type { Recipient } from '../matching/rechecks.ts';
import type { StoredNotice } from '../notices.ts';
import { BATCH_SIZES, type Provider } from '../providers/provider.ts';
import { chunksOf } from '../support.ts';
import type { PushDb, PushTables } from '../tables.ts';

export interface Batch {
  id: number;
  noticeId: number;
  recipients: Recipient[];
  /** Counting the present one. */
  attempts: number;
  firstTriedAt: number;
  /** Only the latest lease of a batch can change it, so a process that wakes from a stall undoes nothing. */
  lease: number;
  leasedUntil: number;
}

/** The batches of a process that has died or stalled are sent again after this long. A live one renews its leases. */
const LEASE_MS = 13 * SECOND;
const RENEW_AFTER_MS = 2 * SECOND;
const NO_LEASE = 0;
export const MOST_BATCHES_PER_LEASE = 60;
/** A lease takes only this much of a provider's time, so a more urgent notice never waits longer. */
const LEASED_SECONDS = 0.1;
/** Sending a little under a limit keeps uneven network delays from crossing it. */
const SHARE_OF_RATE = 0.95;

const idsOf = (rows: { id: number }[]): number[] => rows.map(({ id }) => id);
const leasesOf = (batches: Batch[]): number[] => [...new Set(batches.map(({ lease }) => lease))];

function packed(recipients: Recipient[]): string {
  const flat: number[] = [];
  for (const { place, part } of recipients) flat.push(place, part);
  return JSON.stringify(flat);
}

function batchOf(row: Selectable<PushTables['push_batches']>): Batch {
  const flat: number[] = JSON.parse(row.recipients);
  const recipients: Recipient[] = [];
  for (let at = 0; at < flat.length; at += 2) recipients.push({ place: flat[at]!, part: flat[at + 1]! });
  return {
    id: row.id,
    noticeId: row.notice_id,
    recipients,
    attempts: row.attempts,
    firstTriedAt: row.first_tried_at ?? 0,
    lease: row.lease,
    leasedUntil: row.due_at,
  };
}

/** The queue of batches. A row stays until its provider has answered, and any process may take it. */
export class Outbox {
  readonly #db: PushDb;
  readonly #clock: Clock;

  constructor(db: PushDb, clock: Clock) {
    this.#db = db;
    this.#clock = clock;
  }

  /** Resolves to the number of pushes queued. */
  async add(
    db: PushDb,
    { id, priority }: StoredNotice,
    queued: Map<ProviderName, Recipient[]>,
  ): Promise<number> {
    const rows = [...queued].flatMap(([provider, recipients]) =>
      chunksOf(recipients, BATCH_SIZES[provider]).map((batch) => ({
        notice_id: id,
        provider,
        priority,
        size: batch.length,
        recipients: packed(batch),
        queued_at: this.#clock.now(),
      })),
    );
    if (rows.length) await db.insertInto('push_batches').values(rows).execute();
    return rows.reduce((sum, { size }) => sum + size, 0);
  }

  /** A bare condition. Compared with a value, PostgreSQL expects few rows to pass and sorts the whole queue. */
  #isLive(): Expression<SqlBool> {
    return sql`(select stopped = 0 and expires_at > ${this.#clock.now()} from push_notices where id = notice_id)`;
  }

  async providersWithWork(among: ProviderName[]): Promise<ProviderName[]> {
    if (!among.length) return [];
    const due = this.#db.selectFrom('push_batches').select('id').where('due_at', '<=', this.#clock.wallNow());
    // Each stops at its first row. `distinct` would read the whole queue, which is long during an outage.
    const found: Partial<Record<ProviderName, SqlBool>> = await this.#db
      .selectNoFrom(({ exists }) => among.map((name) => exists(due.where('provider', '=', name)).as(name)))
      .executeTakeFirstOrThrow();
    return among.filter((name) => found[name]);
  }

  /**
   * The most urgent batches that the provider's rate allows, or how long to wait. The rate is shared by all processes,
   * and there is no transaction, so none can hold it. `inFlight` is never taken again, even if its lease ran out.
   */
  async lease(
    { name: provider, perSecond }: Provider,
    inFlight: Batch[],
    mostBatches = MOST_BATCHES_PER_LEASE,
  ): Promise<{ batches: Batch[]; waitMs: number }> {
    const now = this.#clock.wallNow();
    const budget = this.#db.selectFrom('push_budgets').select('next_at').where('provider', '=', provider);
    const due = await this.#db
      .selectFrom('push_batches')
      .select(['id', 'size', 'priority', budget.as('next_at')])
      .where('provider', '=', provider)
      .where('due_at', '<=', now)
      .$if(inFlight.length > 0, (query) => query.where('lease', 'not in', leasesOf(inFlight)))
      .where(this.#isLive())
      .orderBy('priority')
      .orderBy('id')
      .limit(mostBatches)
      .execute();
    const waitMs = Math.max(0, (due[0]?.next_at ?? 0) - now);
    if (!due.length || waitMs) return { batches: [], waitMs };

    const ids: number[] = [];
    let pushes = 0;
    // A lease's batches leave together, so less urgent ones wait for the next.
    for (const { id, size } of due.filter(({ priority }) => priority === due[0]!.priority)) {
      if (pushes && pushes + size > Math.max(perSecond * LEASED_SECONDS, BATCH_SIZES[provider])) break;
      ids.push(id);
      pushes += size;
    }
    const isOurTurn = await this.#spend(provider, now, (SECOND * pushes) / (perSecond * SHARE_OF_RATE));
    const batches = isOurTurn ? await this.#take(ids) : [];
    // With none, another process was first, and more may be due.
    return { batches, waitMs: batches.length ? 0 : 1 };
  }

  /** Takes some of a provider's time, unless another process has it. */
  async #spend(provider: ProviderName, from: number, ms: number): Promise<boolean> {
    const next_at = Math.round(from + ms);
    const row = await this.#db
      .insertInto('push_budgets')
      .values({ provider, next_at })
      .onConflict((conflict) =>
        conflict.column('provider').doUpdateSet({ next_at }).where('push_budgets.next_at', '<=', from),
      )
      .returning('provider')
      .executeTakeFirst();
    return row !== undefined;
  }

  /** Leases those that are still due. */
  async #take(ids: number[]): Promise<Batch[]> {
    const now = this.#clock.wallNow();
    const rows = await this.#db
      .updateTable('push_batches')
      .set((is) => ({
        lease: randomInt(1, 2 ** 47),
        due_at: now + LEASE_MS,
        attempts: is('attempts', '+', 1),
        first_tried_at: is.fn.coalesce('first_tried_at', is.val(now)),
      }))
      .where('id', 'in', ids)
      .where('due_at', '<=', now)
      .returningAll()
      .execute();
    return rows.sort((a, b) => a.id - b.id).map(batchOf);
  }

  isLeased({ leasedUntil }: Batch): boolean {
    return this.#clock.wallNow() < leasedUntil;
  }

  async renew(batches: Batch[]): Promise<void> {
    const until = this.#clock.wallNow() + LEASE_MS;
    const aging = batches.filter(({ leasedUntil }) => until - leasedUntil >= RENEW_AFTER_MS);
    if (!aging.length) return;
    const rows = await this.#db
      .updateTable('push_batches')
      .set({ due_at: until })
      .where('id', 'in', idsOf(aging))
      .where('lease', 'in', leasesOf(aging))
      .returning('id')
      .execute();
    const renewed = new Set(idsOf(rows));
    for (const batch of aging) if (renewed.has(batch.id)) batch.leasedUntil = until;
  }

  async pause(provider: ProviderName, until: number): Promise<void> {
    const next_at = Math.round(until);
    await this.#db
      .updateTable('push_budgets')
      .set({ next_at })
      .where('provider', '=', provider)
      .where('next_at', '<', next_at)
      .execute();
  }

  /** Resolves to false if the batch has passed to another process. */
  async putOff(db: PushDb, { id, lease }: Batch, recipients: Recipient[], until: number): Promise<boolean> {
    const { numUpdatedRows } = await db
      .updateTable('push_batches')
      .set({
        recipients: packed(recipients),
        size: recipients.length,
        due_at: Math.round(until),
        lease: NO_LEASE,
      })
      .where('id', '=', id)
      .where('lease', '=', lease)
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  /** Resolves to the ids of those that had not passed to another process. */
  async remove(db: PushDb, batches: Batch[]): Promise<number[]> {
    if (!batches.length) return [];
    const rows = await db
      .deleteFrom('push_batches')
      .where('id', 'in', idsOf(batches))
      .where('lease', 'in', leasesOf(batches))
      .returning('id')
      .execute();
    return idsOf(rows);
  }

  /** Leases some of the waiting batches whose notice has expired or been stopped. */
  async leaseStale(): Promise<Batch[]> {
    // Usually there is no such notice, and then a long queue need not be read.
    const ended = await this.#db
      .selectFrom('push_notices')
      .select('id')
      .where((is) => is(is('sent', '+', is.ref('failed')), '<', is.ref('matched')))
      .where((is) => is.or([is('stopped', '!=', 0), is('expires_at', '<=', this.#clock.now())]))
      .limit(1000)
      .execute();
    if (!ended.length) return [];
    const rows = await this.#db
      .selectFrom('push_batches')
      .select('id')
      .where('due_at', '<=', this.#clock.wallNow())
      .where('notice_id', 'in', idsOf(ended))
      .limit(100)
      .execute();
    return rows.length ? this.#take(idsOf(rows)) : [];
  }
}
