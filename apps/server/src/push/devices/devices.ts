import { rulesAt, type ProviderName, type Registration } from '@storm/core/push/registration';
import { SECOND } from '@storm/core/time';
import { timeZoneAt } from '@storm/florida/county-outlines';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../runtime/context.ts';
import type { Engine } from '../../runtime/store/store.ts';
import { recheckRows, storeRechecks, type Recheck } from '../matching/rechecks.ts';
import type { PushDb } from '../tables.ts';
import { LAYERS, type Layer } from './grid.ts';
import type { Profiles } from './profiles.ts';
import {
  hashOf,
  pack,
  PHONE_CODE_LENGTH,
  placeRow,
  placesIn,
  withSlots,
  type DevicePlace,
} from './record.ts';

/** The process that takes the first recheck may not have heard yet of an alert that another has just matched. */
const SECOND_RECHECK_MS = 10 * SECOND;
/** A push that is being worded as a token changes goes to the old one, and its failure must not delete the phone. */
const NEW_TOKEN_GRACE_MS = 10 * SECOND;

/** One parameter for a whole list, since binding a thousand costs more than the query. */
const ID_IS_AMONG: Record<Engine, (ids: readonly number[]) => Expression<SqlBool>> = {
  postgres: (ids) => sql`id = any(${`{${ids.join()}}`}::integer[])`,
  sqlite: (ids) => sql`id in (select value from json_each(${`[${ids.join()}]`}))`,
};

interface Row {
  id: number;
  record: string;
}

async function unfile(db: PushDb, device: number, places: DevicePlace[]): Promise<void> {
  if (!places.length) return;
  const rows = places.map((place) => placeRow(device, place));
  await db
    .deleteFrom('push_places')
    .where((is) => is.or(rows.map(({ cell, place }) => is.and({ cell, place }))))
    .execute();
}

async function removeWhere(db: PushDb, condition: Expression<SqlBool>): Promise<void> {
  const removed = await db.deleteFrom('push_devices').where(condition).returning(['id', 'record']).execute();
  for (const { id, record } of removed) await unfile(db, id, placesIn(record));
}

function recheckAfterChange(
  device: number,
  before: DevicePlace[],
  after: DevicePlace[],
): Recheck | undefined {
  const unchanged = new Set(before.map((place) => placeRow(device, place).entry));
  const changed = after.filter((place) => !unchanged.has(placeRow(device, place).entry));
  const left = before
    .map(({ slot, lat, lon }) => ({ slot, lat, lon }))
    .filter(
      (was) => !after.some(({ slot, lat, lon }) => slot === was.slot && lat === was.lat && lon === was.lon),
    );
  const newSlots = changed.reduce((slots, { slot }) => slots | (1 << slot), 0);
  return newSlots || left.length ? { device, newSlots, left } : undefined;
}

/** The registered phones, and the index of their places. */
export class Devices {
  readonly #db: PushDb;
  readonly #profiles: Profiles;
  readonly #context: Pick<Context, 'clock' | 'store'>;

  constructor(db: PushDb, profiles: Profiles, context: Pick<Context, 'clock' | 'store'>) {
    this.#db = db;
    this.#profiles = profiles;
    this.#context = context;
  }

