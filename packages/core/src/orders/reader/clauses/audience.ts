// Who a clause is about.
import { distinct } from '../distinct.ts';
import type { Group } from '../../order.ts';
import { has, hasWord, HOMES, is, isBoundary, isCue, NAMED, SITES, type Terms } from '../words/kinds.ts';
import type { WrittenTime } from '../words/times.ts';
import { namedIn, placeIn, textOf, wordsOfWho } from './groups.ts';
import { itemsOf, type Item } from './items.ts';
import { hasUnknown } from './left-over.ts';

export interface Target extends Group {
  by?: WrittenTime;
  /** A place with no name of its own, like "coastal areas". */
  isVague?: boolean;
  /** One street or building. */
  isPremises?: boolean;
  /** Named only as one of all: "everyone, including mobile homes". */
  isExample?: boolean;
  /** Listed among words that we do not know, which may say something else of it. */
  isDoubtful?: true;
}

/** Who is meant when no group is named, the most telling first. */
const SCOPES = ['rest', 'countywide', 'allZones', 'area', 'pronoun', 'everyone', 'county', 'none'] as const;
export type Scope = (typeof SCOPES)[number];

export interface Audience {
  groups: Target[];
  except: Group[];
  /** Visitors, patients and the like, by where they are. */
  some: Group[];
  scope: Scope;
  /** A deadline that follows no group. */
  by?: WrittenTime;
  /** How many parts of the clause no rule has used. */
  leftOver: number;
}

/** The last item that named any groups. `isSetting` if it opens the clause with "in". */
interface Previous {
  groups: Target[];
  isSetting: boolean;
}

function scopeOf(words: Terms): Scope {
  const isCounty = has(words, 'ownCounty', 'county');
  if (has(words, 'rest')) return 'rest';
  if (has(words, 'allZones') || (has(words, 'all') && has(words, 'zoneWord', 'levelWord'))) return 'allZones';
  if (has(words, 'countywide') || (isCounty && has(words, 'whole', 'everyone', 'all'))) return 'countywide';
  if (has(words, 'area', 'zoneWord')) return has(words, 'all') && has(words, 'area') ? 'everyone' : 'area';
  if (has(words, 'pronoun')) return 'pronoun';
  if (has(words, 'everyone')) return 'everyone';
  // An order "in" the county is not one "for" it.
  return isCounty && (has(words, 'people') || !is(words[0], 'in')) ? 'county' : 'none';
}

function deadlineIn({ terms }: Item): WrittenTime | undefined {
  const by = terms.findIndex((term) => is(term, 'by'));
  return by < 0 ? undefined : terms.slice(by + 1, by + 4).find(({ time }) => time)?.time;
}

/** Whether the clause starts with who gives the order: "The City of Venice has ordered ...". */
function startsWithIssuer(terms: Terms): boolean {
  const at = terms.findIndex((term) =>
    is(term, 'issue', 'ordered', 'order', 'lift', 'add', 'upgrade', 'should', 'allowed'),
  );
  const [before, word] = [terms.slice(0, at), terms[at]?.word ?? ''];
  if (at < 0 || has(before, 'evacuation', 'inEffect') || /^(should|consider|ought|may|might)$/.test(word))
    return false;
  const isPassive =
    before.some((term) => /^(is|are|was|were|be|been)$/.test(term.word)) ||
    (is(terms[at + 1], 'to') && !is(terms[at], 'issue'));
  return !isPassive || word.endsWith('ing');
}

/** What comes before a colon is a heading or the sender, as in "Fort Myers Beach: Zone A must leave". */
function lastLabelIn(items: readonly Item[]): number {
  return items.findLastIndex(
    ({ isBeforeCues, before }) => isBeforeCues && is(before, 'colon', 'dash', 'line'),
  );
}

/** Adds an item that describes the group before it. It names nobody new, unless by a zone or a kind of home. */
function describe({ groups, scope }: Audience, item: Item, words: Terms): Target[] {
  const last = groups.at(-1);
  if (!has(words, ...NAMED)) {
    const isPart =
      has(words, 'only') ||
      (is(item.after, 'open') && (isBoundary(words[0]) || (has(words, 'part') && !has(words, 'name'))));
    if (isPart && last?.zone && has(words, ...SITES, 'name', 'bearing', 'part')) last.place = textOf(words);
    return [];
  }
  // "Everyone, including Zone A" and "mobile homes, including those in Zone D" name no zone of their own.
  const isOfWider = last ? !!last.home && !last.zone : scope !== 'none';
  if ((!last && scope === 'countywide') || words[0]!.word === 'its') return [];
  return namedIn(words)
    .filter(({ zone, home }) => !(zone && isOfWider) && !(home === 'low-lying' && item.isInBrackets))
    .map((group) => ({ ...group, isExample: last ? last.isExample : true }));
}

