import { looksLikeStreetAddress, type AddressMatch } from '@storm/core/places/replies';
import { placeStrings } from '@storm/strings/places';
import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { usePlaces } from '@/data/saved-places.ts';
import { goBack } from '@/ui/header.tsx';
import { Block } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useStrings } from '@/ui/wording.ts';
import { activateAddedAtom, pinStartAtom } from './adding.ts';
import { AddressResults, useAddressLookup } from './address-lookup.tsx';
import { AttemptRow } from './attempt-row.tsx';
import { addPlace, type Problem } from './change-places.ts';
import { addGpsPlace } from './gps-place.ts';
import { SearchField } from './search-field.tsx';
import { TownResults } from './town-results.tsx';

function leaveUnless(problem: Problem | undefined): Problem | undefined {
  if (!problem) goBack();
  return problem;
}

export function AddPlaceScreen(): ReactNode {
  const t = useStrings(placeStrings);
  const [typed, setTyped] = useState('');
  const activate = useAtomValue(activateAddedAtom);
  const setPinStart = useSetAtom(pinStartAtom);
  const hasGpsPlace = usePlaces().some((place) => place.isCurrentGps);
  const lookup = useAddressLookup(typed);
  const isAddress = looksLikeStreetAddress(typed);
  function openPin(start?: AddressMatch): void {
    setPinStart(start);
    router.replace('/places/pin');
  }
  const pinRow = <Row icon={MapPin} title={t.dropPin} detail={t.dropPinDetail} onPress={openPin} />;

  return (
    <Screen title={t.add}>
      <Block>
        <SearchField
          label={t.searchAnything}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => isAddress && lookup.run()}
        />
      </Block>
      {!typed && !hasGpsPlace && (
        <AttemptRow
          icon={Navigation}
          title={t.useGps}
          busyTitle={t.locating}
          detail={t.useGpsDetail}
          attempt={() => addGpsPlace({ activate }).then(leaveUnless)}
        />
      )}
      {!typed && pinRow}
      {isAddress ? (
        <AddressResults lookup={lookup} onPick={openPin} />
      ) : (
        <TownResults
          typed={typed}
          onPick={(place) => addPlace({ ...place, kind: 'city' }, { activate }).then(leaveUnless)}
        />
      )}
      {!!typed && pinRow}
    </Screen>
  );
}
