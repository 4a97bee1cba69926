// The groups that one item of a list names: zones, kinds of home, parts of those, or a place in words.
import type { Group, NamedHome } from '../../order.ts';
import {
  has,
  is,
  isCue,
  MODALS,
  NAMED,
  OTHER_NOUNS,
  PEOPLE,
  SITES,
  SLIGHT,
  without,
  type Kind,
  type Kinds,
  type Term,
  type Terms,
} from '../words/kinds.ts';
import type { Item } from './items.ts';

const NARROWING: Kinds = ['bearing', 'near', 'between', 'part'];
const PREPOSITIONS: Kinds = ['in', 'for', 'from', 'near'];
const NO_PLACE: Kinds = [...OTHER_NOUNS, 'authority', 'time', 'by', 'starting'];
const IN_NAME: Kinds = [
  ...SITES,
  ...NARROWING,
  ...NAMED,
  ...OTHER_NOUNS,
  'word',
  'name',
  'number',
  'area',
  'some',
  'zoneWord',
];
const HOME_NAMES: Partial<Record<Kind, NamedHome>> = {
  mobile: 'mobile',
  boat: 'boat',
  lowLying: 'low-lying',
};
const LONGEST_PLACE = 160;

/** Whether a phrase can say where: "west of the airport" and "Bridge Street" can, "a sturdy building" cannot. */
function canSayWhere(phrase: Terms): boolean {
  if (is(phrase[0], 'time', 'by', 'starting')) return false;
  if (has(phrase, 'near', 'bearing', 'between')) return true;
  const isAnyOne = phrase.slice(0, 2).some(({ word }) => /^(a|an|your|un|una)$/.test(word));
  if (isAnyOne && !has(phrase, ...NAMED, 'countywide')) return false;
  return !is(
    phrase.findLast((term) => is(term, ...NO_PLACE, ...SITES)),
    ...NO_PLACE,
  );
}

/** An item without the phrases that say when, why or by whom: "[at noon] [for Hurricane Ida] on Siesta Key". */
export function wordsOfWho({ terms }: Item): Term[] {
  // "The city reminds residents that Zone A ...".
  const that = terms.findLastIndex(({ word, kind }) => word === 'that' && kind === 'filler');
  const phrases: Term[][] = [[]];
  for (const term of has(terms.slice(that + 1), ...NAMED) ? terms.slice(that + 1) : terms) {
    if (is(term, ...PREPOSITIONS, 'time', 'by', 'starting')) phrases.push([]);
    phrases.at(-1)!.push(term);
  }
  return phrases.flatMap((phrase) => {
    if (canSayWhere(phrase)) return phrase;
    if (has(phrase, ...NAMED, 'otherCounty')) return without(phrase, ...NO_PLACE, ...SITES, 'word', 'name');
    return phrase.filter((term) => is(term, 'pronoun', 'area', 'some'));
  });
}

export function textOf(words: Terms): string {
  const isInName = (term: Term): boolean => is(term, ...IN_NAME);
  const name = words.slice(words.findIndex(isInName), words.findLastIndex(isInName) + 1);
  const text = name.slice(0, LONGEST_PLACE).reduce((all, term) => all + term.text, '');
  return text.trim().slice(0, LONGEST_PLACE) || 'this area';
}

/** Whether words beside a zone or a kind of home pick out a part of it. "Coastal Zone A" only describes. */
function narrows(words: Terms): boolean {
  const [first, last] = [
    words.findIndex((term) => is(term, ...NAMED)),
    words.findLastIndex((term) => is(term, ...NAMED)),
  ];
  const [before, after] = [without(words.slice(0, first), 'article'), words.slice(last + 1)];
  if (has(words, 'bearing', 'between', 'part') || has(before, 'site') || has(after, 'site', 'premises'))
    return true;
  if (has(before, ...SITES) && is(before.at(-1), 'in', 'for')) return true;
  // "The Gulf side of Zone B".
  if (before.at(-1)?.word === 'of' && is(before.at(-2), 'word') && is(words[0], 'article')) return true;
  if (has(after, 'coast') && (has(after, 'only') || !has(words, 'zone'))) return true;
  return after.some((term, at) => is(term, 'name') && is(after[at - 1], 'in', 'near'));
}

