import type { Household } from '../places/household.ts';
import type { NearShelter } from './features.ts';
import { isRuledOut, shelterState } from './shelters.ts';

export type ShelterNeed = 'specialNeeds' | 'pets';

/** Farther than this, a shelter that suits is no reason to pass the near ones. */
const WITHIN_REACH_KM = 50;

/** Most pressing first. */
export function shelterNeeds({ medicalPower, pets }: Household): ShelterNeed[] {
  return [...(medicalPower ? ['specialNeeds' as const] : []), ...(pets ? ['pets' as const] : [])];
}

/** The first of `shelters` that is open, has room, is not ordered out, and takes everyone in the household. */
export function nearestShelterFor(
  { medicalPower, pets }: Household,
  shelters: readonly NearShelter[],
  now: number,
): NearShelter | undefined {
  return shelters.find(
    (shelter) =>
      shelterState(shelter, now) === 'open' &&
      // A special needs shelter takes only those who need it, unless a general one shares its site.
      (medicalPower ? shelter.specialNeeds : !shelter.specialNeeds || shelter.isAlsoGeneral) &&
      (!pets || shelter.takesPets),
  );
}

/** Those within reach that meet the household's needs, and then the rest. Each group keeps its order. */
export function sheltersFirstFor(household: Household, shelters: readonly NearShelter[]): NearShelter[] {
  const needs = shelterNeeds(household);
  function fit(shelter: NearShelter): number {
    if (isRuledOut(shelter) || shelter.distanceKm > WITHIN_REACH_KM) return 0;
    const power = needs.includes('specialNeeds') && shelter.specialNeeds ? 2 : 0;
    return power + (needs.includes('pets') && shelter.takesPets ? 1 : 0);
  }
  return [...shelters].sort((a, b) => fit(b) - fit(a));
}
