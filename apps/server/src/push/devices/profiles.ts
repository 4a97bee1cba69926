import type { PlaceRules } from '@storm/core/push/preferences';
import type { ProviderName } from '@storm/core/push/registration';
import { HOUR } from '@storm/core/time';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../runtime/clock.ts';
import { digestOf } from '../../runtime/digest.ts';
import type { PushDb } from '../tables.ts';

export interface Profile extends PlaceRules {
  provider: ProviderName;
}

const MOST_CACHED = 20_000;

/** Most places have the same few preferences. Each set is stored once, and judged once for each notice. */
export class Profiles {
  readonly #db: PushDb;
  readonly #clock: Clock;
  readonly #byId = new LRUCache<number, Profile>({ max: MOST_CACHED });
  readonly #byDigest = new LRUCache<string, { id: number; usedAt: number }>({ max: MOST_CACHED });

  constructor(db: PushDb, clock: Clock) {
    this.#db = db;
    this.#clock = clock;
  }

  /** Also notes that the profile is in use, which keeps it from being cleared away. */
  async idOf(profile: Profile): Promise<number> {
    const json = JSON.stringify(profile);
    const [digest, usedAt] = [digestOf(json), this.#clock.now()];
    const known = this.#byDigest.get(digest);
    if (known && usedAt - known.usedAt < HOUR) return known.id;
    const { id } = await this.#db
      .insertInto('push_profiles')
      .values({ digest, profile: json, used_at: usedAt })
      .onConflict((conflict) => conflict.column('digest').doUpdateSet({ used_at: usedAt }))
      .returning('id')
      .executeTakeFirstOrThrow();
    this.#byDigest.set(digest, { id, usedAt });
    return id;
  }

  async load(ids: Iterable<number>): Promise<Map<number, Profile>> {
    const found = new Map<number, Profile>();
    const missing = new Set<number>();
    for (const id of ids) {
      const profile = this.#byId.get(id);
      if (profile) found.set(id, profile);
      else missing.add(id);
    }
    if (!missing.size) return found;
    const query = this.#db.selectFrom('push_profiles').select(['id', 'profile']);
    for (const { id, profile } of await query.where('id', 'in', [...missing]).execute()) {
      found.set(id, JSON.parse(profile));
      this.#byId.set(id, found.get(id));
    }
    return found;
  }
}
