// Who a clause is about.
import type { Group, NamedHome } from '../order.ts';
import { isCue } from './clauses.ts';
import { HOMES, JOINTS } from './senses.ts';
import { kinds, type Kind, type Term } from './terms.ts';
import type { WrittenTime } from './times.ts';

export type Target = Group & { by?: WrittenTime };

/** Who is meant when no group is named, from the widest to the least telling. */
const SCOPES = [
  'countywide',
  'rest',
  'allZones',
  'everyone',
  'county',
  'some',
  'pronoun',
  'area',
  'none',
] as const;
export type Scope = (typeof SCOPES)[number];

export interface Audience {
  groups: Target[];
  except: Group[];
  scope: Scope;
  /** A deadline that follows no group. */
  by?: WrittenTime;
}

/** `detail` describes what came before it, and `away` is where to go or where not to be. */
type Role = 'meant' | 'detail' | 'except' | 'away';

/** The words between two joints or cues. */
interface Item {
  terms: Term[];
  joint: Kind | 'cue';
  role: Role;
  isBeforeCue: boolean;
  isInBrackets: boolean;
}

const PREPOSITIONS = kinds('in for from by starting');
const NARROWING = kinds('bearing near between part');
const NO_PLACE = kinds('topic hazard incident authority time by starting');
const PLACE_WORDS = kinds('word number site coast bearing near between part area');
const MOVING = kinds('leave evacuation verb return shelter indoors');
const ISSUING = kinds('issue ordered order lift cover upgrade downgrade should');
const HOME_NAMES: Partial<Record<Kind, NamedHome>> = {
  mobile: 'mobile',
  boat: 'boat',
  lowLying: 'low-lying',
};
const LONGEST_PLACE = 160;

const has = (terms: readonly Term[], kind: Kind): boolean => terms.some((term) => term.kind === kind);
const isNamed = ({ kind }: Term): boolean => kind === 'zone' || HOMES.has(kind);

/** Whether a joint lies inside one item: "Zones A and B", "mobile homes and RVs", "between X and Y". */
function isInside(item: Term[], joint: Term, following: readonly Term[]): boolean {
  const last = item.at(-1);
  const next = following.find(({ kind }) => !JOINTS.has(kind) && kind !== 'article');
  if (!last || !next || joint.kind === 'but') return false;
  if (JOINTS.has(last.kind)) return true;
  const recent = item.slice(-8);
  if (joint.kind === 'and' && has(recent, 'between') && !has(recent, 'and')) return true;
  if (next.kind === 'bearing' && /of$/i.test(next.text))
    return joint.kind === 'comma' ? last.kind === 'zone' : joint.kind === 'and' && has(recent, 'bearing');
  if (last.kind === 'zone')
    return !!next.isBare || (next.kind === 'zone' && HOMES.has(item.find(isNamed)?.kind));
  if (last.kind === 'people' || last.kind === 'everyone') return joint.kind === 'and' && next.kind === 'some';
  return HOMES.has(last.kind) && HOMES.has(next.kind) && joint.kind === 'and' && !has(recent, 'zone');
}

