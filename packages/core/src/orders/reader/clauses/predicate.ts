// What a clause says, whoever it says it of.
import type { Directive, OrderLevel } from '../../order.ts';
import {
  DANGERS,
  has,
  is,
  isCue,
  isGroup,
  NAMED,
  ORDER_NOUNS,
  OTHER_NOUNS,
  SLIGHT,
  STRENGTHS,
  VERBS,
  without,
  type Kinds,
  type Term,
} from '../words/kinds.ts';

export interface ToLeave {
  says: 'leave';
  level: OrderLevel;
  /** "Mandatory" names the strength, "must" implies it, and "leave now" has none of its own. */
  firmness: 'named' | 'implied' | 'unstated';
  isDoubtful?: boolean;
  isPast?: boolean;
  /** From mandatory to voluntary, or from more zones to these. */
  change?: 'stepDown' | 'narrowed';
}

export type Predicate =
  | ToLeave
  /** `told` is a plain "shelter in place", and `indoors` what any storm message might add. */
  | { says: 'shelter'; force: 'tooLate' | 'ordered' | 'told' | 'indoors' }
  | { says: 'lift'; ends?: Directive['ends']; isOfAll?: boolean; isAllClear?: boolean }
  /** An order goes on, or is spoken of in passing. `isNamed`: as an evacuation, and not only as "the order". */
  | { says: 'stands'; isNamed?: boolean; level?: OrderLevel }
  /** The same as the clause before: "This includes mobile homes". `isAddition` if it says that they are new. */
  | { says: 'likewise'; isAddition: boolean }
  | { says: 'notOrdered' | 'notYet' | 'keepOut' }
  /** It warns of a danger, is about something else altogether, or says nothing that we understand. */
  | { says: 'danger' | 'other' | 'unread' };

/** What the clause's surroundings add. */
export interface Setting {
  /** It hangs on "if", or on "when" or "after". */
  condition: 'if' | 'when' | undefined;
  /** It names a time that is still to come. */
  isLater: boolean;
}

type Terms = readonly Term[];

const OF_LEAVING: Kinds = ['evacuation', 'order', 'ordered', 'leave', 'upgrade', 'downgrade', ...STRENGTHS];
const OF_SHELTERING: Kinds = ['shelter', 'indoors', 'tooLate', 'window'];
const OF_ACTING: Kinds = [...OF_LEAVING, ...OF_SHELTERING, 'return', 'allClear', 'keepOut'];
const OTHER: Predicate = { says: 'other' };
/** With this many unknown words between its cues and its groups, a clause may say anything. */
const TOO_MANY_UNKNOWN = 4;

const indexOf = (terms: Terms, ...kinds: Kinds): number => {
  const at = terms.findIndex((term) => is(term, ...kinds));
  return at < 0 ? Infinity : at;
};

const nextOfWeight = (terms: Terms, at: number): Term | undefined =>
  without(
    terms.slice(at + 1, at + 8),
    ...SLIGHT,
    'be',
    'was',
    'will',
    'can',
    'article',
    'all',
    'to',
    'for',
    'in',
    'part',
    'people',
    'close',
  )[0];

/** "Not" denies an order in "need not leave" and "not Zone B", but not in "do not forget your pets". */
function isDenied(terms: Terms): boolean {
  return terms.some((term, at) => {
    if (!is(term, 'not')) return is(term, 'exempt');
    const next = nextOfWeight(terms, at);
    return (
      !next ||
      (isCue(next)
        ? !is(next, 'verb') || next.word === 'need'
        : terms[at - 1]?.word !== 'do' && !is(next, ...OTHER_NOUNS))
    );
  });
}

/** "May be ordered", but not "may return". */
function isHedged(terms: Terms): boolean {
  const isLeaveToGo = (at: number): boolean =>
    is(nextOfWeight(terms, at), 'return', 'leave', 'shelter', 'indoors', 'stay', 'allClear', 'not', 'remain');
  return terms.some((term, at) => is(term, 'hedge', 'question') || (is(term, 'can') && !isLeaveToGo(at)));
}

function isWordy(terms: Terms): boolean {
  const isKey = (term: Term): boolean => is(term, ...NAMED, ...OF_LEAVING, 'lift', 'return');
  const between = terms.slice(terms.findIndex(isKey), terms.findLastIndex(isKey));
  return (
    !has(between, 'open', 'including', 'colon', 'dash') &&
    between.filter((term) => is(term, 'word')).length >= TOO_MANY_UNKNOWN
  );
}

/** Without the one that is given up in "from voluntary" and "replaces the voluntary order". */
function strengthsIn(terms: Terms): OrderLevel[] {
  const isOld = (at: number): boolean => has(terms.slice(Math.max(0, at - 2), at), 'from', 'replaces', 'was');
  const all = terms.flatMap(({ kind }, at) =>
    kind === 'mandatory' || kind === 'voluntary' ? { kind, at } : [],
  );
  const kept = has(terms, 'now', 'to', 'replaces') ? all.filter(({ at }) => !isOld(at)) : all;
  return kept.map(({ kind }) => kind);
}

