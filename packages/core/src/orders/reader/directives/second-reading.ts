// A second reading, which knows no grammar: it only sees which words share a sentence. Where those say something
// that no directive answers to, the first reading may have gone wrong, and whoever that could concern is in doubt.
import { THIS_AREA, type Directive, type Group } from '../../order.ts';
import { isToLeave } from '../../standing.ts';
import { namedIn } from '../clauses/groups.ts';
import { distinct } from '../distinct.ts';
import { has, hasWord, indexOf, is, OF_LEAVING, PEOPLE, type Kinds, type Terms } from '../words/kinds.ts';
import { deniesAny, doubt, groupOf, nameOf, saying, withExcept, type Scene } from './scene.ts';

const LEVELS = ['mandatory', 'voluntary'] as const;
const ENDING: Kinds = ['lift', 'noLonger', 'passed', 'reopened', 'return', 'allClear'];
const UNREAL: Kinds = ['hedge', 'question', 'if', 'when', 'unless', 'will', 'was', 'otherCounty'];
const CHANGING: Kinds = ['upgrade', 'downgrade', 'reduce', 'change', 'replaces', 'correction', 'from', 'now'];

/** The doubts that a message's sentences raise about `read`, its first reading. */
type Check = (sentences: Terms[], read: Directive[], scene: Scene) => Directive[];

/** Whether nothing denies, ends or puts off what the sentence's other words say. */
const isPlain = (sentence: Terms): boolean => !has(sentence, 'not', 'exempt', ...ENDING, ...UNREAL);

const groupsIn = (sentence: Terms): Group[] =>
  distinct(sentence.flatMap((term) => (is(term, 'zone', 'mobile') ? namedIn([term]) : [])));

/** Whoever is named beside a strength is told to leave. Beside both, so is whoever is excepted from one. */
const lostGroups: Check = (sentences, read) => {
  const told = read.filter(({ action }) => action !== 'lift').flatMap(({ zone, home }) => [zone, home]);
  const orders = (sentence: Terms): boolean =>
    has(sentence, 'except', 'outside', 'replaces', 'including', 'some') ||
    (read.length > 0 && has(sentence, 'topic', 'can', 'stay', 'to', 'remain'))
      ? has(sentence, 'voluntary') && has(sentence, 'mandatory', 'must')
      : has(sentence, ...LEVELS);
  const named = sentences.filter(isPlain).filter(orders).flatMap(groupsIn);
  return named.filter((group) => !told.includes(nameOf(group))).map((group) => doubt('mandatory', group));
};

/** The code for an order, and words for one, in a message that was read as none. */
const lostOrder: Check = (sentences, read, scene) => {
  if (read.length || scene.vouchesFor !== 'leave' || scene.isFollowUp || deniesAny(scene)) return [];
  const ordering = sentences.filter((sentence) => has(sentence, ...OF_LEAVING));
  const named = ordering.flatMap(groupsIn);
  return (named.length || !ordering.length ? named : [THIS_AREA]).map((group) => doubt('mandatory', group));
};

/** "The whole county", in an order that was read as one for some zones. */
const lostCounty: Check = (sentences, read) => {
  const isWide = (sentence: Terms): boolean =>
    (has(sentence, 'countywide') || (has(sentence, 'all', 'whole') && has(sentence, 'ownCounty'))) &&
    has(sentence, ...OF_LEAVING) &&
    !has(sentence.slice(indexOf(sentence, 'countywide', 'all', 'whole')), 'zone') &&
    !has(sentence, 'mobile', 'topic', 'verb', 'some', 'colon', 'allZones', 'site');
  const isForFew = read.some(isToLeave) && read.every(nameOf);
  return isForFew && sentences.filter(isPlain).some(isWide) ? [doubt('mandatory')] : [];
};

/** Any word for staying may say that it is too late to leave. Beside an order, a call to shelter is for the others. */
const lostShelter: Check = (sentences, read, scene) => {
  const leaving = read.filter((each) => isToLeave(each) && !each.isDoubtful).map(groupOf);
  const isCalm =
    sentences.some((sentence) => has(sentence, 'return')) ||
    saying(scene, 'notYet', 'notOrdered').some(({ words }) => has(words, ...OF_LEAVING));
  const isCall = (sentence: Terms): boolean => {
    if (has(sentence, 'can', 'allowed', 'time', 'who')) return false;
    if (has(sentence, 'shelter'))
      return (
        has(sentence.slice(0, indexOf(sentence, 'shelter', 'verb')), ...PEOPLE) && !has(sentence, 'hazard')
      );
    const mayBeTooLate = (scene.isOfEvacuating || has(sentence, 'ordered')) && !leaving.length && !isCalm;
    return mayBeTooLate && has(sentence, 'stay', 'window', 'indoors') && !has(sentence, 'topic');
  };
  const isRead = read.some(({ action }) => action === 'shelter');
  return !isRead && sentences.filter(isPlain).some(isCall) ? withExcept(doubt('shelter'), leaving) : [];
};

/** The end of sheltering, told in one breath with other news. */
const lostAllClear: Check = (sentences, read, { isFollowUp }) => {
  const ends = (sentence: Terms): boolean =>
    has(sentence, 'shelter') &&
    !has(sentence, ...UNREAL) &&
    (has(sentence, ...ENDING) || (isFollowUp && has(sentence, 'can'))) !== has(sentence, 'not');
  const isRead = read.some((each) => each.action !== 'lift' || each.ends === 'shelter' || !nameOf(each));
  return !isRead && sentences.some(ends) ? [{ ...doubt('lift'), ends: 'shelter' }] : [];
};