function itemsOf(terms: readonly Term[]): Item[] {
  const items: Item[] = [];
  let item: Item = { terms: [], joint: 'cue', role: 'meant', isBeforeCue: true, isInBrackets: false };
  let outer: Role = 'meant';
  let lastCue: Kind | undefined;
  let hasNamed = false;
  const start = (changes: Partial<Item>): void => {
    if (item.terms.length) items.push(item);
    item = { ...item, terms: [], ...changes };
  };

  terms.forEach((term, at) => {
    const { kind } = term;
    if (isCue(term)) {
      lastCue = kind;
      start({
        joint: 'cue',
        isBeforeCue: false,
        role: kind === 'cover' && item.isInBrackets ? 'detail' : 'meant',
      });
    } else if (JOINTS.has(kind)) {
      if (isInside(item.terms, term, terms.slice(at + 1, at + 4))) return void item.terms.push(term);
      const describes = (kind === 'colon' || kind === 'dash') && item.terms.at(-1)?.kind === 'zone';
      const isAfresh =
        kind === 'line' ||
        kind === 'bullet' ||
        (kind === 'and' && terms[at - 1]?.kind === 'comma' && items.at(-2)?.role !== item.role);
      start({
        joint: kind,
        role: describes ? 'detail' : isAfresh && !item.isInBrackets ? 'meant' : item.role,
      });
    } else if (kind === 'open') {
      outer = item.role;
      start({ joint: kind, isInBrackets: true, role: hasNamed && outer === 'meant' ? 'detail' : outer });
    } else if (kind === 'close') start({ joint: kind, isInBrackets: false, role: outer });
    else if (kind === 'except') start({ joint: kind, role: 'except' });
    else if (kind === 'including')
      start({ joint: kind, role: hasNamed && item.role !== 'except' ? 'detail' : item.role });
    else if (
      kind === 'outside' ||
      (lastCue === 'leave' && /^(for|hacia)$/.test(term.word)) ||
      (kind === 'to' && MOVING.has(lastCue) && lastCue !== 'return')
    ) {
      start({ joint: kind, role: 'away' });
    } else {
      hasNamed ||= isNamed(term) || kind === 'countywide' || kind === 'allZones';
      item.terms.push(term);
    }
  });
  start({});
  return items;
}

/** The item without what says when, why or by whom: "[at noon] [for Hurricane Ida] on Siesta Key". */
function wordsOfPlace(terms: readonly Term[]): Term[] {
  const phrases: Term[][] = [[]];
  for (const term of terms) {
    if (PREPOSITIONS.has(term.kind) || term.kind === 'time' || term.kind === 'near') phrases.push([]);
    phrases.at(-1)!.push(term);
  }
  return phrases.flatMap((phrase) => {
    const other = phrase.findIndex(({ kind }) => NO_PLACE.has(kind));
    if (other < 0) return phrase;
    return phrase.some(isNamed) || phrase[0]!.kind === 'near'
      ? phrase.filter(
          (term, at) => isNamed(term) || (at < other && term.kind !== 'word') || phrase[0]!.kind === 'near',
        )
      : [];
  });
}

function textOf(terms: readonly Term[]): string {
  const isOfPlace = ({ kind }: Term): boolean =>
    PLACE_WORDS.has(kind) || kind === 'zone' || NO_PLACE.has(kind) || kind === 'lowLying';
  const words = terms.slice(terms.findIndex(isOfPlace), terms.findLastIndex(isOfPlace) + 1);
  return words
    .map(({ text }) => text)
    .join('')
    .trim()
    .slice(0, LONGEST_PLACE);
}

function placeOf(terms: readonly Term[]): Group {
  const last = terms.findLast(({ kind }) => kind === 'word' || kind === 'site' || kind === 'coast');
  const isCoast = last?.kind === 'coast' && !terms.some(({ kind }) => kind === 'site' || kind === 'between');
  return { place: textOf(terms), ...(isCoast && { isCoast }) };
}

/** Whether words beside a zone or a kind of home pick out a part of it. "Coastal Zone A" only describes. */
function narrows(terms: readonly Term[]): boolean {
  const [first, last] = [terms.findIndex(isNamed), terms.findLastIndex(isNamed)];
  const isOfCoast = !terms.some(
    ({ kind }) => kind === 'word' || kind === 'site' || kind === 'bearing' || kind === 'part',
  );
  return terms.some(({ kind }, at) => {
    if (kind === 'coast')
      return at < first
        ? terms[first - 1]!.kind === 'in' || terms[first - 1]!.kind === 'for'
        : !has(terms, 'zone') || has(terms, 'only');
    if (NARROWING.has(kind)) return !(kind === 'near' && (isOfCoast || at === first - 1));
    if (kind === 'site')
      return at > last || terms[first - 1]!.kind === 'in' || terms[first - 1]!.kind === 'for';
    return kind === 'word' && at > last && terms[at - 1]!.kind === 'in';
  });
}

