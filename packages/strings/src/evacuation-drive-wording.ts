// A drive and its destination in words, for the screens and for the plan that is shared.
import { mainLegs, type Itinerary, type Leg } from '@storm/core/roads/itinerary';
import type { StormOutlook } from '@storm/core/situation/outlook';
import { isPast } from '@storm/core/situation/timing';
import { destinationStrings } from './evacuation-destinations.ts';
import { driveStrings } from './evacuation-drive.ts';
import type { Reader } from './format.ts';
import { situationStrings } from './situation.ts';
import { formatHour } from './storm-wording.ts';

type InLanguage = Pick<Reader, 'language'>;

export const phraseLeg = ({ road, heading }: Leg, { language }: InLanguage): string =>
  `${road} ${driveStrings[language].headings[heading]}`;

/** "I-275 north, I-4 east". */
export function phraseRoads(itinerary: Itinerary, reader: InLanguage): string {
  const roads = mainLegs(itinerary).map((leg) => phraseLeg(leg, reader));
  return roads.join(', ') || driveStrings[reader.language].localStreets;
}

/** The closure that no highway goes round, if there is one. */
export function phraseBlock({ closures }: Itinerary, { language }: InLanguage): string | undefined {
  const t = driveStrings[language];
  const closure = closures.find(({ effect }) => effect === 'blocks');
  return closure && t.blocked(closure.road ?? t.theRoad);
}

function windsLine({ stormName, category, winds }: StormOutlook, reader: Reader): string {
  const t = destinationStrings[reader.language];
  if (!winds) return category ? t.hurricaneOnAShift(stormName, category) : t.onAShift(stormName);
  if (isPast(winds.from, reader.now)) return winds.isHurricaneForce ? t.hurricaneWindsNow : t.stormWindsNow;
  return (winds.isHurricaneForce ? t.hurricaneWinds : t.stormWinds)(
    formatHour(winds.from, reader, { zone: true }),
  );
}

/** An old forecast can still warn. Only a current one can say that no storm is coming. */
export function phraseOutlook(outlooks: StormOutlook[] | null, isCurrent: boolean, reader: Reader): string {
  const t = destinationStrings[reader.language];
  const lines = (outlooks ?? [])
    .filter(({ winds }) => !winds || !isPast(winds.until, reader.now))
    .flatMap((outlook) => [
      ...(outlook.isInCone ? [t.inCone(outlook.stormName)] : []),
      windsLine(outlook, reader),
    ]);
  if (lines.length) return lines.join(' ');
  return outlooks && isCurrent ? t.noStorm : situationStrings[reader.language].couldNotCheck.storms;
}
