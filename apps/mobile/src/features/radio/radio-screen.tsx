import { distanceKm } from '@storm/core/geo/point';
import { byDistanceFrom, nearerPartner, type Station } from '@storm/core/radio/station';
import { formatMiles } from '@storm/strings/format';
import { radioStrings } from '@storm/strings/radio';
import { shellStrings } from '@storm/strings/shell';
import { useIsFocused } from 'expo-router';
import { getDefaultStore, useAtomValue } from 'jotai';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useRef, type ReactNode } from 'react';
import { lowData } from '@/data/preferences.ts';
import { mayStartUnasked } from '@/platform/audio';
import { Button } from '@/ui/button.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Loading } from '@/ui/message.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { playStation } from './player.ts';
import { playerAtom } from './playing.ts';
import { stationName, StationSign } from './station-sign.tsx';
import {
  pickedStation,
  playsOnOpen,
  turnOn,
  useListenerPlace,
  useSelectedStation,
  useStations,
} from './stations.ts';
import { TuneTo } from './tune-to.tsx';

function usePlayOnOpen(station: Station | undefined): void {
  const focused = useIsFocused();
  const decided = useRef(false);
  useEffect(() => {
    if (!focused || !station || decided.current) return;
    decided.current = true;
    const isOff = !getDefaultStore().get(playerAtom);
    if (isOff && playsOnOpen.get() && !lowData.get() && mayStartUnasked()) playStation(station);
  }, [focused, station]);
}

export function RadioScreen(): ReactNode {
  const t = useStrings(radioStrings);
  const reply = useStations();
  const place = useListenerPlace();
  const selected = useSelectedStation();
  const state = useAtomValue(playerAtom)?.state;
  usePlayOnOpen(reply.offline ? undefined : selected);

  const all = reply.data?.stations ?? [];
  const stations = place ? byDistanceFrom(place, all) : all;
  const nearer = place && selected && nearerPartner(place, selected, all);
  const isLost = state === 'no-connection' || (reply.offline && !state);

  function pick(station: Station): void {
    void pickedStation.set(station.id);
    turnOn(station);
  }

  function row(station: Station): ReactNode {
    const parent = all.find(({ id }) => id === station.parentId);
    return (
      <Row
        key={station.id}
        title={stationName(station)}
        detail={parent ? t.carries(station.city, parent.callSign) : station.city}
        figure={place && formatMiles(distanceKm(place, station))}
        marker={null}
        onPress={() => pick(station)}
      >
        {station.id === selected?.id && <Tag tone="service" label={t.selected} />}
      </Row>
    );
  }

  return (
    <Screen tab title={useStrings(shellStrings).tabs.radio} data={reply}>
      <Block>
        {reply.loading && !selected ? (
          <Loading />
        ) : (
          <StationSign station={selected} offline={reply.offline} />
        )}
        {nearer && (
          <Button
            icon={Navigation}
            label={t.switchTo(nearer.callSign, nearer.city)}
            onPress={() => pick(nearer)}
          />
        )}
      </Block>
      {selected && !isLost && (
        <Block>
          <Text variant="legend" ink="quietInk">
            {t.withoutSignal}
          </Text>
          <TuneTo />
        </Block>
      )}
      {stations.length > 0 && (
        <>
          <Section title={t.partners}>{stations.filter(({ isRepeater }) => !isRepeater).map(row)}</Section>
          <Section title={t.repeaters}>{stations.filter(({ isRepeater }) => isRepeater).map(row)}</Section>
        </>
      )}
    </Screen>
  );
}
