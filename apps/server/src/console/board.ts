import { sql } from 'kysely';
import pLimit from 'p-limit';
import { audit } from './audit.ts';
import type { Db } from './tables.ts';

/** Null removes a record. One without `keepUntil` is kept until it is replaced. */
export type Write<Records> = {
  [Kind in keyof Records]: { kind: Kind; id: string; value: Records[Kind] | null; keepUntil?: number };
}[keyof Records];

export interface Change<Records> {
  writes: Write<Records>[];
  log?: { actor: string; action: string; detail: string };
}

/**
 * Everything that staff have put out, by kind and id. Each process holds a copy in memory and follows the
 * store by its revision number.
 */
export class Board<Records extends Record<string, unknown>> {
  readonly #db: Db;
  readonly #onChange: () => Promise<void>;
  readonly #oneAtATime = pLimit(1);
  #records = new Map<string, Map<string, unknown>>();
  #revision = -1;

  constructor(db: Db, onChange: () => Promise<void>) {
    this.#db = db;
    this.#onChange = onChange;
  }

  get<Kind extends keyof Records & string>(kind: Kind, id: string): Records[Kind] | undefined {
    return this.#records.get(kind)?.get(id) as Records[Kind] | undefined;
  }

  all<Kind extends keyof Records & string>(kind: Kind): Records[Kind][] {
    return [...(this.#records.get(kind)?.values() ?? [])] as Records[Kind][];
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
        records.get(kind)!.set(id, changed === null ? this.get(kind, id) : JSON.parse(changed));
      }
      [this.#records, this.#revision] = [records, revision];
      await this.#onChange();
    });
  }

  /**
   * Stores what `decide` makes of the present board. If someone else writes in the meantime, it decides again,
   * so that two people acting at once cannot both pass the same check.
   */
  async change(
    decide: () => Promise<Change<Records> | undefined> | Change<Records> | undefined,
  ): Promise<void> {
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
      return old.length ? { writes: old.map((key) => ({ ...key, value: null })) } : undefined;
    });
  }
}

async function store<Records>(db: Db, basis: number, { writes, log }: Change<Records>): Promise<boolean> {
  const revision = basis + 1;
  const { numUpdatedRows } = await db
    .updateTable('staff_revision')
    .set({ revision })
    .where('revision', '=', basis)
    .executeTakeFirst();
  if (!numUpdatedRows) return false;
  for (const { id, value, keepUntil = null, ...write } of writes) {
    const kind = String(write.kind);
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
