import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { HOUR } from '../time.ts';
import { WindBands, type StormImpact } from './impact.ts';

export const WindBandsReply = z.object({
  storms: z
    .array(z.object({ stormId: z.string(), bands: WindBands }))
    .describe('A storm that is left out has unknown chances, not none'),
  freshness: Freshness,
});
export type WindBandsReply = z.infer<typeof WindBandsReply>;

/** A new map comes every six hours, so this allows for one missed turn. */
const BANDS_LAST_MS = 12 * HOUR;

/** Chances can double over 50 km, so a town farther than this says less than the map at the place itself. */
const TOWN_LEADS_KM = 16;

export const areBandsCurrent = ({ issuedAt }: Pick<WindBands, 'issuedAt'>, now: number): boolean =>
  now - Date.parse(issuedAt) <= BANDS_LAST_MS;

/** The bands, if they are what to show. Near a listed town, its exact figures are. */
export function leadingBands(
  { chances, bands }: Pick<StormImpact, 'chances' | 'bands'>,
  now: number,
): WindBands | undefined {
  const isInTown = !!chances && chances.distanceKm <= TOWN_LEADS_KM;
  return bands && !isInTown && areBandsCurrent(bands, now) ? bands : undefined;
}
