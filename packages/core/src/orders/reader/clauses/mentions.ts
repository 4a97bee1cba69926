// A clause that only names something, like "the evacuation order", and so leans on a neighbour for its verb.
import {
  has,
  indexOf,
  is,
  isAnchor,
  NAMED,
  ORDER_NOUNS,
  STRENGTHS,
  VERBS,
  without,
  type Term,
  type Terms,
} from '../words/kinds.ts';

/** "The shelter-in-place order", and "shelter in place lifted". */
const isNameOfSheltering = (terms: Terms, at: number): boolean =>
  is(terms[at], 'shelter') &&
  (is(terms[at - 1], 'article', 'all') ||
    is(terms[at + 1], 'order', 'lift') ||
    (is(terms[at - 1], 'and') && terms.length === 2));

/** "The order issued on Monday" and "the order in effect" have their verb still to come. */
const isParticiple = (term: Term): boolean =>
  is(term, 'issue', 'ordered', 'inEffect') && /ed$|^in$/.test(term.word);

/** The terms before its verb, and those from there on. */
export function partsOf(terms: Terms): [subject: Term[], predicate: Term[]] {
  const verb = terms.findIndex(
    (term, at) => is(term, ...VERBS) && !isNameOfSheltering(terms, at) && !isParticiple(term),
  );
  return verb < 0 ? [[...terms], []] : [terms.slice(0, verb), terms.slice(verb)];
}

/** "The order" is one that is known already, where "Order for Zone A" may be the headline of a new one. */
export const isDefinite = (terms: Terms): boolean =>
  terms
    .slice(0, terms.findIndex(isAnchor))
    .some(({ word, text }) => /^(the|all|both|our|its|this)$/.test(word) || /['’]s$/i.test(text));

/** "The order has too", "the same goes for the order". */
export const isEcho = (terms: Terms): boolean =>
  terms.some((term, at) => term.word === 'same' || (is(term, 'also') && is(terms[at - 1], 'be')));

export function isMention(terms: Terms): boolean {
  const name = isEcho(terms) ? without(terms, 'be', 'cover') : terms;
  const first = name.findIndex(isAnchor);
  const hasOwnState =
    isEcho(terms) && has(terms.slice(indexOf(terms, 'be')), ...STRENGTHS, 'inEffect', 'issue', 'ordered');
  // "Zone A mandatory" and "mobile homes: evacuation" say it of someone. "The Zone A order" is one name.
  const isOneName = isDefinite(name) && is(name[first], 'evacuation', 'order');
  const isOfSubject = has(name.slice(0, first), ...NAMED, 'authority') && (!isOneName || has(name, 'colon'));
  return (
    is(name[first], ...ORDER_NOUNS, 'shelter', 'topic') &&
    !isOfSubject &&
    !partsOf(name)[1].length &&
    !hasOwnState &&
    // A verb that we do not know: "The evacuation started at noon".
    !name.some((term) => is(term, 'word') && term.word.endsWith('ed')) &&
    (isDefinite(name) || !name.some(isParticiple))
  );
}
