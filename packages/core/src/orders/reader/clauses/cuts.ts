// Whether a new clause starts between two anchors, and if so on which side the groups between them belong.
import {
  COMMANDS,
  has,
  hasWord,
  is,
  isCue,
  isGroup,
  JOINTS,
  ORDER_NOUNS,
  OTHER_NOUNS,
  PEOPLE,
  SLIGHT,
  STATES,
  STRENGTHS,
  without,
  type Term,
  type Terms,
} from '../words/kinds.ts';
import type { Draft } from './draft.ts';

/** An anchor, with what lies between it and the one before, and what follows it up to the next joint. */
export interface Step {
  anchor: Term;
  gap: Term[];
  ahead: Term[];
}

const weighty = (terms: Terms): Term[] => without(terms, ...SLIGHT, 'article', 'all', 'aside');
const jointsIn = (gap: Terms): number[] => gap.flatMap((term, at) => (is(term, ...JOINTS) ? at : []));

/** The gap with the joints inside "Zones A, B and C" taken out of play, so that no list is cut in two. */
function withListsWhole(gap: Terms): Term[] {
  let [isPlural, isClosed] = [false, false];
  return gap.map((term, at) => {
    if (is(term, 'zone') && !term.isBare) [isPlural, isClosed] = [term.word.endsWith('s'), false];
    if (!is(term, 'comma', 'and') || isClosed || !without(gap.slice(at + 1, at + 3), 'and')[0]?.isBare)
      return term;
    const isInside = isPlural || (is(term, 'and') && is(gap[at - 1], 'zone'));
    isClosed = is(term, 'and') && term.word !== '/' && term.word !== '+';
    return isInside ? { ...term, kind: 'filler' } : term;
  });
}

/** Whether a verb after a joint still has the order before it as its subject: "The order for A and B is lifted". */
function completes(draft: Draft, { anchor, gap, ahead }: Step): boolean {
  const lacksVerb = draft.has(...ORDER_NOUNS, 'topic') && (!draft.hasVerb || draft.hasOnlyParticiple);
  if (!lacksVerb || !is(anchor, ...STATES) || is(anchor, 'must', 'should')) return false;
  if (has(ahead, 'upgrade', 'downgrade', 'change')) return true;
  if (has(ahead, ...COMMANDS, 'evacuation', 'order')) return false;
  const at = jointsIn(gap).at(-1)!;
  const [joint, [subject]] = [gap[at]!, weighty(gap.slice(at + 1))];
  if (subject ? is(subject, 'pronoun', 'authority') : is(joint, 'and') || is(anchor, 'not')) return false;
  // A headline needs no verb, so in "Order for Zone A, Zone B possible" the comma ends it.
  const isSpliced = !is(joint, 'and') && !!subject && !subject.isBare;
  const contradicts =
    draft.has(...STRENGTHS, 'order', 'topic') && has([anchor, ...ahead], ...STRENGTHS, 'not');
  return draft.needsVerb || (!isSpliced && !contradicts);
}

