import { DAY, HOUR } from '../time.ts';
import type { Shelter } from './features.ts';

/** How long "open" stands without being repeated. The lists are read every few minutes; staff write once. */
const OPEN_HOLDS_MS = { state: 6 * HOUR, fema: 6 * HOUR, storm_center: 3 * DAY };

export type ShelterState = 'open' | 'full' | 'ordered-out' | 'was-open' | 'closed' | 'not-announced';

/** Only an `open` one is a place to send people. */
export function shelterState(shelter: Shelter, now: number): ShelterState {
  const { status, statusBy, updatedAt, isFull, isOrderedOut } = shelter;
  if (status === 'closed') return 'closed';
  if (!statusBy) return 'not-announced';
  if (status !== 'open' || now - Date.parse(updatedAt) > OPEN_HOLDS_MS[statusBy]) return 'was-open';
  return isFull ? 'full' : isOrderedOut ? 'ordered-out' : 'open';
}

/** It is known to be no place to go, which is more than not being known to be open. */
export const isRuledOut = ({ status, isFull, isOrderedOut }: Shelter): boolean =>
  status === 'closed' || !!isFull || !!isOrderedOut;

export interface ShelterFilter {
  open: boolean;
  pets: boolean;
  specialNeeds: boolean;
}

export function passesFilter(shelter: Shelter, filter: ShelterFilter, now: number): boolean {
  if (filter.open && shelterState(shelter, now) !== 'open') return false;
  return (!filter.pets || !!shelter.takesPets) && (!filter.specialNeeds || !!shelter.specialNeeds);
}
