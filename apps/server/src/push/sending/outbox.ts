import type { ProviderName } from '@storm/core/push/registration';
import { SECOND } from '@storm/core/time';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Clock } from '../../clock.ts';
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
}

/** Longer than any provider may take to answer. The batches of a process that died are then sent again. */
export const LEASE_MS = 20 * SECOND;
export const MOST_BATCHES_PER_LEASE = 60;
/** A lease takes only this much of a provider's time, so a more urgent notice never waits longer. */
const LEASED_SECONDS = 0.1;
/** Sending a little under a limit keeps uneven network delays from crossing it. */
const SHARE_OF_RATE = 0.95;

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
    const rows = await this.#db
      .selectFrom('push_batches')
      .select('provider')
      .distinct()
      .where('provider', 'in', among)
      .where('due_at', '<=', Date.now())
      .execute();
    return rows.map(({ provider }) => provider);
  }

  /** The most urgent batches that the provider's rate allows, or how long to wait. The rate is shared by all processes. */
  async lease({ name: provider, perSecond }: Provider): Promise<{ batches: Batch[]; waitMs: number }> {
    return this.#db.transaction().execute(async (db) => {
      const { next_at } = await db
        .insertInto('push_budgets')
        .values({ provider, next_at: 0 })
        .onConflict((conflict) => conflict.column('provider').doUpdateSet({ provider }))
        .returning('next_at')
        .executeTakeFirstOrThrow();
      const now = Date.now();
      const due = await db
        .selectFrom('push_batches')
        .select(['id', 'size', 'priority'])
        .where('provider', '=', provider)
        .where('due_at', '<=', now)
        .where(this.#isLive())
        .orderBy('priority')
        .orderBy('id')
        .limit(MOST_BATCHES_PER_LEASE)
        .execute();
      if (!due.length || next_at > now) return { batches: [], waitMs: due.length && next_at - now };

      const ids: number[] = [];
      let pushes = 0;
      // A lease's batches leave together, so less urgent ones wait for the next.
      for (const { id, size } of due.filter(({ priority }) => priority === due[0]!.priority)) {
        if (pushes && pushes + size > Math.max(perSecond * LEASED_SECONDS, BATCH_SIZES[provider])) break;
        ids.push(id);
        pushes += size;
      }
      await this.pause(db, provider, now + (SECOND * pushes) / (perSecond * SHARE_OF_RATE));
      const rows = await db
        .updateTable('push_batches')
        .set((is) => ({
          due_at: now + LEASE_MS,
          attempts: is('attempts', '+', 1),
          first_tried_at: is.fn.coalesce('first_tried_at', is.val(now)),
        }))
        .where('id', 'in', ids)
        .returningAll()
        .execute();
      return { batches: rows.sort((a, b) => a.id - b.id).map(batchOf), waitMs: 0 };
    });
  }

  async pause(db: PushDb, provider: ProviderName, until: number): Promise<void> {
    const next_at = Math.round(until);
    await db
      .updateTable('push_budgets')
      .set({ next_at })
      .where('provider', '=', provider)
      .where('next_at', '<', next_at)
      .execute();
  }

  async putOff(db: PushDb, { id }: Batch, recipients: Recipient[], until: number): Promise<void> {
    await db
      .updateTable('push_batches')
      .set({ recipients: packed(recipients), size: recipients.length, due_at: Math.round(until) })
      .where('id', '=', id)
      .execute();
  }

  /** Resolves to the ids that were still there. */
  async remove(db: PushDb, batches: Batch[]): Promise<number[]> {
    if (!batches.length) return [];
    const ids = batches.map(({ id }) => id);
    const rows = await db.deleteFrom('push_batches').where('id', 'in', ids).returning('id').execute();
    return rows.map(({ id }) => id);
  }

  /** Some of the waiting batches whose notice has expired or been stopped. */
  async stale(): Promise<Batch[]> {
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
      .selectAll()
      .where('due_at', '<=', Date.now())
      .where(
        'notice_id',
        'in',
        ended.map(({ id }) => id),
      )
      .limit(100)
      .execute();
    return rows.map(batchOf);
  }
}
