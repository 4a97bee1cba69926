// Works out which place a request means, or what to ask when it cannot.
import { roundPoint, type LatLon } from '@storm/core/geo/point';
import type { Place } from '@storm/core/places/place';
import type { AddressesReply } from '@storm/core/places/replies';
import { timeZoneAt } from '@storm/florida/county-outlines';
import { isNameOf, searchPlaces } from '@storm/florida/search';
import type { textPageStrings } from '@storm/strings/text-page';

type Strings = (typeof textPageStrings)['en'];

export interface Where {
  title: string;
  point: LatLon;
  timeZone: string;
  isGeneralArea: boolean;
  /** Asks for this place again. It never holds a street address. */
  query: Record<string, string>;
}

export interface Found {
  /** Undefined when the reader has to choose or type again. */
  where?: Where;
  notice?: string;
  /** What else may have been meant. */
  others: Where[];
  /** The reader must see `others` before the answer. */
  isInDoubt?: boolean;
}

const MOST_OTHERS = 3;

export function atPoint(given: LatLon, { isRough = false, title = '' } = {}): Where {
  // To 10 cm, so that the page and its links agree on the zone.
  const { lat, lon } = isRough
    ? roundPoint(given)
    : { lat: +given.lat.toFixed(6), lon: +given.lon.toFixed(6) };
  return {
    title: title || `${lat}, ${lon}`,
    point: { lat, lon },
    timeZone: timeZoneAt(given),
    isGeneralArea: isRough,
    query: { lat: String(lat), lon: String(lon), ...(isRough && { rough: 'true' }) },
  };
}

function inTown({ name, county, lat, lon, timeZone }: Place, t: Strings): Where {
  return {
    title: t.place(name, county),
    point: { lat, lon },
    timeZone,
    isGeneralArea: true,
    query: { q: name, county },
  };
}

const asTyped = (typed: string): Place[] => searchPlaces(typed, { forgivesTypos: false });

/** A house number and more, which is no town or ZIP code. */
export const isStreetAddress = (typed: string): boolean =>
  /^\d.*\p{L}/u.test(typed) && !asTyped(typed).length;

/** One typo from a name may well be another place, as Atlanta is from Atlantis, so that only gets a question. */
export function findTown(typed: string, county: string | undefined, t: Strings): Found {
  const listed = (places: Place[]): Where[] => places.slice(0, MOST_OTHERS).map((place) => inTown(place, t));
  const matches = asTyped(typed);
  const town = matches.find((match) => match.county === county) ?? matches[0];
  if (!town) {
    const alike = listed(searchPlaces(typed));
    return { notice: alike.length ? t.didYouMean(typed) : t.notFound(typed), others: alike };
  }
  const [where, others] = [inTown(town, t), matches.filter((match) => match !== town)];
  const isExact = isNameOf(town, typed);
  const hasNamesake = town.county !== county && others.some(({ name }) => name === town.name);
  return {
    where,
    notice: isExact ? undefined : t.inexact(typed, where.title),
    others: listed(others),
    isInDoubt: !isExact || hasNamesake,
  };
}

/** The town or ZIP code that an address names, for an answer in the meantime. */
function townIn(address: string): Place | undefined {
  const parts = [...address.split(',').slice(1), / (\d{5})(-\d{4})?$/.exec(address)?.[1] ?? ''];
  return parts.flatMap((part) => asTyped(part).filter((place) => isNameOf(place, part)))[0];
}

export function atAddress(typed: string, { matches, freshness }: AddressesReply, t: Strings): Found {
  const distinct = new Map(matches.map((match) => [match.address, atPoint(match, { title: match.address })]));
  const [where, ...others] = distinct.values();
  if (where) return { where, others: others.slice(0, MOST_OTHERS), isInDoubt: true };
  const town = townIn(typed);
  return {
    notice: freshness.state === 'fresh' ? t.addressNotFound : t.addressUnchecked,
    others: town ? [inTown(town, t)] : [],
  };
}
