// Places to go, each with how things stand there.
import type { NearShelter } from '@storm/core/evac/features';
import { nearestFirst } from '@storm/core/evac/features';
import { nearestShelterFor } from '@storm/core/evac/shelters-first';
import { toLatLon } from '@storm/core/geo/geometry';
import type { SavedLocation } from '@storm/core/places/place';
import { DestinationsReply } from '@storm/core/situation/destinations';
import type { DestinationFacts } from '@storm/core/situation/drive';
import { packPoint } from '@storm/core/situation/offline-pack';
import { MINUTE } from '@storm/core/time';
import { destinationStrings } from '@storm/strings/evacuation-destinations';
import { formatMiles } from '@storm/strings/format';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { pointQuery } from '@/data/api.ts';
import { useServerData } from '@/data/server-data.ts';
import { useEvacuation } from '@/features/evacuation-report/use-evacuation.ts';
import { useHousehold } from '@/features/household/households.ts';
import type { Destination } from '@/features/places/destination.ts';
import { signWords } from '@/features/situation/words.ts';
import { Loading } from '@/ui/message.tsx';
import { Row } from '@/ui/row.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { driveQuery } from './drive-query.ts';
import { thereOf } from './there.ts';
import { useHomeReader } from './use-home-reader.ts';

export interface DestinationRowProps {
  to: Destination;
  /** Why it is listed. */
  detail: string | undefined;
  distanceKm: number | undefined;
  facts: DestinationFacts | undefined;
  isLive: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function DestinationRow({
  to,
  distanceKm,
  facts,
  isLive,
  children,
  ...row
}: DestinationRowProps): ReactNode {
  const reader = useHomeReader();
  const there = facts && thereOf(to, facts, isLive, reader);
  const words = there && signWords({ ...there.situation, awaited: [] }, reader);
  return (
    <Row {...row} title={to.name} figure={distanceKm === undefined ? undefined : formatMiles(distanceKm)}>
      {children}
      {words && <Tag tone={words.tone} label={words.headline} sentence />}
      {there && <Text variant="small">{there.outlook}</Text>}
    </Row>
  );
}

const destinationOf = ({ id, name, geometry }: NearShelter): Destination => ({
  ...toLatLon(geometry.coordinates),
  name,
  isCityCentre: false,
  shelterId: id,
});

function ShelterOffer({
  from,
  ...row
}: Omit<DestinationRowProps, 'facts' | 'isLive'> & { from: SavedLocation }): ReactNode {
  const { data, isLive } = useServerData(driveQuery(from, row.to));
  return <DestinationRow {...row} facts={data?.destination} isLive={isLive} />;
}

export interface OffersProps {
  from: SavedLocation;
  onChoose: (to: Destination) => void;
}

/** Nearest first: an open shelter that fits the household, and the towns that the server suggests. */
export function Offers({ from, onChoose }: OffersProps): ReactNode {
  const t = useStrings(destinationStrings);
  const { now } = useHomeReader();
  const shelter = nearestShelterFor(useHousehold(from), useEvacuation(from).data?.shelters ?? [], now);
  const { data, isLive, unanswered } = useServerData({
    path: `/evac/destinations?${pointQuery(packPoint(from))}`,
    schema: DestinationsReply,
    refreshMs: 2 * MINUTE,
    cacheAs: `evac-destinations ${from.id}`,
  });
  const towns = data?.towns ?? [];
  const isCalm = towns.every(
    ({ escapes, facts }) => escapes === 'winds' && facts.surge.result === 'no_forecast',
  );
  const offers = [
    ...towns.map(({ name, lat, lon, escapes, distanceKm, facts }) => ({
      to: { name, lat, lon, isCityCentre: true },
      // A saved copy cannot say what a town is outside of now.
      detail: t.escapes[isLive && !isCalm ? escapes : 'calm'],
      distanceKm,
      facts,
    })),
    ...(shelter
      ? [{ to: destinationOf(shelter), detail: t.escapes.shelter, distanceKm: shelter.distanceKm }]
      : []),
  ];
  return (
    <>
      {offers
        .sort(nearestFirst)
        .map((offer) =>
          'facts' in offer ? (
            <DestinationRow
              key={offer.to.name}
              {...offer}
              isLive={isLive}
              onPress={() => onChoose(offer.to)}
            />
          ) : (
            <ShelterOffer key={offer.to.name} {...offer} from={from} onPress={() => onChoose(offer.to)} />
          ),
        )}
      {!data && !unanswered && <Loading />}
      {towns.length === 0 && (data || unanswered) && <Row icon={CloudOff} title={t.couldNotSuggest} />}
    </>
  );
}