function standing(terms: Terms): Predicate {
  const strengths = new Set(strengthsIn(terms));
  return {
    says: 'stands',
    isNamed: has(terms, 'evacuation'),
    level: strengths.size === 1 ? [...strengths][0] : undefined,
  };
}

function ofSheltering(terms: Terms, { condition, isLater }: Setting): Predicate {
  const isTooLate = has(terms, 'tooLate', 'window');
  if (isHedged(terms) || isDenied(terms) || condition || (has(terms, 'will') && !has(terms, 'remain')))
    return OTHER;
  if (isTooLate)
    return isLater || (has(terms, 'window') && !has(terms, 'passed', 'lift'))
      ? OTHER
      : { says: 'shelter', force: 'tooLate' };
  if (has(terms, 'lift', 'noLonger', 'allClear', 'passed'))
    return isLater ? OTHER : { says: 'lift', ends: 'shelter' };
  if (has(terms, 'can', 'allowed') || (isLater && has(terms, 'starting')))
    return has(terms, 'zone') ? { says: 'notOrdered' } : OTHER;
  const isOrder = has(terms, 'must', 'order', 'ordered', 'mandatory', 'issue', 'inEffect');
  return { says: 'shelter', force: !has(terms, 'shelter') ? 'indoors' : isOrder ? 'ordered' : 'told' };
}

/** Whether what has ended is an order, and not a parking ban, a festival or the safety of the roads. */
function isOfAnOrder(terms: Terms): boolean {
  if (has(terms, ...OF_LEAVING, 'return', 'allClear')) return true;
  if (has(terms, 'noLonger')) return has(terms, 'inEffect', 'cover') && !has(terms, 'word', 'name');
  const isError = terms.some(({ kind, text }) => kind === 'lift' && /error|mistake/i.test(text));
  return isError || !has(terms.slice(0, indexOf(terms, 'lift', 'reopened')), 'word', 'name');
}

function ofLifting(terms: Terms, { condition, isLater }: Setting): Predicate {
  if (!isOfAnOrder(terms)) return OTHER;
  const isEnded = has(terms, 'lift', 'noLonger', 'passed', 'reopened');
  const isLetBack =
    has(terms, 'can', 'allowed', 'inEffect', 'allClear') || terms.some(({ word }) => word === 'open');
  if (!isEnded && (condition === 'if' || has(terms, 'must'))) return OTHER;
  const isToCome = has(terms, 'will') || isLater || condition === 'if' || (condition === 'when' && !isEnded);
  if (isToCome || isDenied(terms) || isHedged(terms)) return standing(terms);
  if (!isEnded && !isLetBack) return OTHER;

  const strengths = new Set(strengthsIn(terms));
  return {
    says: 'lift',
    ends: strengths.size === 1 ? [...strengths][0] : undefined,
    isOfAll: terms.some((term, at) => is(term, 'all') && is(terms[at + 1], ...ORDER_NOUNS, 'ownCounty')),
    isAllClear: !isEnded && !has(terms, 'return'),
  };
}

/** The strength that an order has been changed to, if the clause says that it has. */
function changedTo(terms: Terms): OrderLevel | undefined {
  if (has(terms, 'upgrade')) return 'mandatory';
  if (has(terms, 'downgrade')) return 'voluntary';
  const last = strengthsIn(terms).at(-1);
  const hasBoth = has(terms, 'mandatory') && has(terms, 'voluntary');
  if (hasBoth && has(terms, 'change', 'replaces', 'reduce', 'from', 'now', 'to')) return last;
  if (last === 'voluntary' && has(terms, 'reduce', 'change')) return last;
  const afterNow = terms.slice(indexOf(terms, 'now') + 1);
  if (has(terms, 'was') && has(afterNow, 'order') && !has(afterNow, 'voluntary')) return 'mandatory';
  const [next, noun] = without(afterNow, 'only');
  return is(next, 'voluntary') && !is(noun, 'evacuation') ? 'voluntary' : undefined;
}

function ofLeaving(terms: Terms, { condition }: Setting): Predicate {
  // "No orders remain."
  const isNoneLeft =
    terms.find(isCue)?.word === 'no' && has(terms, 'remain') && has(terms, 'evacuation', 'order');
  if (isNoneLeft) return { says: 'lift', isOfAll: true };
  if (isDenied(terms)) return { says: 'notOrdered' };
  // An order that "will be issued" has not been, unless the county says when it starts.
  const isPromised =
    has(terms, 'will') &&
    has(terms, 'issue', 'ordered', 'add', 'should') &&
    !has(terms, 'starting', 'inEffect');
  const isSettled = has(terms, ...NAMED) && terms.some(({ time }) => time?.minutes !== undefined);
  const hangsOnEvent =
    condition === 'when' && (has(terms, 'will') || !has(terms, 'evacuation', 'ordered', ...STRENGTHS));
  if (isHedged(terms) || condition === 'if' || hangsOnEvent || (isPromised && !isSettled))
    return { says: 'notYet' };

  const changed = changedTo(terms);
  if (changed)
    return {
      says: 'leave',
      level: changed,
      firmness: 'named',
      change: changed === 'voluntary' ? 'stepDown' : undefined,
    };
  const strengths = new Set(strengthsIn(terms));
  const order = {
    says: 'leave',
    level: 'mandatory',
    isPast: has(terms, 'was'),
    isDoubtful: isPromised || strengths.size > 1 || isWordy(terms),
    change: has(terms, 'reduce') ? 'narrowed' : undefined,
  } as const;
  if (strengths.size)
    return { ...order, level: strengths.has('mandatory') ? 'mandatory' : 'voluntary', firmness: 'named' };
  if (!has(terms, 'leave', 'ordered') && has(terms, 'remain', 'cover', 'add'))
    return has(terms, 'remain') ? standing(terms) : { says: 'likewise', isAddition: true };
  if (has(terms, 'must', 'ordered')) return { ...order, firmness: 'implied' };
  if (has(terms, 'should', 'can', 'allowed') && !has(terms, 'order'))
    return { ...order, level: 'voluntary', firmness: 'implied' };
  return { ...order, firmness: 'unstated' };
}

