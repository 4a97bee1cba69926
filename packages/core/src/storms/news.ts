import { HOUR } from '../time.ts';
import type { Storm } from './storm.ts';
import { strengthOf } from './strength.ts';

/** Full advisories come every six hours, so an older forecast is no longer news. */
const NEWS_FOR_MS = 7 * HOUR;

export interface StormNews {
  /** Each key is pushed once. Corrections and intermediate advisories keep it, and so stay silent. */
  key: string;
  /** If one of these was pushed, the storm has fallen to this strength rather than risen to it. */
  strongerKeys: string[];
}

/** What there is to push about a storm: its latest full advisory, or a rise in category since then. */
export function newsOf(
  { id, basin, forecast, trackPoints, observedAt, windKt }: Storm,
  now: number,
): StormNews | undefined {
  if (basin !== 'atlantic' || !forecast || now - Date.parse(forecast.issuedAt) > NEWS_FOR_MS)
    return undefined;
  // The text of an advisory can be out before the list has the storm's new name and strength.
  if (observedAt < forecast.issuedAt) return undefined;
  const key = `nhc:${id}:${forecast.advisory}`;
  const strength = strengthOf(windKt);
  const hasRisen = observedAt > forecast.issuedAt && strength > strengthOf(trackPoints[0]!.windKt);
  if (!hasRisen) return { key, strongerKeys: [] };
  const keyAt = (level: number): string => `${key}:strength-${level}`;
  return {
    key: keyAt(strength),
    strongerKeys: [1, 2, 3, 4, 5].filter((level) => level > strength).map(keyAt),
  };
}
