import { DAY, MINUTE, SECOND } from '@storm/core/time';
import type { Kysely } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../runtime/context.ts';
import type { Source } from '../runtime/polling/source.ts';
import type { WorkerPool } from '../runtime/workers.ts';
import { downloadZone, listFloridaZones } from './nws/zones.ts';
import { fetchTimes, type ZoneTables } from './tables.ts';
import { isInFlorida, type ZoneKey } from './zone.ts';

/** What is in the outlines table. A new revision tells every process to look at it again. */
export interface ZoneCatalogue {
  florida: ZoneKey[];
  listedAt: number;
  revision: number;
}

/** Zones are redrawn about twice a year. */
const OUTLINE_LIFE_MS = 7 * DAY;
const REQUESTS_AT_ONCE = 4;
/** The weather service's rate limit is unpublished, and the alert list must never be refused for our zones. */
const MOST_ELSEWHERE_PER_POLL = 50;
const MOST_FAILURES_PER_POLL = 4;

/** Fetches all of Florida's outlines, and those elsewhere that `needed` names. Most polls ask for nothing. */
export function zoneSource(
  { upstream, log }: Context,
  pool: WorkerPool<typeof import('./outlines.worker.ts')>,
  db: Kysely<ZoneTables>,
  needed: () => Iterable<ZoneKey>,
): Source<ZoneCatalogue> {
  /** These go last, so that a zone that always fails cannot hold up the others. */
  const failedBefore = new Set<ZoneKey>();
  const failedLast = (a: ZoneKey, b: ZoneKey): number =>
    Number(failedBefore.has(a)) - Number(failedBefore.has(b));

  async function fetchOutline(key: ZoneKey, now: number): Promise<void> {
    const reply = await downloadZone(upstream, key);
    if (!reply && isInFlorida(key)) log.warn({ zone: key }, 'An alert names an unknown zone');
    const row = {
      fetched_at: Math.round(now),
      outline: reply && (await pool.run('readOutline', { key, reply })),
    };
    // One wrong "not found" must not cost a zone its outline for a week.
    const update = row.outline ? row : { fetched_at: row.fetched_at };
    await db
      .insertInto('zone_outlines')
      .values({ key, ...row })
      .onConflict((conflict) => conflict.column('key').doUpdateSet(update))
      .execute();
  }

  async function fetchOutlines(
    keys: ZoneKey[],
    now: number,
  ): Promise<{ stored: number; failures: unknown[] }> {
    const failures: unknown[] = [];
    let stored = 0;
    await pLimit(REQUESTS_AT_ONCE).map(keys, async (key) => {
      if (failures.length >= MOST_FAILURES_PER_POLL) return;
      try {
        await fetchOutline(key, now);
        failedBefore.delete(key);
        stored++;
      } catch (error) {
        failedBefore.add(key);
        failures.push(error);
      }
    });
    return { stored, failures };
  }

  return {
    id: 'nws-zones',
    name: 'NWS zone outlines',
    pollEveryMs: 10 * SECOND,
    staleAfterMs: 10 * MINUTE,
    async poll({ previous, now, publish }) {
      const catalogue =
        previous && now < previous.listedAt + DAY
          ? previous
          : { florida: await listFloridaZones(upstream), listedAt: now, revision: previous?.revision ?? 0 };
      const fetchedAt = await fetchTimes(db);
      const due = [...new Set([...catalogue.florida, ...needed()])]
        .filter((key) => now >= (fetchedAt.get(key) ?? -Infinity) + OUTLINE_LIFE_MS)
        .sort(failedLast);
      if (!due.length) return catalogue;

      const elsewhere = due.filter((key) => !isInFlorida(key)).slice(0, MOST_ELSEWHERE_PER_POLL);
      const { stored, failures } = await fetchOutlines(
        [...due.filter(isInFlorida), ...elsewhere].sort(failedLast),
        now,
      );
      const revised = { ...catalogue, revision: catalogue.revision + 1 };
      if (!failures.length) return revised;
      if (stored) await publish(revised);
      throw failures[0];
    },
  };
}
