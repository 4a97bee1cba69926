import { createHash } from 'node:crypto';
import type { Language } from '@storm/core/language';
import type { NamedPlace } from '../notice.ts';
import type { PushTables } from '../tables.ts';
import { cellOf, placeNumber, SLOTS, type Layer } from './grid.ts';

/** As much of a place as a push's words need. */
interface WordedPlace extends NamedPlace {
  timeZone: string;
}

export interface DevicePlace extends WordedPlace {
  slot: number;
  layer: Layer;
  profile: number;
}

export interface Device {
  token: string;
  language: Language;
  places: DevicePlace[];
}

export interface Addressee extends Pick<Device, 'token' | 'language'> {
  place: WordedPlace;
}

// A record is separated by control characters, which no registration can hold. Each push reads one place of one
// record, and parsing records as JSON, even of arrays, makes a send cost a sixth more.
const [FIELD, PLACE] = ['\t', '\v'];

export function pack({ token, language, places }: Device): string {
  const packed = places.map(({ slot, id, name, timeZone, lat, lon, layer, profile }) =>
    [slot, id, name, timeZone, lat, lon, layer, profile].join(FIELD),
  );
  return [token + FIELD + language, ...packed].map((piece) => piece + FIELD).join(PLACE);
}

/** Reads the fields of a record one after another. */
class Fields {
  readonly #record: string;
  #at: number;

  constructor(record: string, at: number) {
    this.#record = record;
    this.#at = at;
  }

  next(): string {
    const start = this.#at;
    this.#at = this.#record.indexOf(FIELD, start) + 1;
    return this.#record.slice(start, this.#at - 1);
  }

  nextPlace(): WordedPlace {
    return {
      id: this.next(),
      name: this.next(),
      timeZone: this.next(),
      lat: Number(this.next()),
      lon: Number(this.next()),
    };
  }
}

export function placesIn(record: string): DevicePlace[] {
  const places: DevicePlace[] = [];
  for (let at = 0; (at = record.indexOf(PLACE, at) + 1);) {
    const fields = new Fields(record, at);
    const slot = Number(fields.next());
    const { id, name, timeZone, lat, lon } = fields.nextPlace();
    const layer = Number(fields.next()) as Layer;
    places.push({ slot, id, name, timeZone, lat, lon, layer, profile: Number(fields.next()) });
  }
  return places;
}

const SLOT_MARKS = Array.from({ length: SLOTS }, (_, slot) => PLACE + slot + FIELD);

export function addresseeIn(record: string, slot: number): Addressee | undefined {
  const mark = SLOT_MARKS[slot]!;
  const at = record.indexOf(mark);
  if (at < 0) return undefined;
  const fields = new Fields(record, 0);
  const place = new Fields(record, at + mark.length).nextPlace();
  return { token: fields.next(), language: fields.next() as Language, place };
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
