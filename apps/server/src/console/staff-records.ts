import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { StaffRecordReader } from '../runtime/staff-records.ts';
import { audit } from './audit.ts';
import type { RecordKinds } from './record-kinds.ts';
import type { Db } from './tables.ts';

/** Null removes a record. One without `keepUntil` is kept until it is replaced. */
export type Write = {
  [Kind in keyof RecordKinds]: {
    kind: Kind;
    id: string;
    value: RecordKinds[Kind] | null;
    keepUntil?: number;
  };
}[keyof RecordKinds];

export interface Change {
  writes: Write[];
  log?: { actor: string; action: string; detail: string };
}

/**
 * Everything that staff have put out, by kind and id. Each process holds a copy in memory and follows the
 * store by its revision number.
 */
export class StaffRecords implements StaffRecordReader<RecordKinds> {
  readonly #db: Db;
  readonly #onChange: () => Promise<void>;
  readonly #oneAtATime = pLimit(1);
  #records = new Map<string, Map<string, unknown>>();
  #revision = -1;

  constructor(db: Db, onChange: () => Promise<void>) {
    this.#db = db;
    this.#onChange = onChange;
  }

  get<Kind extends keyof RecordKinds>(kind: Kind, id: string): RecordKinds[Kind] | undefined {
    return this.#records.get(kind)?.get(id) as RecordKinds[Kind] | undefined;
  }

  all<Kind extends keyof RecordKinds>(kind: Kind): RecordKinds[Kind][] {
    return [...(this.#records.get(kind)?.values() ?? [])] as RecordKinds[Kind][];
  }

  /** Takes over what any process has written. It costs one small query when nothing has changed. */
  sync(): Promise<void> {
    return this.#oneAtATime(async () => {
      const { revision } = await this.#db.selectFrom('staff_revision').selectAll().executeTakeFirstOrThrow();
      if (revision === this.#revision) return;
      const changed = sql<string | null>`case when revision > ${this.#revision} then value end`.as('changed');
      const rows = await this.#db.selectFrom('staff_records').select(['kind', 'id', changed]).execute();
      const records = new Map<string, Map<string, unknown>>();
      for (const { kind, id, changed } of rows) {
        if (!records.has(kind)) records.set(kind, new Map());
        records.get(kind)!.set(id, changed === null ? this.#records.get(kind)?.get(id) : JSON.parse(changed));
      }
      [this.#records, this.#revision] = [records, revision];
      await this.#onChange();
    });
  }

  /**
   * Stores what `decide` makes of the present records. If someone else writes in the meantime, it decides again,
   * so that two people acting at once cannot both pass the same check.
   */
  async change(decide: () => Promise<Change | undefined> | Change | undefined): Promise<void> {
    for (let stored = false; !stored;) {
      await this.sync();
      const basis = this.#revision;
      const change = await decide();
      if (!change) return;
      stored = await this.#db.transaction().execute((transaction) => store(transaction, basis, change));
    }
    await this.sync();
  }

  prune(now: number): Promise<void> {
    return this.change(async () => {
      const old = await this.#db
        .selectFrom('staff_records')
        .select(['kind', 'id'])
        .where('keep_until', '<', now)
        .execute();
      return old.length ? { writes: old.map((key) => ({ ...key, value: null }) as Write) } : undefined;
    });
  }
}

async function store(db: Db, basis: number, { writes, log }: Change): Promise<boolean> {
  const revision = basis + 1;
  const { numUpdatedRows } = await db
    .updateTable('staff_revision')
    .set({ revision })
    .where('revision', '=', basis)
    .executeTakeFirst();
  if (!numUpdatedRows) return false;
  for (const { kind, id, value, keepUntil = null } of writes) {
    await db.deleteFrom('staff_records').where('kind', '=', kind).where('id', '=', id).execute();
    if (value === null) continue;
    await db
      .insertInto('staff_records')
      .values({ kind, id, revision, keep_until: keepUntil, value: JSON.stringify(value) })
      .execute();
  }
  if (log) await audit(db, log.actor, log.action, log.detail);
  return true;
}
