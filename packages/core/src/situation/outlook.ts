// What the storms mean for a place that someone might go to.
import { z } from 'zod';
import { categoryToCome, couldAffect } from '../storms/forecast-impact.ts';
import type { StormImpact } from '../storms/impact.ts';
import { Instant } from '../time.ts';

export const StormOutlook = z.object({
  stormName: z.string(),
  isInCone: z.boolean(),
  category: z.number().optional().describe('As it passes the place, if it is to be a hurricane then'),
  winds: z
    .object({ isHurricaneForce: z.boolean(), from: Instant, until: Instant })
    .nullable()
    .describe('Null if they would reach the place only on a shift of the track'),
});
export type StormOutlook = z.infer<typeof StormOutlook>;

/** The storms that could reach a place, in the cone or out of it. */
export function outlooksOf(storms: readonly { name: string; impact?: StormImpact | null }[]): StormOutlook[] {
  return storms.flatMap(({ name, impact }) => {
    if (!impact || !couldAffect(impact)) return [];
    const { 34: storm, 64: hurricane } = impact.winds;
    return {
      stormName: name,
      isInCone: impact.isInCone === true,
      category: categoryToCome(impact),
      winds: storm && { isHurricaneForce: hurricane !== null, from: storm.from, until: storm.until },
    };
  });
}