  /** A registration's places as they are stored, those where the person is now first. */
  async #placesOf(
    registration: Registration,
    provider: ProviderName,
    only?: Layer,
  ): Promise<Omit<DevicePlace, 'slot'>[]> {
    const { locations } = registration;
    const marked = locations.filter(({ isCurrentGps, isActive }) => isCurrentGps || isActive);
    const here = marked.length ? marked : locations.slice(0, 1);
    const places = [];
    for (const location of locations) {
      const { id, name, lat, lon, timeZone = timeZoneAt(location) } = location;
      const profile = await this.#profiles.idOf({ provider, ...rulesAt(registration, id, timeZone) });
      const layer = only ?? (here.includes(location) ? LAYERS.here : LAYERS.saved);
      places.push({ id, name, lat, lon, timeZone, layer, profile });
    }
    return places.sort((a, b) => a.layer - b.layer);
  }

  /** Replaces a token's record. Whatever changed is then checked against the active alerts. */
  async save(registration: Registration, provider: ProviderName, only?: Layer): Promise<void> {
    const { pushToken: token, previousToken, language } = registration;
    const unslotted = await this.#placesOf(registration, provider, only);
    const now = this.#context.clock.now();
    await this.#db.transaction().execute(async (db) => {
      const { id, record } =
        (previousToken &&
          previousToken !== token &&
          (await this.#handOn(db, previousToken, token, provider, now))) ||
        (await this.#lock(db, token, provider, now));
      const before = placesIn(record);
      const places = withSlots(unslotted, before);
      const packed = pack({ token, language, places });
      if (packed === record) return;
      await db.updateTable('push_devices').set({ record: packed }).where('id', '=', id).execute();
      await unfile(db, id, before);
      const rows = places.map((place) => placeRow(id, place));
      if (rows.length) await db.insertInto('push_places').values(rows).execute();

      const recheck = recheckAfterChange(id, before, places);
      if (!recheck || only === LAYERS.canary) return;
      await storeRechecks(db, [
        ...recheckRows([recheck], 0),
        ...recheckRows([{ device: id, newSlots: 0 }], now + SECOND_RECHECK_MS),
      ]);
    });
  }

  /**
   * Gives a phone's row to its new token, so that its ledger and its queued pushes stay its own. A phone that has a row
   * already, or that missed pushes which the ledger notes, is better off without the old one.
   */
  async #handOn(
    db: PushDb,
    from: string,
    to: string,
    provider: ProviderName,
    now: number,
  ): Promise<Row | undefined> {
    const hasRow = db.selectFrom('push_devices').select('id').where('token_hash', '=', hashOf(to));
    const row = await db
      .updateTable('push_devices')
      .set({ token_hash: hashOf(to), provider, seen_at: now + NEW_TOKEN_GRACE_MS })
      .where('token_hash', '=', hashOf(from))
      .where('refused', '=', 0)
      .where(({ not, exists }) => not(exists(hasRow)))
      .returning(['id', 'record'])
      .executeTakeFirst();
    if (!row) await removeWhere(db, sql`token_hash = ${hashOf(from)}`);
    return row;
  }

  /** Updates before it inserts, because on PostgreSQL each upsert uses up an id and the ledger needs them dense. */
  async #lock(db: PushDb, token: string, provider: ProviderName, now: number): Promise<Row> {
    const [token_hash, seen] = [hashOf(token), { seen_at: now }];
    const known = await db
      .updateTable('push_devices')
      .set(seen)
      .where('token_hash', '=', token_hash)
      .returning(['id', 'record'])
      .executeTakeFirst();
    return (
      known ??
      db
        .insertInto('push_devices')
        .values({ token_hash, provider, record: pack({ token, language: 'en', places: [] }), ...seen })
        .onConflict((conflict) => conflict.column('token_hash').doUpdateSet(seen))
        .returning(['id', 'record'])
        .executeTakeFirstOrThrow()
    );
  }

  /** Takes a whole hash, or a phone code as someone typed it. */
  async find(code: string): Promise<number | undefined> {
    const start = code.toLowerCase().replace(/[\s\p{Pd}]/gu, '');
    if (start.length < PHONE_CODE_LENGTH || /[^0-9a-f]/.test(start)) return undefined;
    const row = await this.#db
      .selectFrom('push_devices')
      .select('id')
      .where((is) => is.between('token_hash', start, `${start}g`))
      .executeTakeFirst();
    return row?.id;
  }

  /** Leaves out any that have been deleted. One string crosses the driver, which is slow with many rows. */
  async records(ids: readonly number[]): Promise<Map<number, string>> {
    const { lines } = await this.#db
      .selectFrom('push_devices')
      .select(sql<string | null>`string_agg(id || ' ' || record, ${'\n'})`.as('lines'))
      .where(this.#isAmong(ids))
      .executeTakeFirstOrThrow();
    const records = new Map<number, string>();
    for (const line of lines?.split('\n') ?? [])
      records.set(parseInt(line), line.slice(line.indexOf(' ') + 1));
    return records;
  }

  async places(ids: readonly number[]): Promise<Map<number, DevicePlace[]>> {
    return new Map([...(await this.records(ids))].map(([id, record]) => [id, placesIn(record)]));
  }

  async removeToken(token: string): Promise<void> {
    const id = await this.find(hashOf(token));
    if (id !== undefined) await this.remove([id]);
  }

  /** Spares any that registered again after `unlessSeenAfter`: a provider's word about those is out of date. */
  async remove(ids: readonly number[], unlessSeenAfter = Number.MAX_SAFE_INTEGER): Promise<void> {
    if (!ids.length) return;
    await this.#db
      .transaction()
      .execute((db) => removeWhere(db, sql`${this.#isAmong(ids)} and seen_at <= ${unlessSeenAfter}`));
  }

  async markRefused(ids: readonly number[], unlessSeenAfter: number): Promise<void> {
    if (!ids.length) return;
    await this.#db
      .updateTable('push_devices')
      .set({ refused: 1 })
      .where(this.#isAmong(ids))
      .where('seen_at', '<=', unlessSeenAfter)
      .execute();
  }

  async seenAfter(ids: readonly number[], time: number): Promise<Set<number>> {
    if (!ids.length) return new Set();
    const query = this.#db.selectFrom('push_devices').select('id').where(this.#isAmong(ids));
    return new Set((await query.where('seen_at', '>', time).execute()).map(({ id }) => id));
  }

  #isAmong(ids: readonly number[]): Expression<SqlBool> {
    return ID_IS_AMONG[this.#context.store.engine](ids);
  }
}
