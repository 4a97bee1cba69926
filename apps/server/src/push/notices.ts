import { Hazard } from '@storm/core/alerts/alert';
import type { Pushable } from '@storm/core/push/decision';
import { Tone, type PushKind } from '@storm/core/push/kinds';
import type { Wording } from '@storm/core/push/message';
import { MINUTE } from '@storm/core/time';
import type { Reader } from '@storm/strings/format';
import { LRUCache } from 'lru-cache';
import type { LatLon } from '@storm/core/geo/point';
import type { Clock } from '../runtime/clock.ts';
import type { DevicePlace } from './devices/record.ts';
import type { News } from './matching/once.ts';
import type { Coverage, NamedPlace, Notice } from './notice.ts';
import type { Dropped } from './sending/dropped.ts';
import type { PushDb } from './tables.ts';

/** An event can have a message for each group of zones, and a summary has a text for each phone. */
export interface Part {
  subjectId: string;
  about: unknown;
  expiresAt: number;
  /** The events that a summary stands for. */
  eventKeys?: string[];
  /** The round in which its event came to its area. The notice's own by default. */
  since?: number;
}

export interface Draft extends Pushable, News {
  /** Unique, and the same in every process that drafts this notice. */
  name: string;
  kind: PushKind;
  label: string;
  eventKey: string;
  thread: string;
  parts: Part[];
  to?: Notice<unknown>['to'];
  /** With `to`: leaves out the phones that first heard of the event in this round or a later one. */
  toldBefore?: number;
  /** A notice to an earlier one's recipients is otherwise sent whatever their preferences. */
  heedsChoices?: true;
}

export interface StoredNotice extends Draft {
  id: number;
  createdAt: number;
  /** The lowest goes first. */
  priority: number;
}

export interface KindRules {
  /**
   * False leaves the notice to a process that has heard of what it is about. One that was replaced before its turn
   * waits until it expires: its replacement has a notice of its own, and a list can also bring it back.
   */
  knows?(name: string): boolean;
  /** One coverage for each part. */
  locate(notice: StoredNotice): Coverage[] | Promise<Coverage[]>;
  word(about: unknown, place: NamedPlace, reader: Reader): Wording | undefined;
  /** For a notice that has been outdated in some places while it waited: the test of a place. */
  outdated?(notice: StoredNotice): ((place: LatLon) => Dropped | undefined) | undefined;
  /** For a notice to an earlier one's recipients: which of the places they were told about gets it, if any. */
  choose?(notice: StoredNotice, notified: DevicePlace[]): DevicePlace | undefined;
}

export type Kinds = Map<PushKind, KindRules>;

export const CATCH_UP_LABEL = 'Catching up';
/** How long a push is tried before it is dropped. */
export const RETRY_WINDOW_MS = 10 * MINUTE;

/** A notice's place in the queue: by loudness, then by hazard. Any tornado warning goes with the emergencies. */
export function priorityOf({ tone, hazard = 'other' }: Pushable): number {
  const loudness = Tone.options.indexOf(tone === 'warning' && hazard === 'tornado' ? 'emergency' : tone);
  return (Tone.options.length - 1 - loudness) * 100 + Hazard.options.indexOf(hazard);
}

export class Notices {
  readonly #db: PushDb;
  readonly #clock: Clock;
  readonly #cache = new LRUCache<number, StoredNotice>({ maxSize: 16 * 2 ** 20 });

  constructor(db: PushDb, clock: Clock) {
    this.#db = db;
    this.#clock = clock;
  }

