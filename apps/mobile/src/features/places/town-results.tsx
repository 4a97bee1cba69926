import type { Place } from '@storm/core/places/place';
import { placeStrings } from '@storm/strings/places';
import { shellStrings } from '@storm/strings/shell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { useStrings } from '@/ui/wording.ts';
import { AttemptRow } from './attempt-row.tsx';
import type { Problem } from './change-places.ts';
import { useGazetteer } from './use-gazetteer.ts';

export interface TownResultsProps {
  typed: string;
  onPick: (place: Place) => Promise<Problem | undefined>;
}

/** Searches on the device, so it works offline and what is typed goes nowhere. */
export function TownResults({ typed, onPick }: TownResultsProps): ReactNode {
  const t = useStrings(placeStrings);
  const { tryAgain } = useStrings(shellStrings);
  const { data: gazetteer, isError, refetch } = useGazetteer();
  if (isError) {
    return (
      <Message icon={CloudOff} title={t.searchFailed}>
        <Button label={tryAgain} onPress={refetch} />
      </Message>
    );
  }
  if (!gazetteer) return <Loading />;
  const places = gazetteer.searchPlaces(typed);
  if (places.length === 0) return <Message icon={SearchX} title={t.noMatch} detail={t.noMatchDetail} />;
  return places.map((place) => (
    <AttemptRow
      key={`${place.name} ${place.county}`}
      title={place.name}
      detail={t.county(place.county)}
      attempt={() => onPick(place)}
    />
  ));
}