/** Adds the groups of an item that says who is meant. */
function addMeant(audience: Audience, item: Item, words: Terms, own: Group[], hasZone: boolean): void {
  const { groups, some, scope } = audience;
  const isNamed = has(words, ...NAMED);
  // "All of the county, coastal and inland".
  if (scope === 'countywide' && !isNamed && is(item.after, 'comma', 'and')) return;
  // "Zone A must leave the island", "Zone A should move inland".
  if (!isNamed && item.after && isCue(item.after) && (groups.at(-1)?.zone ?? groups.at(-1)?.home)) return;
  // "The barrier islands (Zone A)" and "Cortez and the rest of Zone A" say the same thing twice.
  const last = groups.at(-1);
  if ((is(item.after, 'open') || has(words, 'rest')) && own[0]?.zone && last?.place && !last.zone)
    groups.pop();

  const isVague = !isNamed && !has(words, 'name', 'number', 'between') && !words.some(isBoundary);
  // "Two zones, A and B", "homes and condos in Zone A", "Zone A, in cities and unincorporated areas".
  const isKindOfPlace = has(words, 'zoneWord', 'premises') || hasWord(words, /^unincorporated$/);
  if (isVague && isKindOfPlace && hasZone) return;
  const isPremises = !isNamed && has(words, 'premises') && !has(words, 'bearing', 'coast');
  // "Only workers may return to Zone A."
  const isForSome = some.length > 0 && !groups.length && !item.isBeforeCues && scope === 'none';
  (isForSome ? some : groups).push(...own.map((group) => ({ ...group, isVague, isPremises })));
}

/** "Zone B (mobile homes only)", "In Zone C it covers only mobile homes", "In Zone C, mobile homes must leave". */
function isOfLastZones({ role, after, before }: Item, words: Terms, previous: Previous): boolean {
  const isOfHomes = has(words, ...HOMES) && !has(words, 'zone');
  if (!isOfHomes || !previous.groups.length || !previous.groups.every(({ zone }) => zone)) return false;
  if (previous.isSetting && is(after, 'comma') && !!before && isCue(before)) return true;
  const isAttached =
    role === 'detail' || (!!after && isCue(after)) || (is(after, 'comma') && is(words[0], 'only'));
  return isAttached && (has(words, 'only') || after?.word === 'limited');
}

/** `hasZone` is of the whole clause. */
function add(audience: Audience, item: Item, words: Terms, previous: Previous, hasZone: boolean): void {
  const isNamed = has(words, ...NAMED);
  const own = isNamed ? namedIn(words) : placeIn(words, item, audience.groups.length > 0);
  const widen = (scope: Scope): void => {
    if (SCOPES.indexOf(scope) < SCOPES.indexOf(audience.scope)) audience.scope = scope;
  };

  const isOfSome = has(words, 'some') && !(has(words, 'and') && has(words, 'people', 'everyone'));
  if (isOfSome) {
    if (item.role === 'meant') audience.some.push(...(isNamed ? own : [{ place: textOf(words) }]));
  } else if (item.role === 'except' || item.role === 'outside') {
    const isUnplaced = !own.length && item.role === 'except' && has(item.terms, 'people');
    // Households that are let off in words that we cannot place may be any.
    audience.except.push(...(isUnplaced ? [{ place: textOf(item.terms) }] : own));
    if (item.role === 'outside') widen('rest');
  } else if (isOfLastZones(item, words, previous)) {
    for (const group of previous.groups) group.home = own[0]!.home;
  } else if (item.role === 'detail') audience.groups.push(...describe(audience, item, words));
  else if (own.length) addMeant(audience, item, words, own, hasZone);
  else widen(scopeOf(words));
}

/** Unknown words in a list put their own item in doubt, or name somebody else. Elsewhere they are left over. */
function noteUnknown(audience: Audience, { terms, after, before }: Item, own: Target[]): void {
  const isInList = audience.groups.length > own.length;
  if (own.some(({ place }) => place) || has(terms, 'some')) return;
  if (isInList && own.length) for (const group of own) group.isDoubtful = true;
  else if (isInList && (is(after, 'and') || (is(after, 'comma') && is(before, 'comma', 'and'))))
    audience.groups.push({ place: textOf(terms), isDoubtful: true });
  // What follows "Zone A must leave" or "Take cover" says how or where to.
  else if (own.length || !is(after, 'leave', 'shelter', 'indoors')) audience.leftOver++;
}

export function audienceOf(terms: Terms): Audience {
  const items = itemsOf(terms);
  const audience: Audience = { groups: [], except: [], some: [], scope: 'none', leftOver: 0 };
  const { groups, except, some } = audience;
  const [hasIssuer, lastLabel] = [startsWithIssuer(terms), lastLabelIn(items)];
  const [namesOurCounty, hasZone] = [has(terms, 'ownCounty'), has(terms, 'zone')];
  const isOursToIssue = has(terms, 'authority', 'ownCounty', 'county');
  let [counted, dated] = [0, 0];
  let previous: Previous = { groups: [], isSetting: false };

  items.forEach((item, at) => {
    const words = wordsOfWho(item);
    const isSender = item.isBeforeCues && (hasIssuer || at <= lastLabel) && !has(words, ...NAMED);
    const isAbroad = namesOurCounty && has(words, 'otherCounty');
    if (groups.length > counted)
      previous = { groups: groups.slice(counted), isSetting: at === 1 && is(terms[0], 'in', 'near') };
    counted = groups.length;
    if (item.role !== 'away' && !isSender && !isAbroad) add(audience, item, words, previous, hasZone);
    if (at > lastLabel && !(isSender && isOursToIssue) && hasUnknown(item))
      noteUnknown(audience, item, groups.slice(counted));

    // A deadline is for the groups since the last one: "Zone A by 6 PM and Zone B by noon".
    const by = deadlineIn(item);
    if (by && dated >= groups.length) audience.by = by;
    for (; by && dated < groups.length; dated++) groups[dated]!.by = by;
  });
  return { ...audience, groups: distinct(groups), except: distinct(except), some: distinct(some) };
}
