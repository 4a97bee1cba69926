import { forVisitor } from '@storm/core/situation/destinations';
import type { DestinationFacts } from '@storm/core/situation/drive';
import { savedSituation } from '@storm/core/situation/saved';
import type { Situation } from '@storm/core/situation/situation';
import { phraseOutlook } from '@storm/strings/evacuation-drive-wording';
import type { Reader } from '@storm/strings/format';
import type { Destination } from '@/features/places/destination.ts';

export interface There {
  situation: Situation;
  /** What the storms could do there, in words. */
  outlook: string;
}

/** How things stand at a destination. `isLive` is false for a saved copy, which can warn but not reassure. */
export function thereOf(to: Destination, facts: DestinationFacts, isLive: boolean, reader: Reader): There {
  // The household's kind of home stays behind.
  const situation = savedSituation(
    { ...to, county: facts.county },
    { report: { facts, ageMs: isLive ? 0 : Infinity } },
    { isGeneralArea: to.isCityCentre, household: {} },
    reader.now,
  );
  return {
    situation: forVisitor(situation),
    outlook: phraseOutlook(facts.outlooks, !situation.unchecked.includes('storms'), reader),
  };
}
