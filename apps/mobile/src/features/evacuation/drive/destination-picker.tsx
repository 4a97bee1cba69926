import { isGeneralArea, type SavedLocation } from '@storm/core/places/place';
import { evacuationStrings } from '@storm/strings/evacuation';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { useState, type ReactNode } from 'react';
import { usePlaces } from '@/data/saved-places.ts';
import { SearchField } from '@/features/places/search-field.tsx';
import { useGazetteer } from '@/features/places/use-gazetteer.ts';
import { Block } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { citiesBeyondFlorida, destination, type Destination } from './destination.ts';

const MOST_TOWNS = 6;

/** Offers the other saved places until something is typed. */
export function DestinationPicker({ from }: { from: SavedLocation }): ReactNode {
  const t = useStrings(driveStrings);
  const { county } = useStrings(evacuationStrings);
  const [typed, setTyped] = useState('');
  const { data: gazetteer, isPending } = useGazetteer();
  const saved = usePlaces().filter(({ id }) => id !== from.id);
  const isSearching = typed.trim() !== '';
  const options: (Destination & { county?: string | null })[] = isSearching
    ? [
        ...citiesBeyondFlorida(typed),
        ...(gazetteer?.searchPlaces(typed).slice(0, MOST_TOWNS) ?? []).map((town) => ({
          ...town,
          isCityCentre: true,
        })),
      ]
    : saved.map((place) => ({ ...place, isCityCentre: isGeneralArea(place) }));
  return (
    <>
      <Block>
        <SearchField label={t.search} value={typed} onChangeText={setTyped} />
        <Text variant="small" ink="quietInk" aria-live="polite">
          {isSearching && !isPending && options.length === 0 ? t.noMatch : t.orTapMap}
        </Text>
      </Block>
      {options.map((option) => (
        <Row
          key={`${option.name} ${option.lat}`}
          title={option.name}
          detail={option.county ? county(option.county) : undefined}
          onPress={() => destination.set(option)}
        />
      ))}
    </>
  );
}
