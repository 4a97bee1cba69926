import type { SavedLocation } from '@storm/core/places/place';
import { MINUTE } from '@storm/core/time';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useNow } from '@/data/clock.ts';

/** One failed fix indoors leaves the last one good for this long. */
const FIX_HOLDS_MS = 5 * MINUTE;

const lastAttemptFailedAtom = atom(false);

export function noteGpsAttempt(gaveFix: boolean): void {
  getDefaultStore().set(lastAttemptFailedAtom, !gaveFix);
}

/** Age alone proves nothing, since a phone that has not moved gets no updates. A new fix must also have failed. */
export function useIsGpsLost(place: SavedLocation | undefined): boolean {
  const [hasFailed, now] = [useAtomValue(lastAttemptFailedAtom), useNow()];
  return hasFailed && !!place && now - Date.parse(place.locatedAt) > FIX_HOLDS_MS;
}