  /** Undefined when a notice of this name exists. With `matched`, its recipients are the caller's to queue. */
  async add(db: PushDb, draft: Draft, matched?: number): Promise<StoredNotice | undefined> {
    const { name, kind, source } = draft;
    const priority = priorityOf(draft);
    const createdAt = this.#clock.now();
    const row = await db
      .insertInto('push_notices')
      .values({
        name,
        kind,
        source,
        priority,
        matched: matched ?? 0,
        // PostgreSQL refuses this one character.
        label: draft.label.replaceAll('\0', ''),
        event_key: draft.eventKey,
        content: JSON.stringify({ ...draft, priority }),
        created_at: createdAt,
        expires_at: Math.round(Math.max(...draft.parts.map(({ expiresAt }) => expiresAt))),
        match_due_at: matched === undefined ? 0 : null,
      })
      .onConflict((conflict) => conflict.column('name').doNothing())
      .returning('id')
      .executeTakeFirst();
    return row && { ...draft, id: row.id, createdAt, priority };
  }

  async get(id: number): Promise<StoredNotice> {
    const cached = this.#cache.get(id);
    if (cached) return cached;
    const query = this.#db.selectFrom('push_notices').select(['content', 'created_at']).where('id', '=', id);
    const { content, created_at } = await query.executeTakeFirstOrThrow();
    const notice: StoredNotice = { ...JSON.parse(content), id, createdAt: created_at };
    this.#cache.set(id, notice, { size: content.length });
    return notice;
  }

  async exists(id: number): Promise<boolean> {
    return Boolean(
      await this.#db.selectFrom('push_notices').select('id').where('id', '=', id).executeTakeFirst(),
    );
  }

  async matchAgain(db: PushDb, name: string): Promise<void> {
    await db.updateTable('push_notices').set({ match_due_at: 0 }).where('name', '=', name).execute();
  }

  /** Whether it was matched, found someone, and no push of its event has been given up since it was stored. */
  async leftNobodyOut(name: string): Promise<boolean> {
    const query = this.#db
      .selectFrom('push_notices')
      .innerJoin('push_events', 'key', 'event_key')
      .select('id')
      .where('name', '=', name)
      .where('match_due_at', 'is', null)
      // One that is replaced just as its turn comes is matched against nothing.
      .where((is) => is.or([is('matched', '>', 0), is('passed_over', '!=', '{}')]))
      .whereRef('given_up_at', '<', 'created_at');
    return Boolean(await query.executeTakeFirst());
  }

  /** Those of `others` whose pushes had all left before the event's first, each with the time that they run out. */
  async pushedBefore(eventKey: string, others: string[]): Promise<Map<string, number>> {
    const rows = await this.#db
      .selectFrom('push_notices')
      .select(({ fn }) => [
        'event_key',
        fn.min('created_at').as('first'),
        fn.max('created_at').as('last'),
        fn.max('expires_at').as('until'),
      ])
      .where('event_key', 'in', [eventKey, ...others])
      .groupBy('event_key')
      .execute();
    const began = rows.find((row) => row.event_key === eventKey)?.first ?? -Infinity;
    const earlier = rows.filter(({ last }) => last < began - RETRY_WINDOW_MS);
    return new Map(earlier.map(({ event_key, until }) => [event_key, until]));
  }

  /** One that has nothing left to send stays done. */
  async stop(name: string): Promise<void> {
    await this.#db
      .updateTable('push_notices')
      .set({ stopped: 1 })
      .where('name', '=', name)
      .where((is) =>
        is.or([
          is('match_due_at', 'is not', null),
          is(is('sent', '+', is.ref('failed')), '<', is.ref('matched')),
          is('held', '>', 0),
          is(
            'id',
            'in',
            is.selectFrom('push_rechecks').select('notice_id').where('notice_id', 'is not', null),
          ),
        ]),
      )
      .execute();
  }

  async isStopped(id: number): Promise<boolean> {
    const query = this.#db.selectFrom('push_notices').select('stopped').where('id', '=', id);
    return Boolean((await query.executeTakeFirstOrThrow()).stopped);
  }

  /** For an event that has ended before its time. */
  async expire(eventKey: string): Promise<void> {
    const now = this.#clock.now();
    await this.#db
      .updateTable('push_notices')
      .set({ expires_at: now })
      .where('event_key', '=', eventKey)
      .where('expires_at', '>', now)
      .execute();
  }
}
