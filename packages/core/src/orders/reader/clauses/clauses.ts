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
const SHARED_VERBS: Kinds = ['lift', 'hedge', 'not', 'noLonger', 'will', 'was', 'remain'];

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
const isOfOrder = (terms: Term[]): boolean => is(terms.find(isAnchor), ...ORDER_NOUNS);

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
  } else if (isJoined && !has(later, ...VERBS) && isOfOrder(later)) {
    // "Has lifted the order for A and [has lifted] the order for B."
    const isObject = !isOfOrder(earlier) && has(earlier, ...ORDER_NOUNS) && !subjectOf(earlier).some(isGroup);
    if ((isObject && has(later, 'evacuation', 'order')) || later[0]!.word === 'as')
      right.borrowed = verbsOf(earlier);
  } else if (isJoined && !has(earlier, ...VERBS) && isOfOrder(earlier) && subjectOf(later).some(isAnchor)) {
    // "The order for A [is lifted] and the order for B are lifted", but not "Order for A and schools cancelled".
    const isPlural = hasWord(later, /^(are|have|were)$/);
    const isOneSubject = earlier.some(isGroup)
      ? isOfOrder(later) && isPlural
      : isOfOrder(later) || !later.some(isGroup);
    if (isOneSubject) left.borrowed = verbsOf(later);
  }
}

export function clausesOf(sentence: Terms): Clause[] {
  const clauses = split(sentence).map((terms, at): Clause => ({
    terms,
    borrowed: [],
    sharesSubject: false,
    startsSentence: at === 0,
  }));
  for (let at = 1; at < clauses.length; at++) share(clauses[at - 1]!, clauses[at]!);
  return clauses;
}
