import { couldAffect } from '../storms/forecast-impact.ts';
import type { StormImpact } from '../storms/impact.ts';
import { HOUR } from '../time.ts';
import type { HighTide } from './tide.ts';

/** A surge lasts for hours, and so does the upper half of a tide. */
const NEAR_MS = 3 * HOUR;

export interface StormAtPlace {
  name: string;
  impact: StormImpact | null;
}

export interface StormTide {
  storm: string;
  closestAt: string;
  highTide: HighTide;
}

/** The storms that come closest near a high tide. A storm that comes at low tide gets no word, which could pass for comfort. */
export function stormTides(
  highTides: readonly HighTide[],
  storms: readonly StormAtPlace[],
  now: number,
): StormTide[] {
  return storms.flatMap(({ name, impact }) => {
    if (!impact || !couldAffect(impact) || impact.closestApproach.when !== 'ahead') return [];
    const closestAt = impact.closestApproach.time;
    const gapOf = ({ time }: HighTide): number => Math.abs(Date.parse(time) - Date.parse(closestAt));
    const [highTide] = highTides
      .filter((high) => gapOf(high) <= NEAR_MS && Date.parse(high.time) > now - NEAR_MS)
      .sort((a, b) => gapOf(a) - gapOf(b));
    return highTide ? { storm: name, closestAt, highTide } : [];
  });
}
