import type { Household } from '../places/household.ts';
import type { NearShelter } from './features.ts';
import { shelterState } from './shelters.ts';

export type ShelterNeed = 'specialNeeds' | 'pets';

/** Farther than this, a shelter that suits is no reason to pass the near ones. */
const WITHIN_REACH_KM = 50;

/** Most pressing first. */
export function shelterNeeds({ medicalPower, pets }: Household): ShelterNeed[] {
  return [...(medicalPower ? ['specialNeeds' as const] : []), ...(pets ? ['pets' as const] : [])];
}

/** Those within reach that meet the household's needs, and then the rest. Each group keeps its order. */
export function sheltersFirstFor(
  household: Household,
  shelters: readonly NearShelter[],
  now: number,
): NearShelter[] {
  const needs = shelterNeeds(household);
  function fit(shelter: NearShelter): number {
    const isShut = ['closed', 'full'].includes(shelterState(shelter, now));
    if (isShut || shelter.distanceKm > WITHIN_REACH_KM) return 0;
    const power = needs.includes('specialNeeds') && shelter.specialNeeds ? 2 : 0;
    return power + (needs.includes('pets') && shelter.takesPets ? 1 : 0);
  }
  return [...shelters].sort((a, b) => fit(b) - fit(a));
}
