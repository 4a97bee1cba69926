import { STRIKE_LIFETIME_MS, type LightningStrike } from '@storm/core/lightning/strike';
import { thinStrikes } from '@storm/core/lightning/thin';
import { toInstant } from '@storm/core/time';

/** A busy half hour has ten times as many, which a phone on a weak signal could not fetch. */
export const MOST_STRIKES = 4000;

/** The strikes worth keeping, each once, newest first. */
export function recentStrikes(strikes: readonly LightningStrike[], now: number): LightningStrike[] {
  const since = toInstant(now - STRIKE_LIFETIME_MS);
  const byId = new Map(strikes.filter(({ time }) => time >= since).map((strike) => [strike.id, strike]));
  const newestFirst = [...byId.values()].sort((a, b) => Number(a.time < b.time) - Number(a.time > b.time));
  return thinStrikes(newestFirst, MOST_STRIKES);
}