/** Of an item that has a zone or a kind of home in it. */
export function namedIn(words: Terms): Group[] {
  const zoneTerms = words.filter((term) => is(term, 'zone'));
  const zones = [...new Set(zoneTerms.flatMap((term) => term.zones!))];
  const homes = [...new Set(words.flatMap(({ kind }) => HOME_NAMES[kind] ?? []))];
  const place = textOf(words);

  // "Buildings A, B and C at Palm Court".
  if (zoneTerms.length && zoneTerms.every(({ isBare }) => isBare) && has(words, 'premises'))
    return [{ place }];

  const part = narrows(words) && { place };
  // "ZONES A B MOBILE HOMES" is a list without its commas.
  const isList = zoneTerms.length > 1 && !has(words, 'and', 'in', 'comma');
  if (!zones.length || !homes.length || isList)
    return [
      ...zones.map((zone) => ({ zone, ...part })),
      ...homes.map((home) => ({ home, ...(home !== 'low-lying' && part) })),
    ];
  // Only a household knows whether it is low-lying, so all in the zone are told to read the words.
  return zones.flatMap((zone) =>
    homes.map((home) => (home === 'low-lying' ? { zone, place } : { zone, home, ...part })),
  );
}

/** Whether words that we do not know stand where only a place would. */
function standsForPlace(words: Terms, { after, before, isBeforeCues }: Item, isInList: boolean): boolean {
  const plain = without(words, 'article', 'all', ...SLIGHT);
  const at = plain.findIndex((term) => is(term, 'name', 'word'));
  if (has(plain, 'area', 'zoneWord')) return true;
  if (has(plain, 'people', 'everyone') && is(plain[at - 1], 'in', 'for'))
    return is(plain[at], 'name') || is(plain[at - 1], 'in');
  if (has(plain, 'word') || plain.length > 5 || (is(words[0], 'name') && has(words, 'article'))) return false;
  if (is(after, 'except', 'bullet')) return true;
  if (isInList) return is(after, 'and') || (is(after, 'comma') && is(before, 'and', 'comma'));
  if (isBeforeCues) return is(before, ...MODALS, 'be', 'remain', 'and');
  return (
    !!after &&
    (is(plain[0], ...PREPOSITIONS) ? isCue(after) : is(after, 'leave', 'ordered', 'cover', 'add', 'colon'))
  );
}

/** Of an item with no zone or kind of home. `isInList` if a group has come before it. */
export function placeIn(words: Terms, item: Item, isInList: boolean): Group[] {
  const isCounty =
    has(words, 'ownCounty') &&
    without(words, 'ownCounty', ...PEOPLE, 'all', 'article', ...SLIGHT).every(
      ({ word }) => word === 'within',
    );
  if (isCounty || has(words, 'rest', 'countywide', 'anywhere')) return [];
  // "Parts of the county", but not "part of the order".
  const isPart =
    has(words, 'part') &&
    (has(words, 'ownCounty', 'county', 'area', 'zoneWord', 'name') || !has(words, 'for'));
  const isPlace =
    isPart ||
    has(words, ...SITES, 'bearing', 'near', 'between') ||
    (has(words, 'name', 'word') && !has(words, 'county') && standsForPlace(words, item, isInList));
  if (!isPlace) return [];
  const isCoast =
    is(
      words.findLast((term) => is(term, 'name', ...SITES)),
      'coast',
    ) && !has(words, 'site', 'premises', 'between');
  return [{ place: textOf(words), ...(isCoast && { isCoast }) }];
}
