import { HOUR } from '../time.ts';
import type { Storm } from './storm.ts';
import { strengthOf } from './strength.ts';

/** Full advisories come every six hours, so an older forecast is no longer news. */
const NEWS_FOR_MS = 7 * HOUR;

/**
 * Names what there is to push about a storm: its latest full advisory, or a rise in category since then. Each name
 * is pushed once. Corrections and intermediate advisories keep the name, and so stay silent.
 */
export function newsKey(
  { id, basin, forecast, trackPoints, observedAt, windKt }: Storm,
  now: number,
): string | undefined {
  if (basin !== 'atlantic' || !forecast || now - Date.parse(forecast.issuedAt) > NEWS_FOR_MS)
    return undefined;
  // The text of an advisory can be out before the list has the storm's new name and strength.
  if (observedAt < forecast.issuedAt) return undefined;
  const strength = strengthOf(windKt);
  const hasRisen = observedAt > forecast.issuedAt && strength > strengthOf(trackPoints[0]!.windKt);
  return `nhc:${id}:${forecast.advisory}${hasRisen ? `:strength-${strength}` : ''}`;
}