/** A clause with no word for leaving, sheltering or returning can still go on from the one before. */
function ofOtherVerbs(terms: Terms): Predicate {
  const startsWithGroup = terms.slice(0, indexOf(terms, ...VERBS)).some(isGroup);
  if (has(terms, 'question')) return { says: 'unread' };
  if (has(terms, 'stay'))
    return { says: isDenied(terms) || has(terms, ...DANGERS) ? 'danger' : 'notOrdered' };
  if (has(terms, 'outside') || isDenied(terms))
    return { says: has(terms, 'be', 'cover', 'must') || !has(terms, 'verb') ? 'notOrdered' : 'other' };
  if (isHedged(terms)) return { says: 'notYet' };
  if (has(terms, 'topic', 'passed') || (has(terms, 'was') && has(terms, 'left'))) return OTHER;
  if (has(terms, ...DANGERS)) return { says: 'danger' };
  const mayMeanLeaving =
    has(terms, 'must') || terms.some(({ word }) => /^(go|head|move|get|seek|pack)$/.test(word));
  if (has(terms, 'verb'))
    return mayMeanLeaving && !terms.slice(indexOf(terms, 'verb')).some(isGroup) && !has(terms, 'can')
      ? { says: 'unread' }
      : OTHER;
  if (has(terms, 'allowed')) return { says: 'notOrdered' };
  if (has(terms, 'remain'))
    return has(terms, 'inEffect', 'left') || !has(terms, 'be', 'word') ? { says: 'stands' } : OTHER;
  if (has(terms, 'should') && !has(terms, 'word'))
    return { says: 'leave', level: 'voluntary', firmness: 'implied' };
  // "Zone A includes the islands" only says where the zone is.
  if (has(terms, 'cover') && startsWithGroup && !has(terms, 'be')) return OTHER;
  if (has(terms, 'word') && !has(terms, 'cover', 'add')) return { says: 'unread' };
  return has(terms, 'cover', 'add', 'also', 'inEffect', 'must')
    ? { says: 'likewise', isAddition: !has(terms, 'cover') || has(terms, 'also') }
    : { says: 'unread' };
}

/** Whether the clause is about shelters, buses or the like, and names an evacuation only in passing. */
function isOfOtherMatter(terms: Terms): boolean {
  const acting = indexOf(terms, ...OF_ACTING);
  if (indexOf(terms, 'topic') < Math.min(acting, indexOf(terms, 'must', 'should', 'issue', 'add')))
    return true;
  const isIncidental =
    indexOf(terms, 'verb') < acting && !has(terms, 'tooLate', 'shelter', 'must', 'ordered', 'return');
  return acting < Infinity ? isIncidental : has(terms, ...OTHER_NOUNS) && has(terms, 'lift', 'noLonger');
}

export function predicateOf(terms: Terms, setting: Setting): Predicate {
  if (isOfOtherMatter(terms)) {
    const namesOrder = has(terms, 'mandatory') && has(terms, 'evacuation', 'order');
    return namesOrder && !isHedged(terms) && !isDenied(terms) ? { says: 'stands', isNamed: true } : OTHER;
  }
  // "The time to leave is now".
  if (has(terms, 'window') && !has(terms, 'passed', 'lift'))
    return has(terms, 'now')
      ? { says: 'leave', level: 'mandatory', firmness: 'unstated' }
      : { says: 'danger' };
  if (has(terms, ...OF_SHELTERING)) return ofSheltering(terms, setting);
  if (has(terms, 'keepOut')) return has(terms, 'zone', 'coast') ? { says: 'stands' } : { says: 'keepOut' };
  const isOver =
    terms.some(({ kind, word }) => kind === 'passed' && word === 'over') && has(terms, 'evacuation', 'order');
  const isOpen = has(terms, 'reopened') && has(terms, 'zone', 'coast');
  if (isOver || isOpen || has(terms, 'lift', 'noLonger', 'return', 'allClear'))
    return ofLifting(terms, setting);
  return has(terms, ...OF_LEAVING) ? ofLeaving(terms, setting) : ofOtherVerbs(terms);
}
