import { MINUTE } from '@storm/core/time';
import type { ActiveAlert } from '../../alerts/index.ts';
import type { Machinery } from '../machinery.ts';
import { likenessOf } from './drafts.ts';

/** Well within the time that a failed push is retried, so that nobody is waiting for the update. */
export const REMATCH_AFTER_MS = 3 * MINUTE;

const audienceOf = (alike: ActiveAlert[]): string =>
  [likenessOf(alike[0]!.alert), ...alike.map(({ reach }) => reach).sort()].join();

/**
 * An update with the same places and rank as a notice that was just matched would read a million places to find
 * nobody. It waits, so that a source which reissues at every poll cannot keep the database busy.
 */
export class Pace {
  readonly #machinery: Machinery;
  #latest = new Map<string, { name: string; until: number; isMatched?: boolean }>();

  constructor(machinery: Machinery) {
    this.#machinery = machinery;
  }

  /** While an audience was not in effect, phones may have joined it without being told. */
  keepOnly(groups: Iterable<ActiveAlert[]>): void {
    const audiences = new Set([...groups].map(audienceOf));
    this.#latest = new Map([...this.#latest].filter(([audience]) => audiences.has(audience)));
  }

  note(name: string, alike: ActiveAlert[]): void {
    this.#latest.set(audienceOf(alike), { name, until: this.#machinery.clock.now() + REMATCH_AFTER_MS });
  }

  async canWait(alike: ActiveAlert[]): Promise<boolean> {
    const { clock, notices } = this.#machinery;
    const latest = this.#latest.get(audienceOf(alike));
    if (!latest || clock.now() >= latest.until) return false;
    return (latest.isMatched ||= await notices.isMatched(latest.name));
  }
}
