// Keeps a reading as small as the county's list of zones, however long the message.
import type { Directive, Group } from '../order.ts';

const LONGEST_PLACES = 240;

function keyOf({ action, ends, isDoubtful, zone, home, place, isCoast }: Partial<Directive>): string {
  return [action, ends, isDoubtful, zone, home, !!place, isCoast].join();
}

function joined(places: string, place: string): string {
  const isNews = !places.toLowerCase().includes(place.toLowerCase());
  return isNews && places.length + place.length <= LONGEST_PLACES ? `${places}; ${place}` : places;
}

/** Each group once. Places in words are all alike to those who use a reading, so they are joined into one. */
export function distinct<Each extends Group & Partial<Directive>>(all: readonly Each[]): Each[] {
  const kept = new Map<string, Each>();
  for (const each of all) {
    const first = kept.get(keyOf(each));
    const merged = { ...each, ...first };
    if (first?.place) merged.place = joined(first.place, each.place!);
    if (first?.except && each.except) merged.except = distinct([...first.except, ...each.except]);
    if (first?.deadline && each.deadline && each.deadline < first.deadline) merged.deadline = each.deadline;
    kept.set(keyOf(each), merged);
  }
  return [...kept.values()];
}
