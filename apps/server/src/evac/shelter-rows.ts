import { distanceKm, type LatLon } from '@storm/core/geo/point';
import { HOUR } from '@storm/core/time';
import { searchPlaces } from '@storm/florida/search';
import type { Fields } from '../formats/arcgis/page.ts';
import { pointOf, yesOrNo } from '../formats/arcgis/values.ts';
import type { Poll } from '../runtime/polling/source.ts';
import type { LiveList } from './arcgis-sources.ts';

/** A shelter as one list has it. An undefined flag is not known. */
export interface ShelterRow extends LatLon {
  name: string;
  address: string | undefined;
  takesPets: boolean | undefined;
  specialNeeds: boolean | undefined;
  /** It stands for both a special needs row and a general one. */
  isAlsoGeneral?: true;
  /** The point is only the middle of its town. */
  isApproximate?: true;
}

export interface ListedShelter extends ShelterRow {
  status: 'open' | 'full' | 'closed';
  /** When we first saw the list give it this status. The lists date no row. */
  since: number;
}

/** After Hurricane Ian, FEMA's list went from 49 shelters to none and back within 25 minutes. */
export const DOUBT_NO_SHELTERS_FOR_MS = HOUR;

/** The names of one list's fields. */
export interface ShelterFields {
  name: string;
  street: string;
  pets: string;
  specialNeeds?: string;
}

/** A rural ZIP code reaches nearly this far from its middle. */
const FARTHEST_FROM_TOWN_KM = 40;

/** The lists have put shelters in Idaho, in Samoa and at the wrong end of Florida. Their addresses were right. */
function positionOf(fields: Fields): Pick<ShelterRow, 'lat' | 'lon' | 'isApproximate'> {
  const point = pointOf(fields);
  let town: LatLon | undefined;
  for (const written of [fields.text('zip'), fields.text('city')]) {
    const found = written ? searchPlaces(written) : [];
    if (point && found.some((place) => distanceKm(place, point) <= FARTHEST_FROM_TOWN_KM)) return point;
    town ??= found[0];
  }
  if (town) return { lat: town.lat, lon: town.lon, isApproximate: true };
  if (point) return point;
  throw new Error('a shelter has no position in Florida');
}

export function toShelterRow(fields: Fields, names: ShelterFields): ShelterRow {
  const name = fields.text(names.name);
  if (!name) throw new Error('a shelter has no name');
  // The live lists mostly leave these fields blank and say it in the name: "Booker High School - Pets".
  const isInName = (words: RegExp): true | undefined => words.test(name) || undefined;
  return {
    name,
    ...positionOf(fields),
    address: [fields.text(names.street), fields.text('city')].filter(Boolean).join(', ') || undefined,
    takesPets: /\b(no|not|non)[ -]pets?\b/i.test(name)
      ? false
      : (isInName(/\bpets?\b/i) ?? yesOrNo(fields.text(names.pets))),
    specialNeeds:
      isInName(/special needs|\bSpNS\b/i) ?? yesOrNo(names.specialNeeds && fields.text(names.specialNeeds)),
  };
}

/** Counties write 0 or 1 for a capacity that they do not know. */
const LEAST_CAPACITY = 10;

interface ListFields extends ShelterFields {
  status: string;
  /** The first that holds a real figure counts. */
  capacity: string[];
  occupancy: string;
}

function hasNoRoom(fields: Fields, names: ListFields): boolean {
  const figure = (name: string): number => Number(fields.text(name)?.replaceAll(',', ''));
  const capacity = names.capacity.map(figure).find((places) => places >= LEAST_CAPACITY);
  return capacity !== undefined && figure(names.occupancy) >= capacity;
}

/** A row that is on standby, or in a state that we do not know, announces nothing. */
export function toListedShelter(
  fields: Fields,
  names: ListFields,
  { previous, now }: Poll<LiveList<ListedShelter>>,
): ListedShelter | undefined {
  const written = fields.text(names.status);
  if (!written) throw new Error('a listed shelter has no status');
  const [status] =
    written.toLowerCase().match(/\bfull\b|^closed\b/) ?? written.toLowerCase().match(/^open\b/) ?? [];
  if (!status) return undefined;
  const isFull = status === 'open' && hasNoRoom(fields, names);
  const row = {
    ...toShelterRow(fields, names),
    status: isFull ? 'full' : (status as ListedShelter['status']),
  };
  const unchanged = previous?.items.find(
    (known) => known.name === row.name && known.address === row.address && known.status === row.status,
  );
  return { ...row, since: unchanged?.since ?? now };
}
