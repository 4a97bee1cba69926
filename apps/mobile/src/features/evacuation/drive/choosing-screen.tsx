import { distanceKm, type LatLon } from '@storm/core/geo/point';
import { isGeneralArea, type SavedLocation } from '@storm/core/places/place';
import { LONGEST_DRIVE_KM } from '@storm/core/situation/drive';
import { searchCitiesBeyond } from '@storm/florida/cities-beyond';
import type { MapView } from '@storm/map-style/camera';
import { evacuationStrings } from '@storm/strings/evacuation';
import { destinationStrings } from '@storm/strings/evacuation-destinations';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePlaces } from '@/data/saved-places.ts';
import type { Destination } from '@/features/places/destination.ts';
import { PLACE_ICONS } from '@/features/places/place-row.tsx';
import { SearchField } from '@/features/places/search-field.tsx';
import { useGazetteer } from '@/features/places/use-gazetteer.ts';
import { useSituation } from '@/features/situation/use-situation.ts';
import { EmbeddedMap } from '@/map/embedded-map.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { Block } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Text } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { DriveCaution } from '../directions.tsx';
import { Offers } from './offers.tsx';

const MOST_TOWNS = 6;
const SOUTHEAST: MapView = { bounds: [-89, 25, -79.5, 35] };

export interface ChoosingScreenProps {
  from: SavedLocation;
  onChoose: (to: Destination) => void;
}

/** Our suggestions and the other saved places, until something is typed. */
export function ChoosingScreen({ from, onChoose }: ChoosingScreenProps): ReactNode {
  const t = useStrings(driveStrings);
  const { title, nearIsBetter } = useStrings(destinationStrings);
  const { county } = useStrings(evacuationStrings);
  const { split } = useScreenLayout();
  const situation = useSituation(from);
  const [typed, setTyped] = useState('');
  const { data: gazetteer, isPending } = useGazetteer();
  const saved = usePlaces().filter(({ id }) => id !== from.id);
  const isSearching = typed.trim() !== '';
  const found: (LatLon & { name: string; county?: string })[] = isSearching
    ? [...searchCitiesBeyond(typed), ...(gazetteer?.searchPlaces(typed).slice(0, MOST_TOWNS) ?? [])]
    : [];

  function choose({ lat, lon, name }: LatLon & { name: string }, isCityCentre: boolean): void {
    if (distanceKm(from, { lat, lon }) > LONGEST_DRIVE_KM) showToast(t.tooFar);
    else onChoose({ lat, lon, name, isCityCentre });
  }

  const map = (
    <EmbeddedMap
      label={t.mapLabel}
      view={SOUTHEAST}
      onPress={(point) => choose({ ...point, name: t.spotOnMap }, false)}
      style={split ? styles.beside : styles.below}
    />
  );
  return (
    <Screen title={title} beside={map}>
      <Block>
        <DriveCaution situation={situation} />
        <SearchField
          label={t.search}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => found[0] && choose(found[0], true)}
        />
        <Text variant="small" ink="quietInk" aria-live="polite">
          {isSearching && !isPending && found.length === 0 ? t.noMatch : t.orTapMap}
        </Text>
      </Block>
      {found.map((town) => (
        <Row
          key={`${town.name} ${town.lat}`}
          title={town.name}
          detail={town.county && county(town.county)}
          onPress={() => choose(town, true)}
        />
      ))}
      {!isSearching && (
        <>
          <Offers from={from} onChoose={onChoose} />
          {saved.map((place) => (
            <Row
              key={place.id}
              icon={PLACE_ICONS[place.kind]}
              title={place.name}
              detail={place.county ? county(place.county) : undefined}
              onPress={() => choose(place, isGeneralArea(place))}
            />
          ))}
          <Footnote>{nearIsBetter}</Footnote>
        </>
      )}
      {!split && map}
    </Screen>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1 }, below: { height: 420 } });
