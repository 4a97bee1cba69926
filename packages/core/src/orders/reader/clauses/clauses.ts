// A sentence as clauses that each say one thing.
import {
  has,
  hasWord,
  is,
  isAnchor,
  isGroup,
  JOINTS,
  ORDER_NOUNS,
  SLIGHT,
  STATES,
  VERBS,
  without,
  type Kinds,
  type Term,
  type Terms,
} from '../words/kinds.ts';
import { cutIn } from './cuts.ts';
import { Draft } from './draft.ts';
import { isDefinite, isEcho, isMention, partsOf } from './mentions.ts';

export interface Clause {
  terms: Term[];
  /** The words that it leaves out and takes from its neighbour, like the verb in "lifted A's order and B's". */
  borrowed: Term[];
  /** It has no subject of its own, so is about those that the clause before was about. */
  sharesSubject: boolean;
  startsSentence: boolean;
}

const LOOK_AHEAD = 12;
const LONGEST_CONDITION = 30;
const SHARED_VERBS: Kinds = ['lift', 'hedge', 'not', 'noLonger', 'will', 'was', 'remain', 'time'];
const LONGEST_PREDICATE = 30;

/** Up to the next joint. A colon only brings in what the anchor is about. */
function termsAfter(sentence: Terms, at: number): Term[] {
  const near = sentence.slice(at + 1, at + LOOK_AHEAD);
  const end = near.findIndex((term, index) => is(term, ...JOINTS) && !(is(term, 'colon') && index < 3));
  return end < 0 ? near : near.slice(0, end);
}

function split(sentence: Terms): Term[][] {
  const starts = [0];
  let draft = new Draft();
  let from = 0;
  sentence.forEach((anchor, at) => {
    if (!isAnchor(anchor)) return;
    const gap = sentence.slice(from, at);
    const cut = cutIn(draft, { anchor, gap, ahead: termsAfter(sentence, at) });
    if (cut !== undefined) {
      starts.push(from + cut);
      draft = new Draft();
    }
    for (const term of [...gap.slice(cut), anchor]) draft.add(term);
    from = at + 1;
  });
  return starts.map((start, index) => sentence.slice(start, starts[index + 1]));
}

const oneOfEach = (terms: Term[]): Term[] => [...new Map(terms.map((term) => [term.kind, term])).values()];
const verbsOf = (terms: Term[]): Term[] => oneOfEach(terms.filter((term) => is(term, ...SHARED_VERBS)));
const subjectOf = (terms: Term[]): Term[] =>
  terms.slice(
    0,
    Math.max(
      0,
      terms.findIndex((term) => is(term, ...VERBS)),
    ),
  );

/** Fills in what two neighbours leave out because they share it. */
function share(left: Clause, right: Clause): void {
  const [earlier, later] = [[...left.borrowed, ...left.terms], right.terms];
  const [lead] = without(later, ...JOINTS, ...SLIGHT);
  const isJoined = is(later[0], 'and');

  // "Once winds rise, crews will stop and [once winds rise] you must shelter."
  const condition = left.terms
    .slice(0, 2)
    .find(({ terms }) => is(terms?.[0], 'if', 'when') && terms!.length < LONGEST_CONDITION);
  if (isJoined && condition && (has(later, 'will') || !later.some(isGroup)))
    right.terms = [later[0]!, condition, ...later.slice(1)];

  if (is(later[0], 'and', 'but') && is(lead, ...STATES)) {
    // "The order is lifted for C but [the order] remains for A."
    right.sharesSubject = true;
    if (!has(later, 'verb') && !has(earlier, 'upgrade', 'downgrade', 'change'))
      right.borrowed = oneOfEach(subjectOf(earlier).filter(isAnchor));
  } else if (
    isJoined &&
    is(lead, 'leave', 'shelter') &&
    has(earlier, 'must', 'should', 'ordered') &&
    subjectOf(earlier).some(isGroup)
  ) {
    // "Zone A must prepare and [Zone A must] leave."
    right.sharesSubject = true;
    right.borrowed = oneOfEach(
      earlier.filter(
        (term, at) =>
          is(term, 'must', 'should', 'ordered') || (is(term, 'hedge') && is(earlier[at + 1], 'to')),
      ),
    );
  } else if (is(later[0], 'and', 'comma') && isMention(later) && takesVerbOf(earlier, later)) {
    // "Has lifted the order for A and [has lifted] the order for B."
    right.borrowed = verbsOf(earlier);
  }
}

/** Whether `later` is one more object of the verb before it, or follows "as is" or "along with". */
function takesVerbOf(earlier: Terms, later: Terms): boolean {
  const joint = is(later[0], 'and') ? later[0]!.text : '';
  if (isEcho(later) || /\b(as|so)\b/i.test(joint) || (/with/i.test(joint) && isDefinite(later))) return true;
  const [subject, predicate] = partsOf(earlier);
  const isActive = !subject.some((term) => isAnchor(term) || isGroup(term));
  if (isDefinite(later)) return isActive && has(predicate, ...ORDER_NOUNS, 'shelter', 'topic');
  return !!joint && isActive && has(predicate, ...ORDER_NOUNS) && has(later, 'evacuation', 'order');
}

/** Whether `earlier` is one subject of the verb in `later`. It is not in "Order for A and schools cancelled". */
function isSubjectOf(earlier: Terms, later: Terms): boolean {
  const [subject, predicate] = partsOf(later);
  if (!isMention(earlier) || !subject.some(isAnchor) || predicate.length > LONGEST_PREDICATE) return false;
  // "The order for A, and the curfew is lifted" has one subject to its verb.
  const isSingular = /^(is|has|was|remains)$/.test(predicate[0]?.word ?? '') && later[0]!.word === 'and';
  // In "the order and the curfew for Zone A", the zone may be of both or of one.
  if (subject.some(isGroup) && !earlier.some(isGroup))
    return [earlier, subject].every((terms) => is(terms.find(isAnchor), ...ORDER_NOUNS));
  if (isDefinite(earlier) && !isSingular) return true;
  const isOfOrders = is(subject.find(isAnchor), ...ORDER_NOUNS, 'shelter');
  if (!is(later[0], 'and') || is(earlier.find(isAnchor), 'topic')) return false;
  return earlier.some(isGroup)
    ? isOfOrders && hasWord(predicate, /^(are|have|were)$/)
    : isOfOrders || !later.some(isGroup);
}

/** "The order for A [is lifted], the curfew [is lifted] and the order for B are lifted." */
function sharePredicates(clauses: Clause[]): void {
  let isInList = false;
  for (let at = clauses.length - 1; at > 0; at--) {
    const [left, right] = [clauses[at - 1]!, clauses[at]!];
    const isJoined: boolean = is(right.terms[0], 'and') || (isInList && is(right.terms[0], 'comma'));
    isInList = isJoined && isSubjectOf(left.terms, right.terms);
    if (isInList) left.terms = [...left.terms, ...partsOf(right.terms)[1]];
  }
}

export function clausesOf(sentence: Terms): Clause[] {
  const clauses = split(sentence).map((terms, at): Clause => ({
    terms,
    borrowed: [],
    sharesSubject: false,
    startsSentence: at === 0,
  }));
  sharePredicates(clauses);
  for (let at = 1; at < clauses.length; at++) share(clauses[at - 1]!, clauses[at]!);
  return clauses;
}
