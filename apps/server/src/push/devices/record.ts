import { createHash } from 'node:crypto';
import type { Language } from '@storm/core/language';
import type { NamedPlace } from '../notice.ts';
import type { PushTables } from '../tables.ts';
import { cellOf, placeNumber, SLOTS, type Layer } from './grid.ts';

export interface DevicePlace extends NamedPlace {
  slot: number;
  timeZone: string;
  layer: Layer;
  profile: number;
}

export interface Device {
  token: string;
  language: Language;
  places: DevicePlace[];
}

// Stored without field names, which would double what is read and parsed for every push.
type StoredPlace = [number, string, string, number, number, string, Layer, number];
export type StoredDevice = [token: string, language: Language, ...places: StoredPlace[]];

export function pack({ token, language, places }: Device): string {
  const stored = places.map(({ slot, id, name, lat, lon, timeZone, layer, profile }): StoredPlace => [
    slot,
    id,
    name,
    lat,
    lon,
    timeZone,
    layer,
    profile,
  ]);
  return JSON.stringify([token, language, ...stored] satisfies StoredDevice);
}

export function unpack(stored: StoredDevice): Device {
  const places: DevicePlace[] = [];
  for (let index = 2; index < stored.length; index++) {
    const [slot, id, name, lat, lon, timeZone, layer, profile] = stored[index] as StoredPlace;
    places.push({ slot, id, name, lat, lon, timeZone, layer, profile });
  }
  return { token: stored[0], language: stored[1], places };
}

/** How many numbers an entry of `push_places` has. */
export const ENTRY_LENGTH = 4;

export function placeRow(device: number, place: DevicePlace): PushTables['push_places'] {
  const number = placeNumber(device, place.slot);
  return {
    cell: cellOf(place.layer, place),
    place: number,
    entry: [number, place.profile, place.lat, place.lon].join(),
  };
}

/** A place keeps its slot. A new one avoids a slot just given up, for which a push may still be queued. */
export function withSlots(places: Omit<DevicePlace, 'slot'>[], before: DevicePlace[]): DevicePlace[] {
  const owners = Array.from({ length: SLOTS }, (_, slot) => before.find((place) => place.slot === slot)?.id);
  const slots = [...owners.keys()];
  const free = [
    ...slots.filter((slot) => owners[slot] === undefined),
    ...slots.filter((slot) => owners[slot] !== undefined && !places.some(({ id }) => id === owners[slot])),
  ];
  return places.map((place) => ({
    ...place,
    slot: owners.includes(place.id) ? owners.indexOf(place.id) : free.shift()!,
  }));
}

export const hashOf = (token: string): string =>
  createHash('sha256').update(token).digest('hex').slice(0, 32);

export const PHONE_CODE_LENGTH = 12;

/** "3F9A-01BC-77D2": the start of the token's hash. */
export function phoneCodeOf(token: string): string {
  return hashOf(token).slice(0, PHONE_CODE_LENGTH).toUpperCase().match(/.{4}/g)!.join('-');
}
