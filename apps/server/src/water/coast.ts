import type { County } from '@storm/florida/counties';

/** The 35 that touch the Gulf or the Atlantic, round from Alabama to Georgia. */
const COASTAL_COUNTIES = new Set(
  `Escambia, Santa Rosa, Okaloosa, Walton, Bay, Gulf, Franklin, Wakulla, Jefferson, Taylor, Dixie, Levy, Citrus,
  Hernando, Pasco, Pinellas, Hillsborough, Manatee, Sarasota, Charlotte, Lee, Collier, Monroe, Miami-Dade, Broward,
  Palm Beach, Martin, St. Lucie, Indian River, Brevard, Volusia, Flagler, St. Johns, Duval, Nassau`.split(
    /,\s+/,
  ),
);

/** Gauges are up to 200 km apart along the coast. Inland, only one on a tidal river nearby is of any use. */
export const TIDE_REACH_KM = { coast: 130, inland: 40 };

export const isOnCoast = (county: County | undefined): boolean => COASTAL_COUNTIES.has(county?.name ?? '');
