// When a storm left each county. No source keeps that: an ended warning is simply no longer listed.
import { isTropical } from '@storm/core/alerts/alert';
import { isInBounds } from '@storm/core/geo/geometry';
import { COUNTIES } from '@storm/florida/counties';
import { TOWNS } from '@storm/florida/towns';
import type { Kysely } from 'kysely';
import type { ActiveAlert } from '../alerts/index.ts';
import { derived } from '../runtime/derived.ts';
import type { Migration } from '../runtime/store/store.ts';

interface Tables {
  warned_counties: { county: string; warned_at: number };
}

export const STORM_END_MIGRATIONS: Migration<Tables>[] = [
  async (db) => {
    await db.schema
      .createTable('warned_counties')
      .addColumn('county', 'text', (column) => column.primaryKey())
      .addColumn('warned_at', 'bigint', (column) => column.notNull())
      .execute();
  },
];

/** A warning names zones, and a county is under it if its middle or one of its towns is. */
const SAMPLE_POINTS = [...COUNTIES.map((county) => ({ ...county, county: county.name })), ...TOWNS];
const knownCounties = new WeakMap<ActiveAlert, string[]>();

function countiesUnder(active: ActiveAlert): string[] {
  if (!knownCounties.has(active)) {
    const covered = SAMPLE_POINTS.filter((point) => isInBounds(point, active.bounds) && active.covers(point));
    knownCounties.set(active, [...new Set(covered.map(({ county }) => county))]);
  }
  return knownCounties.get(active)!;
}

const countiesWarnedIn = (all: readonly ActiveAlert[]): ReadonlySet<string> =>
  new Set(
    all
      .filter(
        ({ alert, touchesFlorida }) =>
          touchesFlorida && isTropical(alert) && alert.level !== 'advisory' && alert.level !== 'watch',
      )
      .flatMap(countiesUnder),
  );

export class StormEnds {
  readonly #db: Kysely<Tables>;
  readonly #warnedIn = derived(countiesWarnedIn);
  #warned: ReadonlySet<string> = new Set();
  /** By county: the last time that it is known to have been under a tropical warning. */
  readonly #warnedAt = new Map<string, number>();

  constructor(db: Kysely<Tables>) {
    this.#db = db;
  }

  /** A county whose warning has just gone was warned until now. */
  note(active: readonly ActiveAlert[], now: number): void {
    const warned = this.#warnedIn(active);
    for (const county of [...this.#warned, ...warned]) this.#warnedAt.set(county, now);
    this.#warned = warned;
  }

  isWarned(county: string): boolean {
    return this.#warned.has(county);
  }

  lastWarnedAt(county: string): number | undefined {
    return this.#warnedAt.get(county);
  }

  /** Stores what this process has seen, and learns what others saw before it started. */
  async sync(): Promise<void> {
    const rows = await this.#db.selectFrom('warned_counties').selectAll().execute();
    const stored = new Map(rows.map(({ county, warned_at }) => [county, warned_at]));
    for (const [county, at] of stored)
      this.#warnedAt.set(county, Math.max(at, this.#warnedAt.get(county) ?? 0));
    const later = [...this.#warnedAt].filter(([county, at]) => at !== stored.get(county));
    if (!later.length) return;
    await this.#db
      .insertInto('warned_counties')
      .values(
        later.sort(([a], [b]) => a.localeCompare(b)).map(([county, warned_at]) => ({ county, warned_at })),
      )
      .onConflict((conflict) =>
        conflict.column('county').doUpdateSet((row) => ({ warned_at: row.ref('excluded.warned_at') })),
      )
      .execute();
  }
}
