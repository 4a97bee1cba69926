import type { Place } from '@storm/core/places/place';
import { COUNTIES } from './counties.ts';
import towns from './generated/towns.ts';
import zipCodes from './generated/zip-codes.ts';
import { plainWords, soundKey, spelledOut, spellingKey, startsWithOneTypo } from './spelling.ts';
import { placeOf } from './towns.ts';

export const MOST_RESULTS = 12;
/** Anything shorter is one typo away from too many names. */
const SHORTEST_WITH_TYPO = 4;
const SHORTEST_BY_SOUND = 6;

/** What people call a town, where that is not how its name starts. */
const NICKNAMES = new Map([
  ['jax', 'jacksonville'],
  ['jaxbeach', 'jacksonvillebeach'],
  ['pcb', 'panamacitybeach'],
  ['psl', 'portsaintlucie'],
  ['wpb', 'westpalmbeach'],
  ['cayohueso', 'keywest'],
  ['sanagustin', 'saintaugustine'],
]);

const ENTRIES = towns.map((row) => {
  const place = placeOf(row);
  const words = plainWords(place.name);
  const full = words.map(spelledOut);
  return {
    place,
    countyKey: spellingKey(place.county),
    // As it is written too, for "stpete" typed with no space.
    keys: [...new Set([full.join(''), words.join(''), full.join('').replace(/^fort/, 'ft')])],
    sound: soundKey(full.join('')),
    laterWords: full.slice(1).map((_, index) => full.slice(index + 1).join('')),
  };
});
type Entry = (typeof ENTRIES)[number];

const ZIP_AREAS = zipCodes.map((row) => ({
  zip: row[5],
  place: { ...placeOf(row), name: `${row[0]} ${row[5]}` },
}));
const COUNTY_KEYS = new Set(COUNTIES.map(({ name }) => spellingKey(name)));

/** Ways to match, best first. Within one, larger towns come first. */
const MATCHES: ((entry: Entry, typed: string) => boolean)[] = [
  ({ keys }, typed) => keys.includes(typed),
  ({ keys }, typed) => keys.some((key) => key.startsWith(typed)),
  ({ laterWords }, typed) => laterWords.some((key) => key.startsWith(typed)),
  ({ countyKey }, typed) => countyKey === typed,
];
const MATCHES_WITH_TYPO: typeof MATCHES = [
  ({ sound }, typed) => sound === soundKey(typed),
  ({ keys }, typed) => keys.some((key) => key.length <= typed.length + 1 && startsWithOneTypo(key, typed)),
  ({ keys }, typed) => keys.some((key) => startsWithOneTypo(key, typed)),
  ({ sound }, typed) =>
    soundKey(typed).length >= SHORTEST_BY_SOUND && startsWithOneTypo(sound, soundKey(typed)),
];

function find(entries: Entry[], matches: typeof MATCHES, spellings: string[]): Place[] {
  const found = new Set<Place>();
  for (const match of matches) {
    for (const entry of entries) {
      if (spellings.some((typed) => match(entry, typed))) found.add(entry.place);
      if (found.size === MOST_RESULTS) return [...found];
    }
  }
  return [...found];
}

/** The last word may be unfinished: "st" can be "Saint" or the start of "Stuart". */
function spellingsOf(words: string[]): string[] {
  const full = words.map(spelledOut).join('');
  const unfinished = words.slice(0, -1).map(spelledOut).join('') + words.at(-1);
  return [...new Set([NICKNAMES.get(full) ?? full, unfinished])];
}

/** Reads "Midway, Gadsden County" as Midway among that county's towns, and "Lee County" as all of them. */
function findInCounty(words: string[]): Place[] {
  const named = words.at(-1) === 'county' ? words.slice(0, -1) : words;
  for (let split = 0; split < named.length; split++) {
    const countyKey = named.slice(split).map(spelledOut).join('');
    if (!COUNTY_KEYS.has(countyKey)) continue;
    const inCounty = ENTRIES.filter((entry) => entry.countyKey === countyKey);
    return find(inCounty, MATCHES, split ? spellingsOf(named.slice(0, split)) : ['']);
  }
  return [];
}

function findTowns(words: string[], forgivesTypos: boolean): Place[] {
  const spellings = spellingsOf(words);
  const exact = find(ENTRIES, MATCHES, spellings);
  if (exact.length) return exact;
  const inCounty = findInCounty(words);
  if (inCounty.length || !forgivesTypos || words.join('').length < SHORTEST_WITH_TYPO) return inCounty;
  return find(ENTRIES, MATCHES_WITH_TYPO, spellings);
}

function findZipAreas(words: string[]): Place[] {
  const digits = words.find((word, index) => /^\d+$/.test(word) && (index === 0 || word.length >= 5));
  // "33602 Main St" is a street address, and 33602 is not its ZIP code.
  if (!digits || !words.slice(words.indexOf(digits)).every((word) => /^\d+$/.test(word))) return [];
  const areas = ZIP_AREAS.filter(({ zip }) => zip.startsWith(digits.slice(0, 5)));
  return areas.slice(0, MOST_RESULTS).map(({ place }) => place);
}

/**
 * Florida's towns and ZIP codes that match what someone typed, best first. It forgives case, accents, spacing,
 * short forms, a trailing state or county, spelling by ear, and one typo.
 * With nothing typed, it gives the largest cities.
 */
export function searchPlaces(typed: string, { forgivesTypos = true } = {}): Place[] {
  const text = plainWords(typed).join(' ');
  if (!text) return typed.trim() ? [] : find(ENTRIES, MATCHES, ['']);
  const words = text.replace(/ (fl|fla|florida)\b| (us|usa|united states)$/g, '').split(' ');
  const zipAreas = findZipAreas(words);
  if (zipAreas.length) return zipAreas;
  // In "Mid Florida Lakes" the state is part of the name, so the whole text gets the first try.
  const whole = find(ENTRIES, MATCHES, spellingsOf(text.split(' ')));
  return whole.length ? whole : findTowns(words, forgivesTypos);
}

/** Whether what someone typed is a place's whole name or ZIP code, with at most its county and state after it. */
export function isNameOf({ name, county }: Place, typed: string): boolean {
  const zip = /\d{5}$/.exec(name)?.[0];
  if (zip) return typed.includes(zip);
  const after = `(${spellingKey(county)}(county)?)?(fl|fla|florida)?(us|usa|unitedstates)?`;
  return new RegExp(`^${spellingKey(name)}${after}$`).test(spellingKey(typed));
}
