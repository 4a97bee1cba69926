export const KM_PER_MILE = 1.609344;
export const KM_PER_NAUTICAL_MILE = 1.852;

export const kmToMiles = (km: number): number => km / KM_PER_MILE;
export const knotsToMph = (knots: number): number => kmToMiles(knots * KM_PER_NAUTICAL_MILE);
