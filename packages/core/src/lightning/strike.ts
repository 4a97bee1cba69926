import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { distanceKm, LatLon } from '../geo/point.ts';
import { isWellInRegion } from '../nowcast/region.ts';
import { Instant, MINUTE } from '../time.ts';
import { KM_PER_MILE } from '../units.ts';

export const LightningStrike = LatLon.extend({
  id: z.string(),
  time: Instant,
  polarity: z.enum(['positive', 'negative', 'unknown']).describe('A satellite cannot tell'),
  cloudToGround: z.boolean().nullable().describe('Null when it is not known'),
}).meta({ id: 'LightningStrike' });
export type LightningStrike = z.infer<typeof LightningStrike>;

export const LightningProvider = z.enum(['glm', 'baron']);
export type LightningProvider = z.infer<typeof LightningProvider>;

export const LightningReply = z.object({
  strikes: z.array(LightningStrike).describe('Of the last 30 minutes, newest first'),
  provider: LightningProvider.nullable(),
  freshness: Freshness,
});
export type LightningReply = z.infer<typeof LightningReply>;

/** The weather service's advice is to stay indoors for this long after the last thunder. */
export const STRIKE_LIFETIME_MS = 30 * MINUTE;
/** Lightning can reach this far from its storm. */
export const STRIKING_DISTANCE_KM = 10 * KM_PER_MILE;

export function strikesSince(strikes: readonly LightningStrike[], time: number): LightningStrike[] {
  return strikes.filter((strike) => Date.parse(strike.time) >= time);
}

export type LightningNear =
  { kind: 'unknown' } | { kind: 'none' } | { kind: 'close' | 'distant'; strike: LightningStrike };

export const LIGHTNING_RANGE_MILES = 100;

/** Old data may still say that lightning was close, but never that it is far or absent. */
export function lightningNear(
  { strikes, freshness }: Pick<LightningReply, 'strikes' | 'freshness'>,
  point: LatLon,
  now: number,
): LightningNear {
  let [strike, leastKm]: [LightningStrike | undefined, number] = [
    undefined,
    LIGHTNING_RANGE_MILES * KM_PER_MILE,
  ];
  for (const each of strikesSince(strikes, now - STRIKE_LIFETIME_MS)) {
    const km = distanceKm(point, each);
    if (km < leastKm) [strike, leastKm] = [each, km];
  }
  if (strike && leastKm <= STRIKING_DISTANCE_KM) return { kind: 'close', strike };
  if (freshness.state !== 'fresh' || !isWellInRegion(point)) return { kind: 'unknown' };
  return strike ? { kind: 'distant', strike } : { kind: 'none' };
}
