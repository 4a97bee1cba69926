/** NOAA Weather Radio transmitters and the Florida counties they serve, as NOAA listed them in August 2018. */
const TRANSMITTERS: [site: string, frequencyMhz: number, counties: string][] = [
  ['Belle Glade', 162.4, 'Glades, Hendry, Okeechobee, Palm Beach'],
  ['Blakely', 162.525, 'Jackson'],
  ['Brewton', 162.475, 'Escambia, Okaloosa, Santa Rosa'],
  ['Daytona Beach', 162.4, 'Brevard, Flagler, Lake, Orange, Putnam, Seminole, Volusia'],
  ['Dozier', 162.55, 'Okaloosa, Santa Rosa, Walton'],
  ['East Point', 162.5, 'Franklin, Gulf, Liberty, Wakulla'],
  ['Fort Myers', 162.475, 'Charlotte, Collier, DeSoto, Glades, Hendry, Lee'],
  ['Fort Pierce', 162.425, 'Indian River, Martin, Okeechobee, St. Lucie'],
  [
    'Gainesville',
    162.475,
    'Alachua, Baker, Bradford, Clay, Columbia, Dixie, Gilchrist, Lafayette, Levy, Marion, Putnam, Suwannee, Union',
  ],
  ['Hialeah Spanish', 162.5, 'Broward, Miami-Dade'],
  ['Inverness', 162.4, 'Citrus, Hernando, Levy, Marion, Sumter'],
  ['Jacksonville', 162.55, 'Baker, Clay, Duval, Nassau, St. Johns'],
  ['Key West', 162.4, 'Monroe'],
  ['Lake City', 162.4, 'Columbia, Hamilton, Suwannee'],
  ['Largo', 162.45, 'Hillsborough, Manatee, Pasco, Pinellas'],
  ['Melbourne', 162.55, 'Brevard, Indian River, Orange, Osceola'],
  ['Miami', 162.55, 'Broward, Miami-Dade'],
  ['Morriston', 162.55, 'Citrus, Dixie, Levy'],
  ['Naples', 162.525, 'Collier, Glades, Hendry, Lee, Monroe'],
  ['Ocala', 162.525, 'Marion'],
  ['Orlando', 162.475, 'Lake, Orange, Osceola, Polk, Seminole, Volusia'],
  ['Palatka', 162.425, 'Clay, Flagler, Putnam, St. Johns'],
  ['Panama City', 162.55, 'Bay, Calhoun, Gulf, Holmes, Walton, Washington'],
  ['Pensacola', 162.4, 'Escambia, Okaloosa, Santa Rosa'],
  ['Princeton', 162.425, 'Miami-Dade, Monroe'],
  ['Salem', 162.425, 'Dixie, Lafayette, Madison, Suwannee, Taylor'],
  ['Sebring', 162.5, 'Hardee, Highlands, Polk'],
  ['Sneads', 162.425, 'Calhoun, Gadsden, Jackson, Liberty'],
  ['Sumterville', 162.5, 'Citrus, Hernando, Lake, Marion, Sumter'],
  ['Tallahassee', 162.4, 'Franklin, Gadsden, Jefferson, Leon, Liberty, Madison, Taylor, Wakulla'],
  ['Tampa Bay', 162.55, 'Hardee, Hillsborough, Manatee, Pasco, Pinellas, Polk'],
  ['Tea Table Key', 162.45, 'Monroe'],
  ['Valdosta', 162.5, 'Hamilton, Madison'],
  ['Venice', 162.4, 'Charlotte, DeSoto, Hardee, Manatee, Sarasota'],
  ['West Palm Beach', 162.475, 'Broward, Martin, Palm Beach, St. Lucie'],
  ['Westville', 162.45, 'Holmes, Jackson, Walton, Washington'],
];

export interface WeatherRadio {
  site: string;
  /** With the three decimals that receivers show. */
  frequency: string;
}

export function weatherRadioFor(county: string | null | undefined): WeatherRadio[] {
  return TRANSMITTERS.filter(([, , counties]) => counties.split(', ').includes(county ?? '')).map(
    ([site, frequencyMhz]) => ({ site, frequency: frequencyMhz.toFixed(3) }),
  );
}