function namedIn(words: readonly Term[]): Group[] {
  const zoneTerms = words.filter(({ kind }) => kind === 'zone');
  const zones = [...new Set(zoneTerms.flatMap((term) => term.zones!))];
  const homes = [...new Set(words.flatMap(({ kind }) => HOME_NAMES[kind] ?? []))];
  if (zoneTerms.length && !zones.length) return [{ place: textOf(words) }];
  const place = narrows(words) ? { place: textOf(words) } : {};
  const ofZones = zones.map((zone) => ({ zone, ...place }));
  const ofHomes = homes.map((home) =>
    home === 'low-lying' && !zones.length ? { home } : { home, ...place },
  );
  if (!zones.length || !homes.length) return [...ofZones, ...ofHomes];
  // "ZONES A B MOBILE HOMES" is a list without its commas.
  const isList =
    isNamed(words.find(isNamed)!) &&
    words.find(isNamed)!.kind === 'zone' &&
    zoneTerms.length > 1 &&
    !has(words, 'and');
  if (isList) return [...ofZones, ...ofHomes];
  // Only a household knows whether it is low-lying, so all in the zone are told to read the words.
  return ofZones.flatMap((zone) =>
    homes.map((home) => (home === 'low-lying' ? { ...zone, place: textOf(words) } : { ...zone, home })),
  );
}

function scopeOf({ terms, joint }: Item): Scope {
  const isCounty = has(terms, 'ownCounty') || has(terms, 'county');
  if (has(terms, 'rest') || joint === 'outside') return 'rest';
  if (
    has(terms, 'countywide') ||
    (isCounty && (has(terms, 'whole') || has(terms, 'everyone') || has(terms, 'all')))
  )
    return 'countywide';
  if (has(terms, 'allZones')) return 'allZones';
  if (has(terms, 'area') || has(terms, 'zoneWord'))
    return has(terms, 'all') && !has(terms, 'zoneWord') ? 'everyone' : 'area';
  if (has(terms, 'pronoun')) return 'pronoun';
  if (has(terms, 'everyone')) return 'everyone';
  return isCounty && !has(terms, 'authority') && (has(terms, 'people') || terms[0]?.kind !== 'in')
    ? 'county'
    : 'none';
}

/** Whether the item names a place, to judge by its words and where it stands. */
function isPlace(words: readonly Term[], item: Item, next: Item | undefined, isListed: boolean): boolean {
  const isCounty = words.some(({ kind }, at) => kind === 'county' && words[at - 1]?.kind === 'word');
  if (isCounty) return false;
  if (words.some(({ kind }) => kind === 'site' || kind === 'coast' || NARROWING.has(kind))) return true;
  const unknown = words.filter(({ kind }) => kind === 'word').length;
  if (!unknown || unknown > 3) return false;
  const at = words.findIndex(({ kind }) => kind === 'word');
  if (words[at - 1]?.word === 'a' || words[at - 1]?.word === 'an' || words[at - 1]?.word === 'your')
    return false;
  if (has(words, 'zoneWord') || has(words, 'area')) return true;
  if (item.joint === 'cue' && !item.isBeforeCue) return PREPOSITIONS.has(words[0]!.kind) || !isListed;
  if (has(words, 'people') && at > 0) return PREPOSITIONS.has(words[at - 1]!.kind);
  const goesOn = next?.joint === 'and' || (next?.joint === 'comma' && isListed && next.terms.some(isNamed));
  return (
    goesOn ||
    (isListed && item.joint === 'and') ||
    item.joint === 'bullet' ||
    item.joint === 'except' ||
    (item.isBeforeCue && !next?.isBeforeCue && item.joint !== 'close')
  );
}

function deadlineIn(terms: readonly Term[]): WrittenTime | undefined {
  const by = terms.findIndex(({ kind }) => kind === 'by');
  return by < 0 ? undefined : terms.slice(by + 1, by + 4).find(({ kind }) => kind === 'time')?.time;
}

