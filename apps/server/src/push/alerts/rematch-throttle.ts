import { MINUTE } from '@storm/core/time';
import type { ActiveAlert } from '../../alerts/index.ts';
import type { PushContext } from '../context.ts';
import { likenessOf } from './drafts.ts';

export const REMATCH_AFTER_MS = 3 * MINUTE;

const audienceOf = (alike: ActiveAlert[]): string =>
  [likenessOf(alike[0]!.alert), ...alike.map(({ footprint }) => footprint).sort()].join();

/**
 * An update with the same places and rank as a notice of the last minutes would read a million places to find
 * nobody. It waits, so that a source which reissues at every poll cannot keep the database busy.
 */
export class RematchThrottle {
  readonly #context: PushContext;
  #latest = new Map<string, { name: string; at: number }>();

  constructor(context: PushContext) {
    this.#context = context;
  }

  /** While an audience was not in effect, phones may have joined it without being told. */
  keepOnly(groups: Iterable<ActiveAlert[]>): void {
    const audiences = new Set([...groups].map(audienceOf));
    this.#latest = new Map([...this.#latest].filter(([audience]) => audiences.has(audience)));
  }

  note(name: string, alike: ActiveAlert[]): void {
    this.#latest.set(audienceOf(alike), { name, at: this.#context.clock.now() });
  }

  async canWait(alike: ActiveAlert[]): Promise<boolean> {
    const { clock, notices } = this.#context;
    const latest = this.#latest.get(audienceOf(alike));
    if (!latest) return false;
    const age = clock.now() - latest.at;
    return age >= 0 && age < REMATCH_AFTER_MS && notices.leftNobodyOut(latest.name);
  }
}