function goesOn(draft: Draft, step: Step): boolean {
  const { anchor, gap } = step;
  if (has(gap, 'but')) return false;
  // "Has ordered Zones A and B to leave", "has ordered Zones A and B evacuated".
  if (draft.hasVerb && isCue(anchor) && is(weighty(gap).at(-1), 'to')) return true;
  if (draft.has('ordered') && is(anchor, 'left', 'leave') && !draft.has('leave', 'evacuation')) return true;
  // "Mandatory and voluntary orders", "has lifted the mandatory and the voluntary order".
  const isOpen = !draft.hasVerb || (draft.has('lift') && !draft.has('evacuation', 'order', 'topic'));
  if (is(anchor, ...STRENGTHS) && weighty(gap).length === 1 && is(gap[0], 'and') && !draft.hasGroup && isOpen)
    return true;
  // "CANCELLED: evacuation of Zone A", "has placed Zones A and B under an order".
  const lacksNoun = !draft.has(...ORDER_NOUNS, ...COMMANDS, ...OTHER_NOUNS) && !is(gap[0], 'word');
  if (
    lacksNoun &&
    (is(anchor, 'inEffect') ||
      (is(anchor, ...ORDER_NOUNS) && !draft.hasGroup && !has(gap, 'and')) ||
      (is(anchor, 'evacuation') && !has(gap, 'and')))
  )
    return true;
  // "We advise, for safety, that Zone B leave."
  if (lacksNoun && is(anchor, 'leave') && hasWord(gap, /^that$/)) return true;
  if (lacksNoun && !draft.hasGroup && is(anchor, 'topic') && is(gap[0], 'colon')) return true;
  // "The nearest shelter, Mills Elementary, is in Zone E."
  const isAfterInsert =
    is(draft.first, 'topic') &&
    !draft.hasVerb &&
    is(anchor, ...STATES) &&
    is(gap.at(-1), 'comma') &&
    !has(gap, 'zone');
  return isAfterInsert || completes(draft, step);
}

