import { nearestPartner, StationsReply, type Station } from '@storm/core/radio/station';
import type { SavedLocation } from '@storm/core/places/place';
import { HOUR } from '@storm/core/time';
import { useAtomValue } from 'jotai';
import { z } from 'zod';
import { useActivePlace, usePlaces } from '@/data/saved-places.ts';
import { savedValue } from '@/data/saved-value.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { useIsGpsLost } from '@/features/places/gps-state.ts';
import { playStation, stopRadio } from './player.ts';
import { playerAtom } from './playing.ts';

export const STATIONS = { path: '/stations', schema: StationsReply, refreshMs: HOUR };

export function useStations(): ServerData<{ stations: Station[] }> {
  return useServerData(STATIONS);
}

/** Where the listener is: the GPS place, or without a working GPS the active place. */
export function useListenerPlace(): SavedLocation | undefined {
  const active = useActivePlace();
  const located = usePlaces().find((place) => place.isCurrentGps);
  return useIsGpsLost(located) ? active : (located ?? active);
}

/** Whether opening the Radio tab starts it. Someone who last pressed Stop gets no surprise. */
export const playsOnOpen = savedValue({ key: 'radio-plays-on-open', schema: z.boolean(), initial: true });

/** The id of the station that the user picked. It stays selected while the radio is off, and after a restart. */
export const pickedStation = savedValue<string | null>({
  key: 'radio-station',
  schema: z.string().nullable(),
  initial: null,
});

export function useSelectedStation(): Station | undefined {
  const { data } = useStations();
  const place = useListenerPlace();
  const pickedId = useAtomValue(pickedStation.atom);
  const picked = data?.stations.find(({ id }) => id === pickedId);
  return (
    useAtomValue(playerAtom)?.station ?? picked ?? (place && data && nearestPartner(place, data.stations))
  );
}

export function turnOn(station: Station): void {
  playStation(station);
  void playsOnOpen.set(true);
}

export function turnOff(): void {
  stopRadio();
  void playsOnOpen.set(false);
}
