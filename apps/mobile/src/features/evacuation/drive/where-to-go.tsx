import type { SavedLocation } from '@storm/core/places/place';
import { destinationStrings } from '@storm/strings/evacuation-destinations';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { phraseBlock, phraseRoads } from '@storm/strings/evacuation-drive-wording';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { destination, type Destination } from '@/features/places/destination.ts';
import { Footnote } from '@/ui/footnote.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Tag } from '@/ui/sign.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { ChosenShelterStatus } from './chosen-shelter.tsx';
import { DestinationRow, Offers } from './offers.tsx';
import { useChosenDrive, useDestination } from './use-drive.ts';

export const openDrive = (): void => router.push('/drive');

function Chosen({ from, to }: { from: SavedLocation; to: Destination }): ReactNode {
  const { chosen } = useStrings(destinationStrings);
  const reader = useReader();
  const { itinerary, report } = useChosenDrive(from, to);
  const block = itinerary && phraseBlock(itinerary, reader);
  return (
    <DestinationRow
      to={to}
      detail={itinerary ? `${chosen}. ${phraseRoads(itinerary, reader)}` : chosen}
      distanceKm={itinerary?.distanceKm}
      facts={report.data?.destination}
      isLive={report.isLive}
      onPress={openDrive}
    >
      <ChosenShelterStatus from={from} to={to} />
      {block && <Tag tone="work" icon={Ban} label={block} sentence />}
    </DestinationRow>
  );
}

/** The household's destination, or until it has one, some to choose from. */
export function WhereToGo({ from }: { from: SavedLocation }): ReactNode {
  const t = useStrings(destinationStrings);
  const { title } = useStrings(driveStrings);
  const to = useDestination(from);
  return (
    <Section title={t.title}>
      {to ? (
        <Chosen from={from} to={to} />
      ) : (
        <Offers from={from} onChoose={(offer) => void destination.set(offer).then(openDrive)} />
      )}
      <Row icon={Car} title={title} detail={to ? t.seeOrChange : t.elsewhere} onPress={openDrive} />
      <Footnote>{to ? t.notSure : t.nearIsBetter}</Footnote>
    </Section>
  );
}