/** Where the words that say who issues an order end: "The City of Venice [has ordered] ...". */
function isIssuerFirst(terms: readonly Term[]): boolean {
  const verb = terms.findIndex(({ kind }) => ISSUING.has(kind));
  if (
    verb < 0 ||
    terms
      .slice(0, verb)
      .some(({ kind, word }) => /^(evacuation|order|inEffect)$/.test(kind) || word === 'been')
  )
    return false;
  const isPassive = /^(is|are|were|was)$/.test(
    terms.slice(0, verb).findLast(({ kind }) => kind === 'be' || kind === 'was')?.word ?? '',
  );
  const { word } = terms[verb]!;
  if (
    /^(should|consider|ought|may|might)$/.test(word) ||
    (terms[verb + 1]?.kind === 'to' && word.endsWith('ed'))
  )
    return false;
  return !isPassive || word.endsWith('ing');
}

export function audienceOf(terms: readonly Term[]): Audience {
  const items = itemsOf(terms);
  const audience: Audience = { groups: [], except: [], scope: 'none' };
  const hasIssuer = isIssuerFirst(terms);
  const labelEnd = items.findLastIndex(
    (item, at) => item.isBeforeCue && at > 0 && /^(colon|dash|line)$/.test(item.joint),
  );
  let undated = 0;
  let previous: Group[] = [];
  const widen = (scope: Scope): void => {
    if (SCOPES.indexOf(scope) < SCOPES.indexOf(audience.scope)) audience.scope = scope;
  };

  items.forEach((item, at) => {
    const words = wordsOfPlace(item.terms);
    const isLabel =
      item.isBeforeCue &&
      (hasIssuer ||
        at < labelEnd ||
        (item.joint === 'cue' &&
          !items[at + 1]?.isBeforeCue &&
          /^(colon|dash|line)$/.test(terms[item.terms.length]?.kind ?? '')));
    const isOfSome = has(words, 'some') && !has(words, 'and') && !has(words, 'mobile');
    let groups: Group[] = [];

    if (item.role === 'away') {
      if (
        item.joint === 'outside' &&
        !terms
          .slice(0, terms.indexOf(item.terms[0]!))
          .some(({ kind }) => MOVING.has(kind) && kind !== 'evacuation')
      )
        widen('rest');
    } else if (isOfSome) {
      if (item.role === 'meant') widen('some');
    } else if (words.some(isNamed)) {
      const isOfHomes =
        item.role === 'detail' &&
        previous.length > 0 &&
        previous.every(({ home }) => home) &&
        has(words, 'zone');
      groups = isOfHomes
        ? []
        : namedIn(words).filter(
            ({ home }) => !(home === 'low-lying' && item.isInBrackets && item.role === 'detail'),
          );
      // "The barrier islands (Zone A)" says the same thing twice.
      if (item.joint === 'open' && has(words, 'zone') && previous[0]?.place && !previous[0].zone)
        audience.groups.pop();
    } else if (item.role === 'detail') {
      const isPart =
        has(words, 'only') || has(words, 'part') || (item.joint === 'open' && words[0]?.kind === 'bearing');
      const last = audience.groups.at(-1);
      if (isPart && last?.zone && words.some(({ kind }) => PLACE_WORDS.has(kind))) last.place = textOf(words);
    } else if (
      !isLabel &&
      !has(words, 'rest') &&
      !has(words, 'countywide') &&
      isPlace(words, item, items[at + 1], audience.groups.length > 0)
    ) {
      groups = [placeOf(words)];
    } else if (!isLabel && item.role === 'meant') widen(scopeOf({ ...item, terms: words }));

    for (const group of groups) (item.role === 'except' ? audience.except : audience.groups).push(group);
    if (groups.length) previous = groups;
    const by = deadlineIn(item.terms);
    if (by && undated === audience.groups.length) audience.by = by;
    for (; by && undated < audience.groups.length; undated++) audience.groups[undated]!.by = by;
  });
  return audience;
}