/** Phone texts leave out their marks: "MANDATORY ZONE A VOLUNTARY ZONE B SHELTERS OPEN". */
function startsUnmarked(draft: Draft, { anchor, gap, ahead }: Step): boolean {
  const last = without(gap, ...SLIGHT, 'close', 'number').at(-1);
  if (!last || !(isGroup(last) || is(last, 'time', 'open'))) return false;
  // "Buses for Zone B's evacuation" and "for the Zone B evacuation" name one thing.
  const isOneName = /['’]s$/i.test(last.text) || (is(last, 'zone') && is(gap.at(-2), 'article'));
  if (is(draft.first, ...OTHER_NOUNS)) return !isOneName && is(anchor, ...ORDER_NOUNS, 'leave');
  if (is(anchor, ...STRENGTHS))
    return draft.has(...STRENGTHS, 'lift') || (draft.has('leave') && !is(last, 'open'));
  const isCommand =
    is(anchor, ...COMMANDS) || anchor.word === 'no' || (anchor.word === 'do' && is(ahead[1], ...COMMANDS));
  return (
    draft.has(...ORDER_NOUNS, 'leave', 'lift') &&
    !draft.needsVerb &&
    (isCommand || is(anchor, ...OTHER_NOUNS))
  );
}

/** "The order for Zone A may be widened", or "does not include Zone B", takes it as given that there is one. */
function isAfterStandingOrder(draft: Draft, { anchor, gap, ahead }: Step): boolean {
  const isOrder =
    draft.needsVerb &&
    !draft.hasVerb &&
    draft.has(...ORDER_NOUNS) &&
    has(gap, 'zone') &&
    !has(gap, 'but', 'comma');
  const verb = [anchor, ...ahead];
  const isUnreal = has(verb, 'not', 'hedge', 'can') || (has(verb, 'will') && has(verb, 'aside'));
  return (
    isOrder &&
    is(anchor, ...STATES) &&
    isUnreal &&
    (has(verb, 'cover', 'add', 'change', 'upgrade') || (draft.has('voluntary') && has(verb, 'mandatory')))
  );
}

/** How likely a clause is to start at this joint, in a list with a clause on each side. */
function weightOf(gap: Terms, at: number): number {
  const [before, joint] = [gap[at - 1], gap[at]!];
  if (is(joint, 'line', 'bullet')) return 9;
  const [next] = weighty(gap.slice(at + 1, at + 4));
  const isNewList = is(next, 'zone') && !next!.isBare && (!!before?.isBare || next!.word.endsWith('s'));
  const isAfterLastItem =
    /^(and|or|&)$/.test(gap[at - 2]?.word ?? '') && (!!before?.isBare || !is(gap[at - 3], 'comma'));
  const isLongPause =
    is(joint, 'colon', 'dash') || joint.word === '/' || (is(joint, 'and') && is(before, 'comma'));
  const own = isLongPause ? 2.5 : is(joint, 'comma') ? 2 : 1;
  const goesOnWithList = !!next?.isBare;
  return (
    own -
    (goesOnWithList ? 0.75 : 0) +
    (isNewList || is(next, ...PEOPLE) ? 2 : 0) +
    (isAfterLastItem ? 1.5 : 0)
  );
}

/** The joint at which the next clause starts. */
function jointOfCut(draft: Draft, { anchor, gap, ahead }: Step): number {
  const joints = jointsIn(gap);
  const [first, last] = [joints[0]!, joints.at(-1)!];
  const but = joints.findLast((at) => is(gap[at], 'but'));
  if (but !== undefined) return but;

  const isAfterOther = is(draft.first, ...OTHER_NOUNS);
  const isVerb = is(anchor, ...STATES) && !is(anchor, 'not');
  const hasSubject = gap.slice(last).some((term) => isGroup(term) || (isVerb && is(term, 'name')));
  // "Zone B: voluntary" and "Zone B, with its beaches, must leave" have a mark after their subject.
  const isAfterLabel =
    is(gap[last], 'colon', 'dash') &&
    isCue(anchor) &&
    !ahead.some(isGroup) &&
    (draft.leadsWithGroup || has(gap, 'line', 'bullet'));
  const isAfterInsert = is(gap[last], 'comma') && isVerb && !draft.hasGroup;
  const candidates = hasSubject ? joints : isAfterLabel || isAfterInsert ? joints.slice(0, -1) : [];
  if (!candidates.length || !gap.some((term) => isGroup(term) || is(term, 'name'))) return last;

  const opensList = !draft.hasGroup && !isAfterOther && !is(gap[first], 'and', 'comma');
  const hasObject = gap
    .slice(0, first)
    .some((term) => isGroup(term) || (!isAfterOther && is(term, 'for', 'in')));
  if (!opensList && !hasObject) return first;
  return candidates.reduce((best, at) => (weightOf(gap, at) >= weightOf(gap, best) ? at : best));
}

/** Where in the gap a new clause starts, if one does. */
export function cutIn(draft: Draft, written: Step): number | undefined {
  const step = { ...written, gap: withListsWhole(written.gap) };
  const { anchor, gap, ahead } = step;
  if (!draft.first) return undefined;
  if (isAfterStandingOrder(draft, step)) return gap.length;
  // "ZONE A MUST LEAVE ZONE B MAY LEAVE".
  const isNextSubject =
    is(without(gap, ...SLIGHT, 'time', 'by')[0], 'zone') &&
    is(without(gap, ...SLIGHT).at(-1), 'zone', 'mobile', 'people');
  if (
    draft.leadsWithGroup &&
    isNextSubject &&
    isCue(anchor) &&
    draft.has('leave', 'shelter', 'lift', ...ORDER_NOUNS) &&
    !draft.has('add', 'cover', 'tooLate')
  )
    return gap.findIndex((term) => is(term, 'zone'));
  const isUnmarked = startsUnmarked(draft, step);
  if (!has(gap, ...JOINTS)) return isUnmarked ? gap.length : undefined;
  // The list belongs to the order before it in "EVAC ZONES A AND B SHELTERS OPEN".
  const isOneList = !has(gap, 'but') && is(weighty(gap)[0], 'for', 'zone') && !draft.leadsWithGroup;
  const takesNoList =
    is(anchor, ...OTHER_NOUNS) ||
    ahead.some(isGroup) ||
    without(gap, ...JOINTS)
      .slice(1)
      .every(({ isBare }) => isBare);
  if (isUnmarked && isOneList && takesNoList && (!is(anchor, ...STRENGTHS) || ahead.some(isGroup)))
    return gap.length;
  return goesOn(draft, step) ? undefined : jointOfCut(draft, step);
}