/** A follow-up that speaks of its order, with no code for one and no word that it stands, may end it. */
const lostLift: Check = (sentences, read, scene) => {
  if (!(scene.isFollowUp || scene.isCodedAllClear) || scene.vouchesFor || saying(scene, 'stands').length)
    return [];
  const mayEnd = (sentence: Terms): boolean =>
    (has(sentence, ...OF_LEAVING, 'return') || scene.isCodedToShelter) &&
    !has(sentence, 'topic', 'remain', 'lift', 'noLonger', 'exempt', 'hazard', 'keepOut', 'some', ...UNREAL) &&
    (!has(sentence, 'not') || has(sentence, 'evacuation', 'leave')) &&
    !hasWord(sentence, /^(new|additional|further|other)$/);
  const settled = read.filter(({ action, isDoubtful }) => action === 'lift' || !isDoubtful).map(nameOf);
  const isOpen = (group: Group): boolean =>
    nameOf(group) ? settled.every((name) => name && name !== nameOf(group)) : !settled.length;
  const groups = sentences
    .filter(mayEnd)
    .flatMap((each) => (has(each, 'zone', 'mobile') ? groupsIn(each) : {}));
  return groups.filter(isOpen).map((group) => doubt('lift', group));
};

/** An evacuation in a list of things that have ended, or an all-clear for a zone, of which no lift came. */
const lostEnding: Check = (sentences, read, { isFollowUp, vouchesFor, isCodedToShelter }) => {
  const mayEnd = (sentence: Terms): boolean => {
    if (has(sentence, 'hedge', 'can', 'if', 'when', 'will', 'until', 'but', 'exempt')) return false;
    if (has(sentence, 'not'))
      return hasWord(sentence, /^neither$/) && has(sentence, 'evacuation') && has(sentence, 'inEffect');
    if (has(sentence, 'allClear'))
      return has(sentence, 'zone') && !has(sentence, 'shelter') && !isCodedToShelter;
    const isInList = has(sentence, 'evacuation') && has(sentence, 'and');
    return (
      isInList && has(sentence, 'lift') && !has(sentence, 'remain', 'inEffect', 'issue', 'ordered', 'add')
    );
  };
  const isRead = read.some(({ action, ends }) => action === 'lift' && ends !== 'shelter');
  if (!isFollowUp || vouchesFor || isRead) return [];
  return sentences
    .filter(mayEnd)
    .flatMap((each) => (has(each, 'zone', 'mobile') ? groupsIn(each) : {}))
    .map((group) => doubt('lift', group));
};

/** The zones of a sentence with a strength that none of them was given, or with a limit that none was. */
function disputedIn(sentence: Terms, read: Directive[]): Group[] {
  if (!isPlain(sentence) || has(sentence, ...CHANGING, 'time', 'outside')) return [];
  const groups = groupsIn(sentence);
  const own = read.filter(({ zone }) => !zone || groups.some((group) => group.zone === zone));
  const beforeHomes = has(sentence, 'mobile')
    ? sentence.slice(indexOf(sentence, 'zone'), indexOf(sentence, 'mobile'))
    : [];
  const lacksLimit = hasWord(beforeHomes, /^(only|just)$/) && !own.some(({ zone, home }) => zone && home);
  const lacksLevel = LEVELS.some(
    (level) => has(sentence, level) && own.every(({ action }) => action !== level),
  );
  return lacksLimit || lacksLevel ? groups : [];
}

/** Whoever is named beside a word that holds back may be left out of a lift for all. A place makes it only "may". */
function heldIn(sentence: Terms): Group[] {
  if (has(sentence, 'topic') || !has(sentence, 'not', 'must', 'will', 'but', 'keepOut')) return [];
  const isOfIslands = has(sentence, 'coast') && has(sentence, 'not', 'but', 'must');
  const groups: Group[] = [...groupsIn(sentence), ...(isOfIslands ? [{ isCoast: true as const }] : [])];
  return groups.map((group) => ({ ...group, ...THIS_AREA }));
}

/** The first reading, with a doubt wherever the second differs from it. */
export function checked(read: Directive[], scene: Scene): Directive[] {
  if (scene.isCancel) return read;
  // What follows "until" has not happened.
  const sentences = scene.sentences.map((each) => each.slice(0, indexOf(each, 'until') || undefined));
  const disputed = new Set(
    sentences.flatMap((each) => disputedIn(each, read)).flatMap(({ zone }) => zone ?? []),
  );
  const placed = new Set(
    read.flatMap((each) => [each, ...(each.except ?? [])]).flatMap((each) => nameOf(each) ?? []),
  );
  const held = distinct(sentences.flatMap(heldIn)).filter((group) => !placed.has(nameOf(group)!));

  const revised = read.flatMap((each): Directive[] => {
    if (isToLeave(each)) return [disputed.has(each.zone!) ? { ...each, isDoubtful: true } : each];
    const liftsAll = each.action === 'lift' && each.ends !== 'shelter' && !nameOf(each) && !each.place;
    return liftsAll ? withExcept(each, [...(each.except ?? []), ...held]) : [each];
  });
  const checks = [lostGroups, lostOrder, lostCounty, lostShelter, lostAllClear, lostLift, lostEnding];
  return distinct([...revised, ...checks.flatMap((check) => check(sentences, read, scene))]);
}
