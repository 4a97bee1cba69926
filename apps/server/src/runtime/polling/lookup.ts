import { UNAVAILABLE, type Freshness } from '@storm/core/freshness';
import { HOUR, SECOND, toInstant } from '@storm/core/time';
import type { Kysely } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import { ignoreOutage } from '../store/unavailable.ts';
import { LONGEST_WAIT_MS } from '../upstream/pace-table.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';
import { reasonOf } from './source.ts';
import type { SourceTables } from './tables.ts';

/** Something fetched on first need instead of on a schedule, such as one station's reports. */
interface LookupRules<Value> {
  kind: string;
  /** How long an answer is used without asking again. */
  freshForMs: number;
  /** How long it is still used, as stale, while the service fails. It is deleted after that. */
  keepForMs: number;
  /** Fewer for bulky values. The rest are read back from the database. */
  keysInMemory?: number;
  /** Keys are stored and shared between users, so they must not be anyone's exact position. */
  load(key: string): Promise<Value>;
}

export interface LookupResult<Value> {
  value: Value | undefined;
  freshness: Freshness;
}

export interface Lookup<Value> {
  /**
   * Never rejects. Callers that ask for one key together share one request. One who has reason to doubt the answer
   * gives `maxAgeMs`, and an older one is then asked for again.
   */
  (key: string, maxAgeMs?: number): Promise<LookupResult<Value>>;
  /** What this process has, for a caller that can wait no longer. It asks nobody. */
  known: (key: string) => LookupResult<Value>;
  /** The same, or else what the database has. */
  kept: (key: string) => Promise<LookupResult<Value>>;
}
export type OpenLookup = <Value>(rules: LookupRules<Value>) => Lookup<Value>;

interface Entry<Value> {
  found?: { value: Value; fetchedAt: number };
  askAgainAt: number;
}

const RETRY_AFTER_FAILURE_MS = 30 * SECOND;
const KEYS_IN_MEMORY = 5000;

export function lookupsIn(
  db: Kysely<SourceTables>,
  { settings, clock, log, jobs }: Pick<Context, 'settings' | 'clock' | 'log' | 'jobs'>,
): OpenLookup {
  return <Value>({ kind, keepForMs, load, ...rules }: LookupRules<Value>): Lookup<Value> => {
    const freshForMs = Math.min(rules.freshForMs, settings.pollEveryMs ?? Infinity);
    const retryMs = Math.min(RETRY_AFTER_FAILURE_MS, freshForMs);

    async function stored(key: string): Promise<Entry<Value>['found']> {
      const query = db.selectFrom('lookups').selectAll().where('kind', '=', kind).where('key', '=', key);
      const row = await query.executeTakeFirst();
      return row && { value: JSON.parse(row.value), fetchedAt: row.fetched_at };
    }

    async function refresh(
      key: string,
      known: Entry<Value> | undefined,
      maxAgeMs: number,
    ): Promise<Entry<Value>> {
      // The database only spares requests here, so its failure must not fail the lookup.
      const shared = await stored(key).catch(() => undefined);
      let found = shared && shared.fetchedAt >= (known?.found?.fetchedAt ?? 0) ? shared : known?.found;
      if (!found || clock.now() >= found.fetchedAt + maxAgeMs) {
        try {
          found = { value: await load(key), fetchedAt: Math.round(clock.now()) };
        } catch (error) {
          log.warn({ source: kind, problem: reasonOf(error) }, 'A lookup failed');
          const askedMs = (error instanceof UpstreamError && error.retryAfterMs) || 0;
          return { found, askAgainAt: clock.now() + Math.max(retryMs, Math.min(askedMs, LONGEST_WAIT_MS)) };
        }
        const row = { value: JSON.stringify(found.value), fetched_at: found.fetchedAt };
        await db
          .insertInto('lookups')
          .values({ kind, key, ...row })
          .onConflict((conflict) => conflict.columns(['kind', 'key']).doUpdateSet(row))
          .execute()
          .catch(ignoreOutage)
          .catch((error: unknown) =>
            log.warn({ source: kind, problem: reasonOf(error) }, 'Could not store a lookup'),
          );
      }
      return { found, askAgainAt: found.fetchedAt + freshForMs };
    }

    const entries = new LRUCache<string, Entry<Value>, number>({
      max: rules.keysInMemory ?? KEYS_IN_MEMORY,
      fetchMethod: (key, known, { context }) => refresh(key, known, context),
      ignoreFetchAbort: true,
    });
    jobs.every(`forget-${kind}`, HOUR, () => {
      const oldest = Math.round(clock.now() - keepForMs);
      return db.deleteFrom('lookups').where('kind', '=', kind).where('fetched_at', '<', oldest).execute();
    });

    function looked(found: Entry<Value>['found'], isFresh: boolean): LookupResult<Value> {
      if (!found || clock.now() > found.fetchedAt + keepForMs)
        return { value: undefined, freshness: UNAVAILABLE };
      const freshness: Freshness = {
        state: isFresh ? 'fresh' : 'stale',
        checkedAt: toInstant(found.fetchedAt),
      };
      return { value: found.value, freshness };
    }

    // A plain `get` would give nothing for a key that is being refreshed.
    const entryOf = (key: string): Entry<Value> | undefined => entries.get(key, { allowStale: true });

    const isCurrent = ({ found, askAgainAt }: Entry<Value>): boolean =>
      !!found && askAgainAt === found.fetchedAt + freshForMs;

    async function look(key: string, maxAgeMs = freshForMs): Promise<LookupResult<Value>> {
      const known = entryOf(key);
      const context = Math.min(maxAgeMs, freshForMs);
      // Doubt does not shorten the pause after a failure.
      const isDue =
        !known || clock.now() >= (isCurrent(known) ? known.found!.fetchedAt + context : known.askAgainAt);
      const entry = isDue ? await entries.forceFetch(key, { forceRefresh: true, context }) : known;
      return looked(entry.found, isCurrent(entry));
    }

    const byAge = (found: Entry<Value>['found']): LookupResult<Value> =>
      looked(found, !!found && clock.now() < found.fetchedAt + freshForMs);

    return Object.assign(look, {
      known: (key: string) => byAge(entryOf(key)?.found),
      kept: async (key: string) => byAge(entryOf(key)?.found ?? (await stored(key).catch(() => undefined))),
    });
  };
}
