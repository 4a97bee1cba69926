// The rules of someone's list of places. Once it has any, exactly one is active.
import { distanceKm } from '../geo/point.ts';
import { MOST_SAVED_LOCATIONS, type SavedLocation } from './place.ts';

export const LONGEST_NAME = 40;

export type Refused = 'already-saved' | 'too-many';

/** Closer than this, two pins are on one house. */
const SAME_SPOT_KM = 0.015;

const tidy = (text: string): string => text.trim().replace(/\s+/g, ' ').toLowerCase();

function isSame(a: SavedLocation, b: SavedLocation): boolean {
  // The GPS place takes its name from wherever it is, so that name is no duplicate of another's.
  if (a.isCurrentGps || b.isCurrentGps) return a.isCurrentGps === b.isCurrentGps;
  // A home may stand at the very centre of a saved city.
  if ((a.kind === 'city') === (b.kind === 'city') && distanceKm(a, b) < SAME_SPOT_KM) return true;
  return tidy(a.name) === tidy(b.name) || (!!a.streetAddress && a.streetAddress === b.streetAddress);
}

/** Florida has three Midways. A second one is saved under its county's name. */
function toldApart(saved: readonly SavedLocation[], place: SavedLocation): SavedLocation {
  const hasNamesake = saved.some(
    ({ kind, name, county }) => kind === 'city' && name === place.name && county !== place.county,
  );
  return place.kind === 'city' && hasNamesake ? { ...place, name: `${place.name} (${place.county})` } : place;
}

export function withActive(saved: readonly SavedLocation[], id: string): SavedLocation[] {
  if (!saved.some((place) => place.id === id)) return [...saved];
  return saved.map((place) => ({ ...place, isActive: place.id === id }));
}

export function withAdded(saved: readonly SavedLocation[], added: SavedLocation): SavedLocation[] | Refused {
  const place = toldApart(saved, added);
  if (saved.some((other) => isSame(other, place))) return 'already-saved';
  if (saved.length >= MOST_SAVED_LOCATIONS) return 'too-many';
  return place.isActive || saved.length === 0 ? withActive([...saved, place], place.id) : [...saved, place];
}

/** The last place stays: without one there is nothing to warn about. */
export function without(saved: readonly SavedLocation[], id: string): SavedLocation[] {
  const rest = saved.filter((place) => place.id !== id);
  const active = rest.find((place) => place.isActive) ?? rest[0];
  return active ? withActive(rest, active.id) : [...saved];
}

/** Puts a place back where it was in `before`, the list that it was removed from. */
export function withRestored(
  saved: readonly SavedLocation[],
  place: SavedLocation,
  before: readonly SavedLocation[],
): SavedLocation[] | Refused {
  const isNewSince = ({ id }: SavedLocation): boolean =>
    id === place.id || !before.some((old) => old.id === id);
  if (saved.some((other) => isNewSince(other) && isSame(other, place))) return 'already-saved';
  if (saved.length >= MOST_SAVED_LOCATIONS) return 'too-many';
  const restored = [...saved];
  restored.splice(
    before.findIndex(({ id }) => id === place.id),
    0,
    place,
  );
  return place.isActive ? withActive(restored, place.id) : restored;
}

/** `name`, or "name 2" and so on if it is taken. For the names that the app suggests. */
export function unusedName(saved: readonly SavedLocation[], name: string): string {
  const taken = new Set(saved.map((place) => tidy(place.name)));
  let suggestion = name;
  for (let count = 2; taken.has(tidy(suggestion)); count++) suggestion = `${name} ${count}`;
  return suggestion;
}
