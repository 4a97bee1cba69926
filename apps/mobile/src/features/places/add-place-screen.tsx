import { AddressesReply, looksLikeStreetAddress, type AddressMatch } from '@storm/core/places/replies';
import { placeStrings } from '@storm/strings/places';
import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { callServer } from '@/data/api.ts';
import { usePlaces } from '@/data/saved-places.ts';
import { goBack } from '@/ui/header.tsx';
import { Block } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useStrings } from '@/ui/wording.ts';
import { activateAddedAtom, pinStartAtom } from './adding.ts';
import { AttemptRow } from './attempt-row.tsx';
import { addPlace, type Problem } from './change-places.ts';
import { addGpsPlace } from './gps-place.ts';
import { SearchField } from './search-field.tsx';
import { TownResults } from './town-results.tsx';

function leaveUnless(problem: Problem | undefined): Problem | undefined {
  if (!problem) goBack();
  return problem;
}

/** An address leaves the device only when this is pressed, never as it is typed. */
function AddressResults({
  typed,
  onPick,
}: {
  typed: string;
  onPick: (match: AddressMatch) => void;
}): ReactNode {
  const t = useStrings(placeStrings);
  const [matches, setMatches] = useState<AddressMatch[]>([]);
  async function lookUp(): Promise<Problem | undefined> {
    const reply = await callServer({
      path: '/addresses',
      body: { address: typed },
      schema: AddressesReply,
    }).catch(() => undefined);
    if (reply?.freshness.state !== 'fresh') return 'no-lookup';
    setMatches(reply.matches);
    return reply.matches.length ? undefined : 'no-address';
  }
  if (matches.length === 0)
    return (
      <AttemptRow
        icon={Search}
        title={t.lookUp}
        busyTitle={t.lookingUp}
        detail={t.lookUpDetail}
        attempt={lookUp}
      />
    );
  return matches.map((match, index) => (
    <Row key={index} icon={House} title={match.address} onPress={() => onPick(match)} />
  ));
}

export function AddPlaceScreen(): ReactNode {
  const t = useStrings(placeStrings);
  const [typed, setTyped] = useState('');
  const activate = useAtomValue(activateAddedAtom);
  const setPinStart = useSetAtom(pinStartAtom);
  const hasGpsPlace = usePlaces().some((place) => place.isCurrentGps);
  function openPin(start?: AddressMatch): void {
    setPinStart(start);
    router.replace('/places/pin');
  }
  const pinRow = <Row icon={MapPin} title={t.dropPin} detail={t.dropPinDetail} onPress={openPin} />;

  return (
    <Screen title={t.add}>
      <Block>
        <SearchField label={t.searchAnything} value={typed} onChangeText={setTyped} />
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
      {looksLikeStreetAddress(typed) ? (
        <AddressResults key={typed} typed={typed} onPick={openPin} />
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
