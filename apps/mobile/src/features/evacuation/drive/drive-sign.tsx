import type { Itinerary } from '@storm/core/roads/itinerary';
import { HOUR, MINUTE } from '@storm/core/time';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { phraseBlock, phraseRoads } from '@storm/strings/evacuation-drive-wording';
import { formatMiles, formatSpan } from '@storm/strings/format';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import type { Drive } from './use-drive.ts';

const SHORTEST_DRIVE_MS = 5 * MINUTE;

function Way({ itinerary, from }: { itinerary: Itinerary; from: string }): ReactNode {
  const t = useStrings(driveStrings);
  const reader = useReader();
  const { distanceKm, hours, closures } = itinerary;
  const time = formatSpan(Math.max(hours * HOUR, SHORTEST_DRIVE_MS), reader);
  const avoided = new Set(closures.flatMap(({ effect, road }) => (effect === 'avoided' && road) || []));
  const lines = [`${t.length(formatMiles(distanceKm), time, from)}.`];
  if (avoided.size) lines.push(t.goesRound([...avoided].join(', ')));
  return (
    <>
      <Text variant="heading">{phraseRoads(itinerary, reader)}</Text>
      <Text>{lines.join(' ')}</Text>
    </>
  );
}

/** Where to and by which roads, and under it the closure that there is no way round. */
export function DriveSign({ from, to, drive }: { from: string; to: string; drive: Drive }): ReactNode {
  const t = useStrings(driveStrings);
  const reader = useReader();
  const { itinerary, hasFailed } = drive;
  const block = itinerary && phraseBlock(itinerary, reader);
  return (
    <>
      <Sign tone="service">
        <Text variant="display" level={2}>
          {t.to(to)}
        </Text>
        {itinerary && <Way itinerary={itinerary} from={from} />}
        {hasFailed && <Text>{t.noRoads}</Text>}
      </Sign>
      {block && (
        <Sign tone="work" compact>
          <SignTitle variant="heading" glyph={Ban} title={block} />
          <Text>{t.blockedAdvice}</Text>
        </Sign>
      )}
    </>
  );
}
